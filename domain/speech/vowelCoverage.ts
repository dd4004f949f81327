import { extractLetters, isPointed } from './points';
import { listTokens } from './reading/tokens';

/** Pointed editions leave the odd citation, instruction or ketiv unpointed; those words are guessed. */
const MAX_UNPOINTED_SHARE = 0.3;
/** Single letters and the Divine Names are spoken without their vowels. */
const SELF_READING_PATTERN = /^(.|[ובלכמשד]?(יהוה|יי))$/;

/** Returns whether too many words of `text` are unpointed for it to be read aloud. Abbreviations do not count. */
export function needsVowels(text: string): boolean {
  const words = listTokens(text).filter(
    (token) => token.kind === 'word' && !SELF_READING_PATTERN.test(extractLetters(token.text)),
  );
  const unpointedCount = words.filter((word) => !isPointed(word.text)).length;
  return unpointedCount > words.length * MAX_UNPOINTED_SHARE;
}
