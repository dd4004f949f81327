import { createHash } from 'node:crypto';
import { deflateRawSync } from 'node:zlib';

import { DownloadError } from '@/services/downloads/errors';

const CHUNK_BYTE_COUNT = 64;
const DOCUMENTS_PER_BLOCK = 4;

function computeSha256(bytes) {
  return createHash('sha256').update(bytes).digest('hex');
}

/** Files in memory that outlive a launch of the app. */
export function createMemoryFileStore() {
  const files = new Map();
  const fileStore = {
    files,
    /** The disk is full once the files reach this size. */
    capacityBytes: Infinity,
    countStoredBytes: () => [...files.values()].reduce((sum, bytes) => sum + bytes.length, 0),
    listFileNames: async () => [...files.keys()],
    getFileSize: async (fileName) => files.get(fileName)?.length ?? 0,
    async appendBytes(fileName, bytes) {
      if (fileStore.countStoredBytes() + bytes.length > fileStore.capacityBytes) {
        throw new DownloadError('diskFull', `no space for ${fileName}`);
      }
      files.set(fileName, Buffer.concat([files.get(fileName) ?? Buffer.alloc(0), bytes]));
    },
    readBytes: async (fileName, offset, byteCount) =>
      new Uint8Array(files.get(fileName).subarray(offset, offset + byteCount)),
    computeSha256: async (fileName) => computeSha256(files.get(fileName)),
    deleteFile: async (fileName) => void files.delete(fileName),
    yieldThread: async () => {},
  };
  return fileStore;
}

function packSpans(key, value) {
  if (key !== 'spansHe' && key !== 'spansEn') return value;
  return value.map(({ start, end, style }, index) => [
    start - (value[index - 1]?.end ?? 0),
    end - start,
    style,
  ]);
}

function encodeBlock(documents) {
  const summaries = documents.map((document) => ({ ...document }));
  const columns = [];
  for (const tableName of ['paragraphs', 'quotedVerses', 'comments']) {
    const rows = JSON.parse(
      JSON.stringify(
        documents.flatMap((document) => document[tableName] ?? []),
        packSpans,
      ),
    );
    for (const fieldName of Object.keys(rows[0] ?? {}))
      columns.push([tableName, fieldName, rows.map((row) => row[fieldName])]);
    for (const summary of summaries) summary[tableName] = summary[tableName]?.length;
  }
  return deflateRawSync(JSON.stringify([summaries, ...columns]));
}

/** Encodes `[key, document]` pairs in the format of docs/downloads.md. */
export function encodeFile(entries) {
  const index = {};
  const blocks = [];
  let offset = 0;
  for (let start = 0; start < entries.length; start += DOCUMENTS_PER_BLOCK) {
    const blockEntries = entries.slice(start, start + DOCUMENTS_PER_BLOCK);
    const block = encodeBlock(blockEntries.map(([, document]) => document));
    for (const [documentIndex, [key]] of blockEntries.entries())
      index[key] = [offset, block.length, documentIndex];
    blocks.push(block);
    offset += block.length;
  }
  const indexBlock = deflateRawSync(JSON.stringify(index));
  const header = Buffer.from('NKD1    ');
  header.writeUInt32LE(indexBlock.length, 4);
  return Buffer.concat([header, indexBlock, ...blocks]);
}

function listFileEntries(library, bookId, commentatorId) {
  const contents = library.contents[bookId];
  const sections = contents.sections.map(({ id }) => library.sections[id]);
  if (commentatorId === null) {
    return [
      ...sections.map((section) => [section.id, { ...section, commentaries: [] }]),
      ['@contents', contents],
    ];
  }
  return sections.flatMap(({ id, commentaries }) =>
    commentaries
      .filter((commentary) => commentary.commentatorId === commentatorId)
      .map((commentary) => [id, commentary]),
  );
}

/**
 * Adds the download endpoints to `server`, from `createFakeServer`, and returns the `transport` and `fileStore` for
 * the real manager. Files are built from `server.library` as it is at each request, and obey `server.mode`.
 */
