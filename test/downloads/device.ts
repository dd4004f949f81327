import { AppState } from 'react-native';

import { openDownloadManager } from '@/services/downloads/manager';
import { openDatabase } from '@/services/storage/database';

import { createFakeDownloads } from '../fakes/downloads';
import { createLibrary } from '../fakes/library';
import { createFakeServer } from '../fakes/server';
import { createFakeStorage } from '../fakes/storage';

/** Longer than all retry delays together. */
export const ALL_RETRIES_MS = 25_000;

/** Runs everything that is due within `durationMs` of fake time. */
export function advanceTime(durationMs = 0) {
  return jest.advanceTimersByTimeAsync(durationMs);
}

/** Returns `target` with methods that never settle once `process` is killed, as if their caller had died. */
function bindToProcess(target, process) {
  const methods = Object.entries(target).filter(([, value]) => typeof value === 'function');
  return Object.fromEntries(
    methods.map(([name, method]) => [
      name,
      (...args) => (process.isKilled ? new Promise(() => {}) : method(...args)),
    ]),
  );
}

/** A launched device on fake timers, whose user has Rashi in a cycle. */
export async function createDevice(library = createLibrary()) {
  jest.useFakeTimers();
  const server = createFakeServer(library);
  const storage = createFakeStorage();
  const remote = createFakeDownloads(server);
  let process = { isKilled: false };
  let networkListener;

  const device = {
    server,
    storage,
    remote,
    fileStore: remote.fileStore,
    manager: undefined,
    getDownload: (bookId = 'genesis') => device.manager.downloads.getValue()[bookId],

    /** Kills the running manager without warning, and starts another on the same storage. */
    async relaunch() {
      process.isKilled = true;
      process = { isKilled: false };
      jest.clearAllTimers();
      const subscribe = (listener) => {
        networkListener = listener;
        listener(server.mode !== 'offline');
        return () => {};
      };
      device.manager = await openDownloadManager({
        api: server.api,
        database: await openDatabase(bindToProcess(storage.connection, process)),
        transport: bindToProcess(remote.transport, process),
        fileStore: bindToProcess(remote.fileStore, process),
        network: { subscribe },
      });
      device.manager.setCommentatorIds(['rashi']);
      await advanceTime();
    },

    async queueBooks(bookIds = ['genesis']) {
      await device.manager.queueBooks(bookIds);
      await advanceTime();
    },

    async resumeDownload() {
      await device.manager.resumeDownload('genesis');
      await advanceTime();
    },

    async setConnected(isConnected) {
      server.mode = isConnected ? 'online' : 'offline';
      networkListener(isConnected);
      await advanceTime();
    },

    async enterForeground() {
      const [, listener] = jest.mocked(AppState.addEventListener).mock.lastCall;
      listener('active');
      await advanceTime();
    },

    async readFirstParagraph() {
      const downloaded = await device.manager.readSection('genesis.1', []);
      return downloaded?.section.paragraphs[0].textHe;
    },

    /** Changes the first paragraph of Genesis on the server. */
    publishEdition(textHe) {
      library.sections['genesis.1'].paragraphs[0].textHe = textHe;
    },
  };
  await device.relaunch();
  return device;
}

export async function createDeviceWithGenesis() {
  const device = await createDevice();
  device.publishEdition('first edition');
  await device.queueBooks();
  return device;
}

/** The download of Genesis has 40% of its bytes, on a connection that is open but sends no more. */
export async function createDeviceAtFortyPercent() {
  const device = await createDevice();
  device.remote.stallAtFraction(0.4);
  await device.queueBooks();
  return device;
}
