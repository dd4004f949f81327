/** Short enough for a pause to repeat little, since a system voice cannot resume on Android. */
const MAX_SEGMENT_LENGTH = 300;
const BREAK_PATTERNS = [/^.+[.?!]["'”’)\]]*\s/, /^.+[,;:—]\s/, /^.+\s/];

/**
 * The platforms' male voices, the preferred first, because expo-speech reports no gender. Google's voices
 * that need the network end in `-network`, and so do not match.
 */
const MALE_VOICE_PATTERNS = [
  /\b(Alex|Evan|Nathan|Tom|Aaron|Daniel|Oliver|Arthur|Jamie|Malcolm|Gordon|Lee|Rishi)\b/,
  /^en-(us-x-(iol|iom|tpd)|gb-x-(gbb|gbd|rjs)|au-x-(aub|aud)|in-x-(end|ene))-local\b/,
  /#male_\d-local\b|siri_male|-SMTm\d/,
  /\b(David|Mark|George|Reed|Eddy|Fred)\b/,
];

export interface SystemVoice {
  identifier: string;
  name: string;
  language: string;
}

/** Returns the identifier of an offline male English voice among `voices`, if there is one. */
export function findEnglishVoiceId(voices: readonly SystemVoice[]): string | undefined {
  const englishVoices = voices.filter(({ language }) => /^eng?([-_]|$)/i.test(language));
  return MALE_VOICE_PATTERNS.flatMap((pattern) =>
    englishVoices.filter(({ identifier, name }) => pattern.test(`${identifier} ${name}`)),
  )[0]?.identifier;
}

/** Splits `text` for a system voice: at sentences where it can, else at clauses, else at words. */
export function splitEnglishText(text: string): string[] {
  const segments: string[] = [];
  let remainder = text.replace(/\s+/g, ' ').trim();
  while (remainder.length > MAX_SEGMENT_LENGTH) {
    const prefix = remainder.slice(0, MAX_SEGMENT_LENGTH);
    const segment = BREAK_PATTERNS.map((pattern) => pattern.exec(prefix)?.[0]).find(Boolean) ?? prefix;
    segments.push(segment.trim());
    remainder = remainder.slice(segment.length);
  }
  return remainder ? [...segments, remainder] : segments;
}
