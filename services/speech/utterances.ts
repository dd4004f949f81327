import { selectByLanguage, type Language } from '@/domain/language';
import type { ListeningPosition } from '@/domain/speech/playback/position';
import { formatLayerName } from '@/i18n/formatters';
import { getTranslator } from '@/i18n/translator';

import type { PassageLocation } from './PassageIterator';
import type { Utterance } from './speaker';

export function getPassagePosition({ section, passage }: PassageLocation): ListeningPosition {
  return { ...section.start, paragraphIndex: passage.paragraphIndex, cursor: passage.cursor };
}

/** Returns `Verse 2` for the base text, and `Rashi 2` for another layer. */
export function formatPassageTitle({ section, passage }: PassageLocation, language: Language): string {
  const { layer, paragraphNumber: number } = passage;
  if (layer.kind !== 'base') return `${formatLayerName(layer, language)} ${number}`;
  return getTranslator(language)(section.hasVerses ? 'speech.verse' : 'speech.paragraph', { number });
}

export function createUtterance(
  location: PassageLocation,
  language: Language,
  onStart: () => void,
): Utterance {
  const { names, isYiddish } = location.section;
  return {
    text: location.passage.text,
    isYiddish,
    title: selectByLanguage(language, names.ref, names.refHe),
    subtitle: formatPassageTitle(location, language),
    onStart,
  };
}
