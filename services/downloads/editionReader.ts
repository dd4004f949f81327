import {
  CONTENTS_KEY,
  HEADER_BYTE_COUNT,
  inflateBlock,
  parseHeader,
  unpackDocument,
  type Block,
  type BlockIndex,
} from '@/domain/downloads/blockFormat';
import { findFile, listMissingCommentatorIds, type DownloadManifest } from '@/domain/downloads/manifest';
import type { BookContents, Section } from '@/domain/library/types';

import type { DownloadedSection, FileStore } from './types';

/** Enough for one book with all the commentaries of several cycles. */
const MAX_OPEN_FILE_COUNT = 16;
/** Decoding releases the JavaScript thread once it has held it this long. */
export const YIELD_INTERVAL_MS = 15;

type Commentary = Section['commentaries'][number];

interface OpenFile {
  index: BlockIndex;
  firstBlockOffset: number;
  /** The next section is usually in the same block. */
  lastBlock?: { offset: number; block: Block };
}

/** Reads single documents from the files of an installed edition. */
export class EditionReader {
  private readonly fileStore: FileStore;
  private readonly openFilesBySha256 = new Map<string, OpenFile>();

  constructor(fileStore: FileStore) {
    this.fileStore = fileStore;
  }

  readContents(edition: DownloadManifest): Promise<BookContents | undefined> {
    return this.readDocument<BookContents>(edition, null, CONTENTS_KEY);
  }

  async readSection(
    edition: DownloadManifest,
    sectionId: string,
    commentatorIds: readonly string[],
  ): Promise<DownloadedSection | undefined> {
    const section = await this.readDocument<Section>(edition, null, sectionId);
    if (!section) return undefined;
    const commentaries: Commentary[] = [];
    for (const commentatorId of new Set(commentatorIds)) {
      const commentary = await this.readDocument<Commentary>(edition, commentatorId, sectionId);
      if (commentary) commentaries.push(commentary);
    }
    return {
      section: { ...section, commentaries },
      missingCommentatorIds: listMissingCommentatorIds(edition, commentatorIds),
    };
  }

  private async readDocument<Body>(
    edition: DownloadManifest,
    commentatorId: string | null,
    key: string,
  ): Promise<Body | undefined> {
    const sha256 = findFile(edition, commentatorId)?.sha256;
    if (!sha256) return undefined;
    const file = await this.openFile(sha256);
    const location = file.index[key];
    // The index is a plain object, in which a key such as `constructor` finds an inherited function.
    if (!Array.isArray(location)) return undefined;
    const [offset, byteCount, documentIndex] = location;
    if (file.lastBlock?.offset !== offset) {
      const bytes = await this.fileStore.readBytes(sha256, file.firstBlockOffset + offset, byteCount);
      file.lastBlock = { offset, block: await this.decodeJson<Block>(bytes) };
    }
    return unpackDocument(file.lastBlock.block, documentIndex) as Body;
  }

  private async openFile(sha256: string): Promise<OpenFile> {
    const cachedFile = this.openFilesBySha256.get(sha256);
    if (cachedFile) return cachedFile;
    const byteCount = parseHeader(await this.fileStore.readBytes(sha256, 0, HEADER_BYTE_COUNT));
    const index = await this.decodeJson<BlockIndex>(
      await this.fileStore.readBytes(sha256, HEADER_BYTE_COUNT, byteCount),
    );
    const file = { index, firstBlockOffset: HEADER_BYTE_COUNT + byteCount };
    if (this.openFilesBySha256.size >= MAX_OPEN_FILE_COUNT) this.openFilesBySha256.clear();
    this.openFilesBySha256.set(sha256, file);
    return file;
  }

  private async decodeJson<Body>(bytes: Uint8Array): Promise<Body> {
    const parts: string[] = [];
    let resumedAt = Date.now();
    for (const part of inflateBlock(bytes)) {
      parts.push(part);
      if (Date.now() - resumedAt < YIELD_INTERVAL_MS) continue;
      await this.fileStore.yieldThread();
      resumedAt = Date.now();
    }
    return JSON.parse(parts.join('')) as Body;
  }
}
