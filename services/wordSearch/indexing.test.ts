import { createInstalledBooks } from '@/services/library/installedBooks';
import {
  buildBook,
  buildComment,
  buildCommentary,
  buildContents,
  buildParagraph,
  buildSection,
  buildSectionSummary,
} from '@/test/builders';
import { createFakeDownloadedBooks } from '@/test/fakes/downloadedBooks';
import { createFakeStorage } from '@/test/fakes/storage';

import { createFtsWordStore } from './ftsWordStore';
import { openWordSearch } from './wordSearch';

let storage;
let downloads;

beforeEach(() => {
  storage = createFakeStorage();
  downloads = createFakeDownloadedBooks();
});

afterEach(() => jest.restoreAllMocks());

/** Installs a book with one section for each of `texts`. */
function installBook(bookId, texts, commentaries = []) {
  const sections = texts.map((textHe, index) =>
    buildSection({
      id: `${bookId}.${index + 1}`,
      bookId,
      paragraphs: [buildParagraph(0, { textHe })],
      commentaries,
    }),
  );
  const summaries = sections.map(({ id }, index) => buildSectionSummary(index + 1, { id }));
  const book = buildBook({ id: bookId });
  downloads.installBook(buildContents({ book, commentatorIds: ['rashi'], sections: summaries }), sections);
}

function launchWordSearch(openConnection = async () => storage.connection) {
  return openWordSearch({
    store: createFtsWordStore(openConnection),
    books: createInstalledBooks(downloads),
  });
}

function waitForStatus({ status }, isExpected) {
  return new Promise((resolve) => {
    if (isExpected(status.getValue())) resolve();
    status.subscribe(() => isExpected(status.getValue()) && resolve());
  });
}

function waitUntilIndexed(wordSearch) {
  return waitForStatus(wordSearch, (status) => status.pendingBookCount === 0 && !status.hasFailed);
}

function waitForFailure(wordSearch) {
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  return waitForStatus(wordSearch, (status) => status.hasFailed);
}

async function indexBook(bookId, texts) {
  installBook(bookId, texts);
  const wordSearch = launchWordSearch();
  await waitUntilIndexed(wordSearch);
  return wordSearch;
}

async function findSectionIds(wordSearch, query) {
  const { hits } = await wordSearch.searchWords(query, { limit: 20 });
  return hits.map((hit) => hit.sectionId);
}

/** Makes the next read of `blockedSectionId` wait. Resolves, when that read starts, to a function that continues it. */
function blockSectionRead(blockedSectionId) {
  const { readSection } = downloads;
  return new Promise((resolve) => {
    downloads.readSection = async (sectionId, commentatorIds) => {
      if (sectionId === blockedSectionId) {
        downloads.readSection = readSection;
        await new Promise((continueRead) => resolve(continueRead));
      }
      return readSection(sectionId, commentatorIds);
    };
  });
}

async function countRows(tableName) {
  const [[rowCount]] = await storage.connection.queryRows(`SELECT count(*) FROM ${tableName}`, []);
  return rowCount;
}

function flushPromises() {
  return new Promise((resolve) => setImmediate(resolve));
}

it('does not open the database before the first operation', () => {
  const openConnection = jest.fn();

  createFtsWordStore(openConnection);

  expect(openConnection).not.toHaveBeenCalled();
});

it('indexes a book that is installed while the app runs', async () => {
  const wordSearch = launchWordSearch();

  installBook('genesis', ['אור', 'חושך', 'האור']);
  await waitUntilIndexed(wordSearch);

  expect(await findSectionIds(wordSearch, 'אור')).toEqual(['genesis.1', 'genesis.3']);
});

it('counts down the pending books', async () => {
  installBook('genesis', ['אור']);
  installBook('exodus', ['אור']);
  const wordSearch = launchWordSearch();
  const counts = [wordSearch.status.getValue().pendingBookCount];
  wordSearch.status.subscribe(() => counts.push(wordSearch.status.getValue().pendingBookCount));

  await waitUntilIndexed(wordSearch);

  expect(counts).toEqual([2, 1, 0]);
});

it('does not count a book that is not readable yet', () => {
  installBook('genesis', ['אור']);
  downloads.updateDownload('genesis', { state: 'downloading', revision: null });

  expect(launchWordSearch().status.getValue().pendingBookCount).toBe(0);
});

it('searches the indexed sections while the rest are pending', async () => {
  installBook('genesis', ['אור', 'אור']);
  const blockedRead = blockSectionRead('genesis.2');
  const wordSearch = launchWordSearch();
  await blockedRead;

  expect(await findSectionIds(wordSearch, 'אור')).toEqual(['genesis.1']);
});

it('resumes at the first unindexed section after a kill', async () => {
  installBook('genesis', ['אור', 'אור', 'אור']);
  const blockedRead = blockSectionRead('genesis.2');
  launchWordSearch();
  await blockedRead;
  const readSection = jest.spyOn(downloads, 'readSection');

  await waitUntilIndexed(launchWordSearch());

  expect(readSection.mock.calls.map(([sectionId]) => sectionId)).toEqual(['genesis.2', 'genesis.3']);
});