export function createFakeDownloads(server) {
  const filesBySha256 = new Map();
  const stalledReaders = [];
  const downloads = {
    fileStore: createMemoryFileStore(),
    transport: { requestRange },
    /** While true, the server answers that it is building the files. */
    isPreparing: false,
    /** One of `working`, `disconnecting` (before the first byte), `ignoringRange` and `corrupting`. */
    fileMode: 'working',
    /** The size of all files of the last manifest. */
    totalBytes: 0,
    sentByteCount: 0,
    /** `{ sha256, offset }` of each range request. */
    rangeRequests: [],
    /** Stalls the transfer once `sentByteCount` reaches `byteCount`. */
    stallAtByte: (byteCount) => setLimit(() => byteCount),
    /** Stalls the transfer once `sentByteCount` reaches `fraction` of `totalBytes`, rounded up. */
    stallAtFraction: (fraction) => setLimit(() => Math.ceil(downloads.totalBytes * fraction)),
    /** Ends the stall; an open connection continues. */
    releaseTransfer: () => setLimit(() => Infinity),
    /** Fails each stalled connection. The stall applies to the next one too. */
    dropConnections: () =>
      stalledReaders.splice(0).forEach(({ reject }) => reject(new Error('connection reset'))),
  };
  let getByteLimit = () => Infinity;

  function setLimit(getLimit) {
    getByteLimit = getLimit;
    stalledReaders.splice(0).forEach(({ resolve }) => resolve());
  }

  function buildManifest(bookId, requestedIds) {
    const { commentatorIds } = server.library.contents[bookId];
    const files = [null, ...commentatorIds.filter((id) => requestedIds.includes(id)).sort()].map(
      (commentatorId) => {
        const bytes = encodeFile(listFileEntries(server.library, bookId, commentatorId));
        const sha256 = computeSha256(bytes);
        filesBySha256.set(sha256, bytes);
        return { commentatorId, sha256, byteCount: bytes.length };
      },
    );
    downloads.totalBytes = files.reduce((sum, file) => sum + file.byteCount, 0);
    return { files, commentatorIds };
  }

  function createChunkReader(body, signal) {
    let offset = 0;
    return async function readChunk() {
      if (offset === body.length) return undefined;
      while (downloads.sentByteCount >= getByteLimit()) {
        await new Promise((resolve, reject) => stalledReaders.push({ resolve, reject }));
      }
      if (signal.aborted) throw new Error('request was aborted');
      const byteCount = Math.min(CHUNK_BYTE_COUNT, getByteLimit() - downloads.sentByteCount);
      const chunk = body.subarray(offset, offset + byteCount);
      offset += chunk.length;
      downloads.sentByteCount += chunk.length;
      return downloads.fileMode === 'corrupting' ? chunk.map((byte) => byte ^ 1) : chunk;
    };
  }

  async function requestRange(url, headers, signal) {
    const sha256 = url.split('/').at(-1);
    const [firstOffset, lastOffset] = headers.Range.match(/\d+/g).map(Number);
    downloads.rangeRequests.push({ sha256, offset: firstOffset });
    if (server.mode === 'unresponsive') return new Promise(() => {});
    if (server.mode === 'offline' || downloads.fileMode === 'disconnecting')
      throw new Error('connection failed');
    const bytes = filesBySha256.get(sha256);
    if (downloads.fileMode === 'ignoringRange' || headers['If-Range'] !== `"${sha256}"`) {
      return { status: 200, contentRange: null, readChunk: createChunkReader(bytes, signal) };
    }
    return {
      status: 206,
      contentRange: `bytes ${firstOffset}-${lastOffset}/${bytes.length}`,
      readChunk: createChunkReader(bytes.subarray(firstOffset, lastOffset + 1), signal),
    };
  }

  const answerOtherRequest = server.api.defaults.adapter;
  server.api.defaults.adapter = async (config) => {
    const bookId = /^\/books\/([^/]+)\/download$/.exec(config.url)?.[1];
    if (server.mode !== 'online' || !server.library.contents[bookId]) return answerOtherRequest(config);
    server.requestPaths.push(config.url);
    const body = downloads.isPreparing
      ? { status: 'preparing' }
      : { status: 'ready', manifest: buildManifest(bookId, config.params.commentators?.split(',') ?? []) };
    return { status: downloads.isPreparing ? 202 : 200, headers: {}, config, data: JSON.stringify(body) };
  };
  return downloads;
}
