import type { JaggedText, VersionText } from '@/dev/provider/corpus/types';

/**
 * Parses a file under `texts/`. A line is an address, a space and the segment's HTML: `2a:1:2 text`.
 * In a complex book, `# Weekday > Shacharit` selects a node and a lone `#` selects the default node.
 */
export function parsePassages(source: string): VersionText {
  const simpleText: JaggedText[] = [];
  const nodes: Record<string, VersionText> = {};
  let leafText = simpleText;

  for (const line of source.split(/\r?\n/).filter(Boolean)) {
    if (line.startsWith('#')) {
      leafText = [];
      setNode(nodes, line.slice(1).trim().split(' > '), leafText);
      continue;
    }
    const [, address, html] = /^(\d+[ab]?(?::\d+)*) (.+)$/.exec(line) ?? [];
    if (!address || !html) throw new Error(`Sample line does not start with an address: ${line}`);
    setSegment(leafText, address.split(':').map(parseIndex), html);
  }
  return leafText === simpleText ? simpleText : nodes;
}

/** Converts one part of an address to a 0-based array index. Talmud 2a is index 2. */
function parseIndex(part: string): number {
  const number = Number.parseInt(part, 10);
  if (part.endsWith('a')) return 2 * number - 2;
  if (part.endsWith('b')) return 2 * number - 1;
  return number - 1;
}

function setNode(
  nodes: Record<string, VersionText>,
  [title = '', ...rest]: string[],
  text: JaggedText,
): void {
  if (rest.length === 0) nodes[title] = text;
  else setNode((nodes[title] ??= {}) as Record<string, VersionText>, rest, text);
}

function setSegment(text: JaggedText[], [index = 0, ...rest]: number[], html: string): void {
  while (text.length <= index) text.push(rest.length === 0 ? '' : []);
  if (rest.length === 0) text[index] = html;
  else setSegment(text[index] as JaggedText[], rest, html);
}
