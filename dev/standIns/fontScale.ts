import { observeQueryParameter } from './query';

/** `?fontScale=2` stands in for the system's text size. */
export const queryFontScale = observeQueryParameter('fontScale', (text) => Number(text ?? 1));
