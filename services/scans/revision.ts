import { createBookmark } from '@/domain/reader/bookmark';
import { describeScanSection, formatScanSectionId } from '@/domain/scans/book';
import { buildScanOutline, locateBlock, type ScanOutline } from '@/domain/scans/outline';
import { getNextRevision } from '@/domain/scans/revisionNumber';
import type { Scan } from '@/domain/scans/scan';
import { deleteBookmark, readBookmarks, writeMovedBookmarks } from '@/services/storage/bookmarks';
import type { Database } from '@/services/storage/database';
import {
  deleteListeningPosition,
  readListeningPositions,
  updateListeningPosition,
} from '@/services/storage/listeningPositions';
import { readPositions, writePosition } from '@/services/storage/positions';
import { listOutlineBlocks } from '@/services/storage/scanPages';
import { updateScan } from '@/services/storage/scans';
import { readVisits, updateVisit } from '@/services/storage/visits';

interface Location {
  sectionId: string;
  paragraphIndex: number;
}

/**
 * Runs `changeText`, which changes the saved text of `scan`, as a new revision. The book's bookmarks,
 * positions and visits follow their paragraphs, since a changed heading moves those to other sections.
 */
export async function reviseScan(
  database: Database,
  scan: Scan,
  changeText: () => Promise<void>,
): Promise<void> {
  const oldOutline = await readOutline(database, scan);
  // The revision comes first: if the app is killed between the writes, no changed text keeps its approval.
  await updateScan(database, scan.id, { revision: getNextRevision(scan.revision, new Date()) });
  await changeText();
  await relocateItems(database, scan, oldOutline, await readOutline(database, scan));
}

/** Sets the title of `scan`, also in the references of its bookmarks, positions and visits. The revision is kept. */
export async function renameScan(database: Database, scan: Scan, title: string): Promise<void> {
  if (title === scan.title) return;
  await updateScan(database, scan.id, { title });
  const outline = await readOutline(database, scan);
  await relocateItems(database, { ...scan, title }, outline, outline);
}

async function readOutline(database: Database, scan: Scan): Promise<ScanOutline> {
  return buildScanOutline(await listOutlineBlocks(database, scan.id));
}

async function relocateItems(
  database: Database,
  scan: Scan,
  oldOutline: ScanOutline,
  newOutline: ScanOutline,
): Promise<void> {
  function relocateItem<Item extends Location>(item: Item): Item {
    const oldSection = oldOutline.sections.find(
      (section) => formatScanSectionId(scan.id, section) === item.sectionId,
    );
    const address = oldSection?.paragraphs[item.paragraphIndex]?.[0];
    const location = address && locateBlock(newOutline, address);
    if (!location) return item;
    const { section, paragraphIndex } = location;
    const { ref, refHe } = describeScanSection(scan, newOutline, section);
    const sectionId = formatScanSectionId(scan.id, section);
    return { ...item, sectionId, paragraphIndex, ref, refHe, paragraphCount: section.paragraphs.length };
  }

  const oldBookmarks = (await readBookmarks(database)).filter(({ bookId }) => bookId === scan.id);
  const movedBookmarks = oldBookmarks.map((bookmark) => ({
    ...createBookmark(relocateItem(bookmark), new Date(bookmark.createdAt)),
    label: bookmark.label,
  }));
  await writeMovedBookmarks(database, movedBookmarks);
  const newIds = new Set(movedBookmarks.map(({ id }) => id));
  for (const { id } of oldBookmarks) if (!newIds.has(id)) await deleteBookmark(database, id);
  const position = (await readPositions(database)).find(({ bookId }) => bookId === scan.id);
  if (position) await writePosition(database, relocateItem(position));
  const listeningPosition = (await readListeningPositions(database)).find(({ bookId }) => bookId === scan.id);
  if (listeningPosition) {
    const movedPosition = relocateItem(listeningPosition);
    const isParagraphGone = movedPosition === listeningPosition;
    await (isParagraphGone
      ? deleteListeningPosition(database, scan.id)
      : updateListeningPosition(database, movedPosition));
  }
  for (const visit of await readVisits(database)) {
    if (visit.bookId === scan.id) await updateVisit(database, relocateItem(visit));
  }
}
