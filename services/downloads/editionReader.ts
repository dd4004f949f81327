import {
  CONTENTS_KEY,
  HEADER_BYTE_COUNT,
  inflateBlock,
  parseHeader,
  unpackSection,
  type BlockIndex,
  type PackedCommentary,
  type PackedSection,
} from '@/domain/downloads/blockFormat';
import { findFile, listMissingCommentatorIds, type DownloadManifest } from '@/domain/downloads/manifest';
import type { BookContents } from '@/domain/library/types';

import type { DownloadedSection, FileStore } from './types';

/** Enough for one book with all the commentaries of several cycles. */
const MAX_CACHED_INDEX_COUNT = 32;
/** Decoding releases the JavaScript thread once it has held it this long. */
export const YIELD_INTERVAL_MS = 15;

interface FileIndex {
  blocks: BlockIndex;
  firstBlockOffset: number;
}

/** Reads single blocks from the files of an installed edition. */
export class EditionReader {
  private readonly fileStore: FileStore;
  private readonly indexesBySha256 = new Map<string, FileIndex>();

  constructor(fileStore: FileStore) {
    this.fileStore = fileStore;
  }

  readContents(edition: DownloadManifest): Promise<BookContents | undefined> {
    return this.readBlock<BookContents>(edition, null, CONTENTS_KEY);
  }

  async readSection(
    edition: DownloadManifest,
    sectionId: string,
    commentatorIds: readonly string[],
  ): Promise<DownloadedSection | undefined> {
    const section = await this.readBlock<PackedSection>(edition, null, sectionId);
    if (!section) return undefined;
    const commentaries: PackedCommentary[] = [];
    for (const commentatorId of new Set(commentatorIds)) {
      const commentary = await this.readBlock<PackedCommentary>(edition, commentatorId, sectionId);
      if (commentary) commentaries.push(commentary);
    }
    return {
      section: unpackSection(section, commentaries),
      missingCommentatorIds: listMissingCommentatorIds(edition, commentatorIds),
    };
  }

  private async readBlock<Body>(
    edition: DownloadManifest,
    commentatorId: string | null,
    key: string,
  ): Promise<Body | undefined> {
    const file = findFile(edition, commentatorId);
    if (!file) return undefined;
    const { blocks, firstBlockOffset } = await this.getIndex(file.sha256);
    const location = blocks[key];
    if (!location) return undefined;
    const [offset, byteCount] = location;
    return decodeBlock<Body>(
      await this.fileStore.readBytes(file.sha256, firstBlockOffset + offset, byteCount),
    );
  }

  private async getIndex(sha256: string): Promise<FileIndex> {
    const cachedIndex = this.indexesBySha256.get(sha256);
    if (cachedIndex) return cachedIndex;
    const byteCount = parseHeader(await this.fileStore.readBytes(sha256, 0, HEADER_BYTE_COUNT));
    const blocks = await decodeBlock<BlockIndex>(
      await this.fileStore.readBytes(sha256, HEADER_BYTE_COUNT, byteCount),
    );
    const index = { blocks, firstBlockOffset: HEADER_BYTE_COUNT + byteCount };
    if (this.indexesBySha256.size >= MAX_CACHED_INDEX_COUNT) this.indexesBySha256.clear();
    this.indexesBySha256.set(sha256, index);
    return index;
  }
}

async function decodeBlock<Body>(block: Uint8Array): Promise<Body> {
  const parts: string[] = [];
  let resumedAt = Date.now();
  for (const part of inflateBlock(block)) {
    parts.push(part);
    if (Date.now() - resumedAt < YIELD_INTERVAL_MS) continue;
    await new Promise((resolve) => setTimeout(resolve, 0));
    resumedAt = Date.now();
  }
  return JSON.parse(parts.join('')) as Body;
}
