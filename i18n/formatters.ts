import { isEmptyCycle, type Cycle, type Layer } from '@/domain/cycles/cycle';
import { selectByLanguage, type Language } from '@/domain/language';
import type { Edition, Section } from '@/domain/library/types';

import { getTranslator } from './translator';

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

/** Returns one line per source of the section's texts, with its edition and licence, then the provider. */
export function formatCredits(section: Section, language: Language): string[] {
  const t = getTranslator(language);
  const sources = [
    { name: undefined, ...section },
    ...section.commentaries.map((commentary) => ({
      name: selectByLanguage(language, commentary.nameEn, commentary.nameHe),
      ...commentary,
    })),
    ...section.quotedVerses.map((verse) => ({ name: t('layers.quotedVerses'), ...verse })),
  ];
  const lines = sources.flatMap(({ name, editionHe, editionEn }) =>
    [editionHe, editionEn]
      .filter((edition) => edition !== null)
      .map((edition) => [name, formatEdition(edition, language)].filter(Boolean).join(': ')),
  );
  return [...new Set(lines), t('reader.provider')];
}
