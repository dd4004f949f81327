export interface DecodedWord {
  text: string;
  /** From 0 to 1. */
  confidence: number;
  isDoubtful: boolean;
  /** Pixels from the start of the mirrored crop. */
  startX: number;
  endX: number;
}

export interface DecodedLine {
  /** In logical order. */
  words: DecodedWord[];
  /** From 0 to 1; near 0 for an upside-down line, an ornament or noise. */
  confidence: number;
}
