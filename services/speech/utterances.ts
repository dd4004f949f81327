import { selectByLanguage, type Language } from '@/domain/language';
import type { ListeningPosition } from '@/domain/speech/playback/position';
import { formatLayerName } from '@/i18n/formatters';
import { getTranslator } from '@/i18n/translator';

import type { Cue } from './ScriptReader';
import type { Utterance } from './speaker';

export function getCuePosition({ script, passage }: Cue): ListeningPosition {
  return { ...script.start, paragraphIndex: passage.paragraphIndex, cursor: passage.cursor };
}

/** Returns `Verse 2` for the base text, and `Rashi 2` for another layer. */
export function formatCue({ script, passage }: Cue, language: Language): string {
  const { layer, paragraphNumber: number } = passage;
  if (layer.kind !== 'base') return `${formatLayerName(layer, language)} ${number}`;
  return getTranslator(language)(script.hasVerses ? 'speech.verse' : 'speech.paragraph', { number });
}

export function createUtterance(cue: Cue, language: Language, onStart: () => void): Utterance {
  const { names, isYiddish } = cue.script;
  return {
    text: cue.passage.text,
    isYiddish,
    title: selectByLanguage(language, names.ref, names.refHe),
    subtitle: formatCue(cue, language),
    onStart,
  };
}
