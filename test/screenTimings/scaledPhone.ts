import { PRAYER_BOOK_IDS } from '@/domain/prayer/menu';
import { createBookmark } from '@/domain/reader/bookmark';
import { convertRecognizedBlocks } from '@/domain/scans/blocks';
import { createObservableValue } from '@/services/device/observableValue';
import { writeBookmark } from '@/services/storage/bookmarks';
import { openDatabase } from '@/services/storage/database';
import { writeKeyBinding } from '@/services/storage/keyBindings';
import { appendLibraryEdit } from '@/services/storage/libraryEdits';
import { writePosition } from '@/services/storage/positions';
import { insertPages, updatePage } from '@/services/storage/scanPages';
import { upsertScan } from '@/services/storage/scans';
import { recordVisit } from '@/services/storage/visits';

import {
  buildBook,
  buildCategory,
  buildContents,
  buildParagraphs,
  buildSectionSummaries,
  buildSectionSummary,
} from '../builders';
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
  prayers: 40,
  savedItems: 10,
  scanPages: 20,
};

const listIndexes = (count) => Array.from({ length: count }, (_, index) => index);

/** Every prayer is in the morning service. */
function buildPrayerContents(prayerCount) {
  const bookId = PRAYER_BOOK_IDS.ashkenaz;
  return buildContents({
    book: buildBook({ id: bookId, titleEn: 'Siddur Ashkenaz', categoryId: 'liturgy.siddur' }),
    groups: [{ level1: 1, labelEn: 'Weekday · Shacharit', labelHe: 'ימות החול · שחרית' }],
    sections: listIndexes(prayerCount).map((index) =>
      buildSectionSummary(index + 1, {
        id: `${bookId}.weekday.shacharit.p${index}`,
        bookId,
        level1: 1,
        number: null,
      }),
    ),
  });
}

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
  contents[PRAYER_BOOK_IDS.ashkenaz] = buildPrayerContents(COUNTS.prayers * scale);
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
    await writeKeyBinding(database, {
      keyName: `Alt+F${index}`,
      command: { type: 'openBook', bookId: `b${index}` },
    });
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
  phone.services.screenReader.isEnabled = createObservableValue(false);
  scaleLibrary(phone.server.library, scale);
  await storeUserData(await openDatabase(phone.storage.connection), scale);
  return phone;
}
