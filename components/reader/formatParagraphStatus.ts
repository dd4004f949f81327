import type { Cycle } from '@/domain/cycles/cycle';
import { selectByLanguage, type Language } from '@/domain/language';
import type { Reader } from '@/hooks/useReader';
import { formatCycleLabel, formatStepName } from '@/i18n/formatters';
import { getTranslator } from '@/i18n/translator';

/** Returns what the current paragraph's label says in place of its text, if anything. */
export function formatParagraphStatus(
  { state, section, outline, currentStep }: Reader,
  cycle: Cycle,
  language: Language,
): string | undefined {
  if (!state.status || !section.data || !currentStep) return undefined;
  const t = getTranslator(language);
  const { status } = state;
  if (status === 'bookmarked' || status === 'bookmarkFailed') return t(`reader.${status}`);
  if (status === 'voiceMissing') return t('speech.repeatToDownload');
  if (status === 'voiceDownloading') return t('speech.voiceDownloading');
  if (status !== 'location') return t(`speech.failures.${status}`);
  return [
    formatStepName(currentStep, language),
    selectByLanguage(language, outline?.ref, outline?.refHe),
    t('library.paragraphOf', { number: state.paragraphIndex + 1, total: section.data.paragraphs.length }),
    formatCycleLabel(cycle, language),
    // The notice that says so is after the last paragraph, where a braille reader may never pan.
    ...(section.lacksActiveLayers ? [t('reader.layersUnavailable')] : []),
  ].join(', ');
}
