import * as fc from 'fast-check';

import { listMissingCommentatorIds } from '@/domain/downloads/manifest';
import { EditionReader } from '@/services/downloads/editionReader';

import { buildParagraph, buildSection } from '../builders';
import { createMemoryFileStore, encodeFile } from '../fakes/downloads';

fc.configureGlobal({ seed: 20270111, numRuns: Number(process.env.PROPERTY_RUN_COUNT ?? 20) });

const MANIFEST = { files: [{ commentatorId: null, sha256: 'file', byteCount: 0 }], commentatorIds: [] };

const spanLists = fc.array(
  fc.record({ start: fc.nat(50), end: fc.nat(50), style: fc.constantFrom('bold', 'qere') }),
  { maxLength: 3 },
);
const paragraphs = fc
  .record({ textHe: fc.string({ unit: 'binary' }), textEn: fc.option(fc.string()), spansHe: spanLists })
  .map((fields) => buildParagraph(0, fields));
const sectionLists = fc
  .array(fc.array(paragraphs, { maxLength: 4 }), { minLength: 1, maxLength: 9 })
  .map((lists) => lists.map((list, index) => buildSection({ id: `book.${index}`, paragraphs: list })));

function createReader(bytes) {
  const fileStore = createMemoryFileStore();
  fileStore.files.set('file', bytes);
  return new EditionReader(fileStore);
}

const encodeSections = (sections) => encodeFile(sections.map((section) => [section.id, section]));

it('reads back any sections exactly', async () => {
  const property = fc.property(sectionLists, async (sections) => {
    const reader = createReader(encodeSections(sections));

    for (const section of sections)
      expect((await reader.readSection(MANIFEST, section.id, [])).section).toEqual(section);
  });

  await fc.assert(property);
});

it('rejects, or returns the right section, if the file is cut at any length', async () => {
  const property = fc.property(sectionLists, fc.nat(), async (sections, cutOffset) => {
    const bytes = encodeSections(sections);
    const section = sections.at(-1);

    const result = await createReader(bytes.subarray(0, cutOffset % bytes.length))
      .readSection(MANIFEST, section.id, [])
      .catch(() => 'rejected');

    expect(['rejected', { section, missingCommentatorIds: [] }]).toContainEqual(result);
  });

  await fc.assert(property);
});

it('finds no section under any other id', async () => {
  const reader = createReader(encodeSections([buildSection({ id: 'book.1' })]));
  const ids = fc.oneof(fc.string(), fc.constantFrom('constructor', '__proto__', 'toString'));

  await fc.assert(fc.property(ids, async (id) => (await reader.readSection(MANIFEST, id, [])) === undefined));
});

it('reports as missing exactly the requested commentators that a manifest lists without a file', async () => {
  const idLists = fc.subarray(['onkelos', 'ramban', 'rashi']);
  const property = fc.property(idLists, idLists, idLists, (commentatorIds, installedIds, requestedIds) => {
    const files = installedIds.map((commentatorId) => ({ commentatorId }));

    const missingIds = listMissingCommentatorIds({ files, commentatorIds }, requestedIds);

    const expectedIds = new Set(requestedIds)
      .intersection(new Set(commentatorIds))
      .difference(new Set(installedIds));
    expect(missingIds).toEqual([...expectedIds]);
  });

  await fc.assert(property);
});
