import { readFileSync } from 'node:fs';
import { dirname, join } from 'node:path';

import { SaxesParser, type SaxesTagPlain } from 'saxes';

const CODEX_DIRECTORY = join(dirname(require.resolve('morphhb/package.json')), 'wlc');
const PARAGRAPH_SIGN_TYPES = ['x-pe', 'x-samekh', 'x-reversednun'];

/** Reads one book of the Westminster Leningrad Codex from morphhb, as chapters of verses in provider HTML. */
export function readBibleBook(osisId: string): string[][] {
  const chapters: string[][] = [];
  const openTags: SaxesTagPlain[] = [];
  let verse = '';
  let qere = '';
  let ketivStart = 0;
  let previousWordStart = 0;

  const parser = new SaxesParser();
  parser.on('opentag', (tag) => {
    if (tag.name === 'chapter') chapters.push([]);
    if (tag.name === 'verse') verse = '';
    if (tag.name === 'w' && openTags.at(-1)?.name === 'verse') previousWordStart = verse.length;
    if (tag.attributes.type === 'variant') ketivStart = verse.length;
    // Only a variant with a catchword has a written form, which is the word before the note.
    if (tag.name === 'catchWord' && openTags.at(-1)?.attributes.type === 'variant')
      ketivStart = previousWordStart;
    openTags.push(tag);
  });
  parser.on('text', (text) => {
    // A slash separates the morphemes of a word.
    const letters = text.replaceAll('/', '');
    if (openTags.some((tag) => tag.attributes.type === 'x-qere')) qere += letters;
    else if (!openTags.some(isAnnotation)) verse += letters;
  });
  parser.on('closetag', (tag) => {
    openTags.pop();
    if (tag.name === 'verse') chapters.at(-1)?.push(verse.replace(/\s+/g, ' ').trim());
    if (tag.attributes.type === 'variant') {
      verse = verse.slice(0, ketivStart) + formatVariant(verse.slice(ketivStart).trim(), qere.trim());
      qere = '';
    }
  });
  parser.write(readFileSync(join(CODEX_DIRECTORY, `${osisId}.xml`), 'utf8')).close();
  return chapters;
}

function isAnnotation(tag: SaxesTagPlain): boolean {
  return tag.name === 'note' || PARAGRAPH_SIGN_TYPES.includes(tag.attributes.type ?? '');
}

function formatVariant(ketiv: string, qere: string): string {
  const parts = [
    ketiv && `<span class="mam-kq-k">(${ketiv})</span>`,
    qere && `<span class="mam-kq-q">[${qere}]</span>`,
  ];
  return `<span class="mam-kq">${parts.filter(Boolean).join(' ')}</span>`;
}
