import { readCorpusJson } from './support/corpus';

interface ManifestEntry {
  kind: string;
  path: string;
  actual_language: string;
}

type Text = string | Text[] | { [nodeTitle: string]: Text };

const MARKUP_PATTERN = /<[^>]*>|&[a-z]+;/g;
const CANTILLATION_PATTERN = /[\u0591-\u05AF\u05BD]/g;

function listSegments(text: Text): string[] {
  return typeof text === 'string' ? [text] : Object.values(text).flatMap(listSegments);
}

/** Counts the runs of text between spaces or maqafs in every edition in `language`, ignoring cantillation. */
export function countCorpusWords(language: 'he' | 'yi'): Map<string, number> {
  const counts = new Map<string, number>();
  for (const entry of readCorpusJson<ManifestEntry[]>('manifest.json')) {
    if (entry.kind !== 'text' || entry.actual_language !== language) continue;
    const html = listSegments(readCorpusJson<{ text: Text }>(entry.path).text).join(' ');
    const text = html.replace(MARKUP_PATTERN, (markup) => (markup.startsWith('&') ? ' ' : ''));
    for (const word of text.replace(CANTILLATION_PATTERN, '').split(/[\s\u05BE]+/)) {
      counts.set(word, (counts.get(word) ?? 0) + 1);
    }
  }
  return counts;
}
