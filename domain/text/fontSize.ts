import type { Script } from './runs';

/** An upper bound on the mean letter width of a word in the bundled faces, as a fraction of the font size. */
const LETTER_WIDTH_EM: Record<Script, number> = { hebrew: 0.66, latin: 0.62 };

/** Sizes are capped for a word of at least this length, so that most paragraphs of a section share one size. */
const MIN_WORD_LENGTH = 7;

const COMBINING_MARK_PATTERN =
  /[\u0300-\u036F\u0591-\u05BD\u05BF\u05C1\u05C2\u05C4\u05C5\u05C7\u200D-\u200F]/g;
const WORD_SEPARATOR_PATTERN = /[\s\u200B—-]/;

export interface FontSizeRequest {
  text: string;
  script: Script;
  baseSize: number;
  /** The system's text size multiplied by the user's factor for `script`. */
  scale: number;
  lineWidth: number;
}

/** Returns `baseSize × scale`, reduced as far as `baseSize` if the longest word of `text` would not fit a line. */
export function getFittingFontSize({ text, script, baseSize, scale, lineWidth }: FontSizeRequest): number {
  if (scale <= 1) return baseSize * scale;
  let maxWordLength = MIN_WORD_LENGTH;
  for (const word of text.replace(COMBINING_MARK_PATTERN, '').split(WORD_SEPARATOR_PATTERN)) {
    maxWordLength = Math.max(maxWordLength, word.length);
  }
  const maxSize = lineWidth / (maxWordLength * LETTER_WIDTH_EM[script]);
  return Math.max(baseSize, Math.min(baseSize * scale, maxSize));
}
