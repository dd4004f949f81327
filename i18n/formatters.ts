import { isEmptyCycle, type Cycle, type Layer } from '@/domain/cycles/cycle';
import type { CycleStep } from '@/domain/cycles/steps';
import { selectByLanguage, type Language } from '@/domain/language';
import type { Edition, Section } from '@/domain/library/types';

import { getTranslator } from './translator';

const MAX_PREFIX_NAME_LENGTH = 5;

export function formatDefaultLayerName(layer: Layer, language: Language): string {
  return layer.kind === 'commentary'
    ? selectByLanguage(language, layer.commentator.nameEn, layer.commentator.nameHe)
    : getTranslator(language)(`layers.${layer.kind}`);
}

export function formatLayerName(layer: Layer, language: Language): string {
  return layer.name.trim() || formatDefaultLayerName(layer, language);
}

export function formatCycleName(cycle: Cycle, language: Language): string {
  const t = getTranslator(language);
  if (cycle.name.trim()) return cycle.name.trim();
  if (isEmptyCycle(cycle)) return t('cycles.empty');
  return cycle.presetId ? t(`cycles.presets.${cycle.presetId}`) : t('cycles.unnamed', { slot: cycle.slot });
}

/** Returns the slot and the name, such as `2 Gemara`. */
export function formatCycleLabel(cycle: Cycle, language: Language): string {
  return `${cycle.slot} ${formatCycleName(cycle, language)}`;
}

export function formatEndMarker(section: Section, language: Language): string {
  return getTranslator(language)('reader.endMarker', {
    section: selectByLanguage(language, section.ref, section.refHe),
    count: section.paragraphs.length,
  });
}

/** The Hebrew interface omits an edition title that exists only in English. */
function formatEdition(edition: Edition, language: Language): string {
  const title = selectByLanguage(language, edition.title, edition.titleHe);
  const license =
    edition.license === 'Public Domain'
      ? getTranslator(language)('reader.publicDomain')
      : edition.license.replace('CC-', 'CC ');
  return title ? `${title} · ${license}` : license;
}

/** Lists the editions that `layer` draws on. The base text can fall back to either language. */
function listLayerEditions(section: Section, layer: Layer): Pick<Section, 'editionHe' | 'editionEn'>[] {
  switch (layer.kind) {
    case 'base':
      return [section];
    case 'translation':
      return [];
    case 'quotedVerses':
      return section.quotedVerses;
    case 'commentary':
      return section.commentaries.filter(({ commentatorId }) => commentatorId === layer.commentator.id);
  }
}

/**
 * Returns one line per edition that `layers` draw on in `section`, with its licence, and then the provider.
 * A scan and a publisher's book have no edition, and do not come from the provider.
 */
export function formatCredits(section: Section, layers: readonly Layer[], language: Language): string[] {
  const lines = layers.flatMap((layer) => {
    const prefix = layer.kind === 'base' ? '' : `${formatDefaultLayerName(layer, language)}: `;
    return listLayerEditions(section, layer)
      .flatMap(({ editionHe, editionEn }) => [editionHe, editionEn])
      .flatMap((edition) => (edition ? prefix + formatEdition(edition, language) : []));
  });
  return lines.length === 0 ? [] : [...new Set(lines), getTranslator(language)('reader.provider')];
}

/** Returns the layer's name, and which of its comments or verses this is if it has several. */
export function formatStepName(step: CycleStep, language: Language): string {
  const name = formatLayerName(step.layer, language);
  if (step.commentCount === 1) return name;
  return `${name} ${getTranslator(language)('reader.stepOf', { number: step.commentIndex + 1, total: step.commentCount })}`;
}

/** Returns a short start for a paragraph's label: `7` on the text, `Rashi 7` on a layer, `Rashi 7.2` on one of its comments. */
export function formatLabelPrefix(step: CycleStep, paragraphNumber: number, language: Language): string {
  if (step.layer.kind === 'base') return String(paragraphNumber);
  const shortName = Array.from(formatLayerName(step.layer, language))
    .slice(0, MAX_PREFIX_NAME_LENGTH)
    .join('')
    .trim();
  return `${shortName} ${paragraphNumber}${step.commentCount > 1 ? `.${step.commentIndex + 1}` : ''}`;
}
