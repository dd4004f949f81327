import { createHash } from 'node:crypto';

import { AxiosError } from 'axios';

import { ACCENTS } from '@/domain/speech/accent';

import { createMemoryFileStore } from './downloads';

const PACK_BYTE_COUNT = 400_000;
const CHUNK_BYTE_COUNT = 100_000;
const PATACH = '\u05B7';

/** Puts a patach under the first letter of each word that has no mark there. */
export function addVowels(text) {
  return text.replace(/(^|\s)([א-ת])(?=[א-ת])/g, `$1$2${PATACH}`);
}

function vowelizeItems(items) {
  return items.map((item) => ({ ...item, textHe: item.textHe && addVowels(item.textHe) }));
}

function vowelizeSection(section, commentatorIds) {
  return {
    ...section,
    paragraphs: vowelizeItems(section.paragraphs),
    quotedVerses: vowelizeItems(section.quotedVerses),
    commentaries: section.commentaries
      .filter(({ commentatorId }) => commentatorIds.includes(commentatorId))
      .map((commentary) => ({ ...commentary, comments: vowelizeItems(commentary.comments) })),
  };
}

/** Adds `/voices` and `/vowelise` to `server`, and the voice packs to `transport`. A pack is its accent's name, repeated. */
export function createFakeSpeechServer(server, transport) {
  const stalledReaders = [];
  const speech = {
    voiceFileStore: createMemoryFileStore(),
    /** The body of each request to `/vowelise`. */
    vowelizeRequests: [],
    /** The sections for which `/vowelise` answers 503. */
    refusedSectionIds: [],
    /** The first offset of each request for a pack. */
    rangeOffsets: [],
    isCorrupting: false,
    /** A transfer stalls when it reaches this offset. */
    stallOffset: Infinity,
    releaseTransfer() {
      speech.stallOffset = Infinity;
      stalledReaders.splice(0).forEach(({ resolve }) => resolve());
    },
    dropConnections: () =>
      stalledReaders.splice(0).forEach(({ reject }) => reject(new Error('connection reset'))),
  };
  const buildPack = (accent) => Buffer.alloc(PACK_BYTE_COUNT, accent);

  function listVoices() {
    return ACCENTS.map((accent) => ({
      accent,
      sha256: createHash('sha256').update(buildPack(accent)).digest('hex'),
      byteCount: PACK_BYTE_COUNT,
      license: 'GPL-2.0-or-later',
    }));
  }

  const answerOtherRequest = server.api.defaults.adapter;
  server.api.defaults.adapter = async (config) => {
    if (server.mode !== 'online' || !['/voices', '/vowelise'].includes(config.url))
      return answerOtherRequest(config);
    const createResponse = (status, body) => ({ status, headers: {}, config, data: JSON.stringify(body) });
    if (config.url === '/voices') return createResponse(200, { voices: listVoices() });
    const request = JSON.parse(config.data);
    speech.vowelizeRequests.push(request);
    if (speech.refusedSectionIds.includes(request.sectionId)) {
      const response = createResponse(503, { code: 'model_not_ready', message: 'no model is trained' });
      throw new AxiosError('refused', AxiosError.ERR_BAD_RESPONSE, config, null, response);
    }
    return createResponse(
      200,
      vowelizeSection(server.library.sections[request.sectionId], request.commentatorIds),
    );
  };

  const requestOtherRange = transport.requestRange;
  transport.requestRange = async (url, headers, signal) => {
    const accent = /\/voices\/(\w+)$/.exec(url)?.[1];
    if (!accent) return requestOtherRange(url, headers, signal);
    const pack = buildPack(speech.isCorrupting ? 'corrupt' : accent);
    let offset = Number(/\d+/.exec(headers.Range)[0]);
    speech.rangeOffsets.push(offset);
    return {
      status: 206,
      contentRange: `bytes ${offset}-${PACK_BYTE_COUNT - 1}/${PACK_BYTE_COUNT}`,
      async readChunk() {
        if (offset >= speech.stallOffset)
          await new Promise((resolve, reject) => stalledReaders.push({ resolve, reject }));
        if (offset === PACK_BYTE_COUNT) return undefined;
        offset += CHUNK_BYTE_COUNT;
        return pack.subarray(offset - CHUNK_BYTE_COUNT, offset);
      },
    };
  };
  return speech;
}
