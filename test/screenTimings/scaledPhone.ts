import { createBookmark } from '@/domain/reader/bookmark';
import { convertRecognizedBlocks } from '@/domain/scans/blocks';
import { writeBookmark } from '@/services/storage/bookmarks';
import { openDatabase } from '@/services/storage/database';
import { appendLibraryEdit } from '@/services/storage/libraryEdits';
import { writePosition } from '@/services/storage/positions';
import { insertPages, updatePage } from '@/services/storage/scanPages';
import { upsertScan } from '@/services/storage/scans';
import { recordVisit } from '@/services/storage/visits';

import { buildBook, buildCategory, buildParagraphs, buildSectionSummaries } from '../builders';
import { createPhone } from '../fakes/phone';
import { buildRecognizedPage } from '../fakes/scanning';

const SCAN_ID = 'scan-00000000-0000-4000-8000-000000000000';
/** The usual amounts. The catalogue is the size of the provider's. */
const COUNTS = {
  books: 6600,
  booksInCategory: 40,
  commentators: 50,
  sections: 50,
  paragraphs: 30,
  savedItems: 10,
  scanPages: 20,
};

const listIndexes = (count) => Array.from({ length: count }, (_, index) => index);

function scaleLibrary(library, scale) {
  const { catalog, contents, sections } = library;
  const categoryCount = Math.ceil(COUNTS.books / COUNTS.booksInCategory);
  for (const index of listIndexes(categoryCount)) {
    catalog.categories.push(
      buildCategory({ id: `talmud.c${index}`, parentId: 'talmud', titleEn: `Category ${index}` }),
    );
  }
  for (const index of listIndexes(COUNTS.books * scale)) {
    const categoryId = index % categoryCount === 0 ? 'tanakh' : `talmud.c${index % categoryCount}`;
    catalog.books.push(
      buildBook({ id: `b${index}`, titleEn: `Book ${index}`, categoryId, order: index + 10 }),
    );
  }
  for (const index of listIndexes(COUNTS.commentators * scale)) {
    catalog.commentators.push({
      id: `m${index}`,
      nameEn: `Commentator ${index}`,
      nameHe: 'מפרש',
      bookCount: 1,
    });
  }
  contents.genesis.sections = buildSectionSummaries(COUNTS.sections * scale);
  sections['genesis.1'].paragraphs = buildParagraphs(COUNTS.paragraphs * scale);
}

async function storeUserData(database, scale) {
  const now = new Date();
  for (const index of listIndexes(COUNTS.savedItems * scale)) {
    const names = { ref: 'Genesis 1', refHe: 'בראשית א' };
    const position = {
      ...names,
      bookId: `b${index}`,
      sectionId: `b${index}.1`,
      paragraphIndex: 0,
      layerIndex: 0,
      commentIndex: 0,
      slot: 1,
      paragraphCount: 1,
      portion: null,
      updatedAt: now.toISOString(),
    };
    await writePosition(database, position);
    await recordVisit(database, position, true);
    await writeBookmark(
      database,
      createBookmark({ ...names, bookId: 'genesis', sectionId: 'genesis.1', paragraphIndex: index }, now),
    );
    await appendLibraryEdit(database, {
      targetKind: 'book',
      targetId: `b${index}`,
      action: 'rename',
      value: `Name ${index}`,
    });
  }
  await upsertScan(database, SCAN_ID, 'Sefer', now);
  await insertPages(database, SCAN_ID, 'sefer.pdf', COUNTS.scanPages * scale);
  const { blocks, quality } = buildRecognizedPage(Array(6).fill('יסוד החסידות ושורש העבודה '.repeat(20)));
  for (const index of listIndexes(COUNTS.scanPages * scale)) {
    await updatePage(database, index + 1, {
      state: 'saved',
      quality,
      blocks: convertRecognizedBlocks(blocks),
    });
  }
}

/** A phone on which every list is `scale` times its usual length. */
export async function createScaledPhone(scale) {
  const phone = createPhone({ isScreenReaderEnabled: false });
  scaleLibrary(phone.server.library, scale);
  await storeUserData(await openDatabase(phone.storage.connection), scale);
  return phone;
}
