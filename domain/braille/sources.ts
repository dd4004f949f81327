import type { Layer } from '@/domain/cycles/cycle';
import { listSectionSteps } from '@/domain/cycles/steps';
import type { Language } from '@/domain/language';
import type { Section } from '@/domain/library/types';

/** Returns `section` without the sources that an export of `layers` leaves out, so that they get no credit line. */
export function omitUnusedSources(section: Section, layers: readonly Layer[], textLang: Language): Section {
  const steps = listSectionSteps(section, layers, { textLang, granularity: 'whole' }).flat();
  const textSteps = steps.filter(({ layer }) => layer.kind === 'base' || layer.kind === 'translation');
  const languages = new Set(textSteps.flatMap(({ blocks }) => blocks.map((block) => block.language)));
  return {
    ...section,
    editionHe: languages.has('he') ? section.editionHe : null,
    editionEn: languages.has('en') ? section.editionEn : null,
    commentaries: section.commentaries.filter(({ commentatorId }) =>
      layers.some((layer) => layer.kind === 'commentary' && layer.commentator.id === commentatorId),
    ),
    quotedVerses: layers.some((layer) => layer.kind === 'quotedVerses') ? section.quotedVerses : [],
  };
}