it('keeps the index at a launch on which the list of downloads is still empty', async () => {
  (await indexBook('genesis', ['אור'])).dispose();
  jest.spyOn(downloads.downloads, 'getValue').mockReturnValue({});

  const wordSearch = launchWordSearch();
  await flushPromises();

  expect(await findSectionIds(wordSearch, 'אור')).toEqual(['genesis.1']);
});

it('reindexes a new edition', async () => {
  const wordSearch = await indexBook('genesis', ['אור']);

  installBook('genesis', ['חושך']);
  await waitUntilIndexed(wordSearch);

  expect(await findSectionIds(wordSearch, 'חושך')).toEqual(['genesis.1']);
});

it('indexes a commentary that is added to an installed book', async () => {
  const wordSearch = await indexBook('genesis', ['אור']);

  installBook('genesis', ['אור'], [buildCommentary('rashi', [buildComment(0, 'לצדיקים')])]);
  await waitUntilIndexed(wordSearch);

  expect(await findSectionIds(wordSearch, 'צדיקים')).toEqual(['genesis.1']);
});

it('keeps the index while an update is being downloaded', async () => {
  const wordSearch = await indexBook('genesis', ['אור']);

  downloads.updateDownload('genesis', { state: 'downloading', totalBytes: 1 });

  expect(wordSearch.status.getValue().pendingBookCount).toBe(0);
});

it('deletes the rows of a removed book only', async () => {
  installBook('exodus', ['אור']);
  await indexBook('genesis', ['אור', 'אור']);

  downloads.removeBook('genesis');
  await flushPromises();

  const rowCounts = await Promise.all(['books', 'sections', 'addresses', 'documents'].map(countRows));
  expect(rowCounts).toEqual([1, 1, 2, 2]);
});

it('does not fail when a book is removed during its indexing', async () => {
  installBook('genesis', ['אור', 'אור']);
  const blockedRead = blockSectionRead('genesis.2');
  const wordSearch = launchWordSearch();
  const continueRead = await blockedRead;

  downloads.removeBook('genesis');
  continueRead();
  await flushPromises();

  expect(wordSearch.status.getValue()).toEqual({ pendingBookCount: 0, hasFailed: false });
});

it('rebuilds an index of another version', async () => {
  (await indexBook('genesis', ['אור'])).dispose();
  await storage.connection.executeScript('DELETE FROM sections; PRAGMA user_version = 999');

  const wordSearch = launchWordSearch();
  await waitUntilIndexed(wordSearch);

  expect(await findSectionIds(wordSearch, 'אור')).toEqual(['genesis.1']);
});

it('indexes the other books when one is unreadable', async () => {
  installBook('genesis', ['אור']);
  installBook('exodus', ['אור']);
  jest.spyOn(downloads, 'readSection').mockRejectedValueOnce(new Error('file is corrupt'));
  const wordSearch = launchWordSearch();

  await waitForFailure(wordSearch);
  await waitForStatus(wordSearch, (status) => status.pendingBookCount === 1);

  expect(wordSearch.status.getValue()).toEqual({ pendingBookCount: 1, hasFailed: true });
});

it('retries at the next search after the database failed to open', async () => {
  installBook('genesis', ['אור']);
  const wordSearch = launchWordSearch(
    jest.fn().mockRejectedValueOnce(new Error('disk is full')).mockResolvedValue(storage.connection),
  );
  await waitForFailure(wordSearch);
  await flushPromises();

  await findSectionIds(wordSearch, 'אור');
  await waitUntilIndexed(wordSearch);

  expect(await findSectionIds(wordSearch, 'אור')).toEqual(['genesis.1']);
});

it('rolls back a section whose last write fails', async () => {
  installBook('genesis', ['אור']);
  const { queryRows } = storage.connection;
  storage.connection.queryRows = (sql, parameters) =>
    sql.startsWith('UPDATE books') ? Promise.reject(new Error('disk is full')) : queryRows(sql, parameters);

  await waitForFailure(launchWordSearch());

  expect(await countRows('documents')).toBe(0);
});

it('yields to the event loop within a section once its time slice is spent', async () => {
  let nowMs = 0;
  jest.spyOn(Date, 'now').mockImplementation(() => (nowMs += 50));
  installBook('genesis', ['אור']);
  const wordSearch = launchWordSearch();

  const pendingBookCount = await new Promise((resolve) => {
    setTimeout(() => resolve(wordSearch.status.getValue().pendingBookCount), 0);
  });
  await waitUntilIndexed(wordSearch);

  expect(pendingBookCount).toBe(1);
});

it('writes nothing after dispose', async () => {
  installBook('genesis', ['אור', 'אור']);
  const blockedRead = blockSectionRead('genesis.2');
  const wordSearch = launchWordSearch();
  const continueRead = await blockedRead;
  storage.operations.length = 0;

  wordSearch.dispose();
  continueRead();
  installBook('exodus', ['אור']);
  await flushPromises();

  expect(storage.operations).toEqual([]);
});
