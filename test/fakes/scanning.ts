import { randomUUID } from 'node:crypto';

import { createElement, useEffect, useEffectEvent, useImperativeHandle } from 'react';
import { View } from 'react-native';

import { createMemoryFileStore } from './downloads';

const STORED_URI_PREFIX = 'file:///documents/scans/';

/** A readable `RecognizedPage`. A string in `blocks` is a paragraph; an object overrides fields of a block. */
export function buildRecognizedPage(blocks, overrides = {}) {
  return {
    blocks: blocks.map((block) => ({
      doubtfulWords: [],
      heading: null,
      ...(typeof block === 'string' ? { text: block } : block),
    })),
    endsMidParagraph: false,
    quarterTurns: 0,
    quality: { legibility: blocks.length > 0 ? 'readable' : 'noText', cutOffEdges: [] },
    ...overrides,
  };
}

function unwrapResult(result) {
  if (result instanceof Error) throw result;
  return result;
}

/**
 * The camera, file picker, scan file store, recogniser and runtime. A result is a `RecognizedPage` or an `Error`.
 * Results are keyed by file content, so they follow a file into the store and outlive a launch of the app.
 */
export function createFakeScanning() {
  const fileStore = createMemoryFileStore();
  const temporaryFiles = new Map();
  const resultsByContent = new Map();
  const queuedPhotos = [];
  const queuedFiles = [];
  const suspendedCalls = new Set();
  let remainingCallCount = Infinity;

  const scanning = {
    fileStore,
    /** Bytes by URI of the files that the camera or the picker created and the store has not imported. */
    temporaryFiles,
    cameraPermission: 'granted',
    /** If set, the viewfinder reports this error instead of becoming ready. */
    cameraError: null,
    isTorchOn: false,
    settingsOpenCount: 0,
    /** The `PageSource` of each `recognizePage` call. */
    recognizedSources: [],
    /** Queues one photo for each result. `takePhoto` rejects once the queue is empty. */
    queuePhotos: (...results) => queuedPhotos.push(...results.map((result) => registerResults([result]))),
    /** Queues a real image file, for a test that brings its own recogniser. */
    queuePhotoFile: (bytes) => queuedPhotos.push(bytes),
    /** Queues a PDF for the picker. `results` has one result per page, or is an `Error` for the whole file. */
    queuePdf: (results, { name = 'Sefer.pdf', byteCount } = {}) =>
      scanning.queueFile(name, registerResults(results), byteCount),
    /** Queues any file for the picker. The picker cancels once the queue is empty. */
    queueFile: (name, bytes, byteCount = bytes.length) => queuedFiles.push({ name, bytes, byteCount }),
    /** Lets `callCount` more `recognizePage` calls settle, and keeps later ones pending. */
    suspendRecognition: (callCount = 0) => void (remainingCallCount = callCount),
    resumeRecognition() {
      remainingCallCount = Infinity;
      suspendedCalls.forEach((resume) => resume());
      suspendedCalls.clear();
    },
    /** Leaves the pending calls pending for ever, as a killed process does. */
    discardSuspendedCalls: () => suspendedCalls.clear(),
  };

  function registerResults(results) {
    const content = `scan source ${resultsByContent.size}`;
    resultsByContent.set(content, results);
    return Buffer.from(content);
  }

  function createTemporaryFile(bytes) {
    const uri = `file:///cache/${randomUUID()}`;
    temporaryFiles.set(uri, Buffer.from(bytes));
    return uri;
  }

  function readFile(uri) {
    const bytes = temporaryFiles.get(uri) ?? fileStore.files.get(uri.replace(STORED_URI_PREFIX, ''));
    if (!bytes) throw new Error(`no file exists at ${uri}`);
    return bytes;
  }

  const getResults = (uri) => unwrapResult(resultsByContent.get(readFile(uri).toString()));

  function Viewfinder({ ref, isTorchOn, onReady, onError, style }) {
    const reportStart = useEffectEvent(() =>
      scanning.cameraError ? onError(scanning.cameraError) : onReady(),
    );
    useEffect(() => void reportStart(), []);
    useEffect(() => {
      scanning.isTorchOn = isTorchOn;
      return () => void (scanning.isTorchOn = false);
    }, [isTorchOn]);
    useImperativeHandle(ref, () => ({
      async takePhoto() {
        if (queuedPhotos.length === 0) throw new Error('no photo is queued');
        return createTemporaryFile(queuedPhotos.shift());
      },
    }));
    return createElement(View, { style, testID: 'viewfinder' });
  }

  async function recognizePage(source, signal) {
    scanning.recognizedSources.push(source);
    if (signal?.aborted) throw new Error('recognition was aborted');
    if (remainingCallCount-- <= 0) {
      await new Promise((resolve, reject) => {
        suspendedCalls.add(resolve);
        signal?.addEventListener('abort', () => reject(new Error('recognition was aborted')));
      });
    }
    return unwrapResult(getResults(source.uri)[source.pageIndex ?? 0]);
  }

  scanning.services = {
    camera: {
      requestPermission: async () => scanning.cameraPermission,
      openSystemSettings: async () => void scanning.settingsOpenCount++,
      Viewfinder,
    },
    filePicker: {
      async pickFile() {
        const file = queuedFiles.shift();
        return file && { uri: createTemporaryFile(file.bytes), name: file.name, byteCount: file.byteCount };
      },
    },
    scanFileStore: Object.assign(fileStore, {
      async importFile(sourceUri, fileName) {
        const bytes = readFile(sourceUri);
        await fileStore.deleteFile(fileName);
        await fileStore.appendBytes(fileName, bytes);
        temporaryFiles.delete(sourceUri);
      },
      getFileUri: async (fileName) => STORED_URI_PREFIX + fileName,
    }),
    recognizer: { recognizePage },
    recognitionRuntime: {
      decodeImage: async () => ({ width: 1, height: 1, pixels: Uint8Array.of(255) }),
      renderPdfPage: async (uri) => ({
        width: 1,
        height: 1,
        pixels: Uint8Array.of(255),
        pageCount: getResults(uri).length,
      }),
    },
    createUuid: randomUUID,
  };
  return scanning;
}
