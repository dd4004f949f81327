/** An inclusive range of the book `title`. An address that stops at a section means all of that section. */
export interface TextRange {
  title: string;
  start: string[];
  end: string[];
}

export function parseSpan(title: string, span: string): TextRange {
  const [start = '', end = start] = span.split('-');
  return { title, start: start.split(':'), end: end.split(':') };
}

export function parseCitation(citation: string): TextRange {
  const separatorIndex = citation.lastIndexOf(' ');
  return parseSpan(citation.slice(0, separatorIndex), citation.slice(separatorIndex + 1));
}

/** Joins the neighbours in `ranges` that are in one book. The caller guarantees that they are contiguous. */
export function mergeRanges(ranges: readonly TextRange[]): TextRange[] {
  const mergedRanges: TextRange[] = [];
  for (const range of ranges) {
    const lastRange = mergedRanges.at(-1);
    if (lastRange?.title === range.title) lastRange.end = range.end;
    else mergedRanges.push({ ...range });
  }
  return mergedRanges;
}
