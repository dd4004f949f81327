import { createInstalledBooks } from '@/services/library/installedBooks';

import { advanceTime, ALL_RETRIES_MS, createDevice, createDeviceWithGenesis } from './device';

const DAY_MS = 24 * 60 * 60 * 1000;

async function runUpdateCheck(device) {
  await advanceTime(8 * DAY_MS);
  await device.enterForeground();
}

/** The first edition is installed, and the second has stalled after 100 bytes. */
async function createDeviceDuringUpdate() {
  const device = await createDeviceWithGenesis();
  device.publishEdition('second edition');
  device.remote.stallAtByte(device.remote.sentByteCount + 100);
  await runUpdateCheck(device);
  return device;
}

describe('an updated edition', () => {
  it('is not looked for within a week', async () => {
    const device = await createDeviceWithGenesis();

    await advanceTime(6 * DAY_MS);
    await device.enterForeground();

    expect(device.server.requestPaths).toHaveLength(1);
  });

  it('replaces the installed one', async () => {
    const device = await createDeviceWithGenesis();
    device.publishEdition('second edition');

    await runUpdateCheck(device);

    expect(await device.readFirstParagraph()).toBe('second edition');
  });

  it('has another revision although its size is the same', async () => {
    const device = await createDeviceWithGenesis();
    const books = createInstalledBooks(device.manager);
    const previous = { ...device.getDownload(), revision: books.revisions.getValue().genesis };
    device.publishEdition('frist edition');

    await runUpdateCheck(device);

    expect(device.getDownload().totalBytes).toBe(previous.totalBytes);
    expect(books.revisions.getValue().genesis).not.toBe(previous.revision);
  });

  it('leaves no file of the previous one', async () => {
    const device = await createDeviceWithGenesis();
    device.publishEdition('second edition');

    await runUpdateCheck(device);

    expect(device.fileStore.countStoredBytes()).toBe(device.remote.totalBytes);
  });

  it('leaves the previous one readable while it downloads', async () => {
    const device = await createDeviceDuringUpdate();

    expect(device.getDownload()).toMatchObject({ state: 'downloading', revision: expect.any(String) });
    expect(await device.readFirstParagraph()).toBe('first edition');
  });

  it('is not read until its commentary has arrived too', async () => {
    const device = await createDeviceWithGenesis();
    device.publishEdition('second edition');
    device.server.library.sections['genesis.1'].commentaries[0].comments.pop();
    device.remote.stallAtByte(device.remote.sentByteCount);
    await runUpdateCheck(device);

    device.remote.stallAtByte(device.remote.sentByteCount + device.remote.totalBytes - 1);
    await advanceTime();

    expect(await device.readFirstParagraph()).toBe('first edition');
  });

  it('leaves the previous one readable after a kill', async () => {
    const device = await createDeviceDuringUpdate();
    device.server.mode = 'offline';

    await device.relaunch();

    expect(await device.readFirstParagraph()).toBe('first edition');
  });

  it('leaves the previous one readable if its commit fails', async () => {
    const device = await createDeviceDuringUpdate();
    device.storage.mode = 'full';

    device.remote.releaseTransfer();
    await advanceTime();

    expect(await device.readFirstParagraph()).toBe('first edition');
  });

  it('is committed by one statement, on the downloads table alone', async () => {
    const device = await createDeviceDuringUpdate();
    device.storage.operations.length = 0;

    device.remote.releaseTransfer();
    await advanceTime();

    expect(device.storage.operations).toEqual([expect.stringMatching(/^insert into "downloads"/)]);
  });

  it('serves a read that was in progress when the previous files were deleted', async () => {
    const device = await createDeviceDuringUpdate();
    const { readBytes } = device.fileStore;
    const { promise: update, resolve: finishUpdate } = Promise.withResolvers();
    device.fileStore.readBytes = (...args) => update.then(() => readBytes(...args));
    await device.relaunch();
    const paragraph = device.readFirstParagraph();

    device.remote.releaseTransfer();
    await advanceTime();
    finishUpdate();

    expect(await paragraph).toBe('second edition');
  });
});

describe('an update check', () => {
  it('changes nothing on screen if the edition is current', async () => {
    const device = await createDeviceWithGenesis();
    const snapshot = device.manager.downloads.getValue();

    await runUpdateCheck(device);

    expect(device.manager.downloads.getValue()).toBe(snapshot);
  });

  it('leaves the book complete if it fails', async () => {
    const device = await createDeviceWithGenesis();
    device.server.mode = 'internal';

    await runUpdateCheck(device);
    await advanceTime(ALL_RETRIES_MS);

    expect(device.getDownload().state).toBe('complete');
  });
});

describe('a commentary added to a cycle', () => {
  it('is the only file that an installed book fetches', async () => {
    const device = await createDeviceWithGenesis();

    device.manager.setCommentatorIds(['rashi', 'ramban']);
    await advanceTime();

    expect(device.remote.rangeRequests).toHaveLength(3);
    expect(await device.manager.readSection('genesis.1', ['ramban'])).toMatchObject({
      missingCommentatorIds: [],
    });
  });

  it('is fetched if it was added during the download', async () => {
    const device = await createDevice();
    device.remote.stallAtByte(100);
    await device.queueBooks();

    device.manager.setCommentatorIds(['rashi', 'ramban']);
    device.remote.releaseTransfer();
    await advanceTime();

    expect(await device.manager.readSection('genesis.1', ['ramban'])).toMatchObject({
      missingCommentatorIds: [],
    });
  });

  it('leaves the book readable while the device is offline', async () => {
    const device = await createDeviceWithGenesis();
    await device.setConnected(false);

    device.manager.setCommentatorIds(['rashi', 'ramban']);
    await advanceTime();

    expect(device.getDownload()).toMatchObject({ state: 'waiting', revision: expect.any(String) });
  });

  it('causes no request if it does not comment on the book', async () => {
    const device = await createDeviceWithGenesis();

    device.manager.setCommentatorIds(['rashi', 'tosafot']);
    await advanceTime();

    expect(device.server.requestPaths).toHaveLength(1);
  });
});
