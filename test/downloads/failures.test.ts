import {
  advanceTime,
  ALL_RETRIES_MS,
  createDevice,
  createDeviceAtFortyPercent,
  createDeviceWithGenesis,
} from './device';

it('fails after one attempt and three retries', async () => {
  const device = await createDevice();
  device.remote.fileMode = 'disconnecting';

  await device.queueBooks();
  await advanceTime(10 * ALL_RETRIES_MS);

  expect(device.remote.rangeRequests).toHaveLength(4);
});

it.each([
  ['disconnecting', 'network'],
  ['corrupting', 'corruptFile'],
  ['ignoringRange', 'rangeUnsupported'],
])('reports a server that is %s as %s, with no readable book', async (fileMode, expectedFailure) => {
  const device = await createDevice();
  device.remote.fileMode = fileMode;

  await device.queueBooks();
  await advanceTime(ALL_RETRIES_MS);

  expect(device.getDownload()).toMatchObject({
    state: 'failed',
    failure: expectedFailure,
    revision: null,
  });
  expect(await device.readFirstParagraph()).toBeUndefined();
});

it.each([
  ['no_text', 'noText'],
  ['not_found', 'noText'],
  ['provider_unavailable', 'server'],
  ['internal', 'server'],
])('reports the error code %s as %s', async (errorCode, expectedFailure) => {
  const device = await createDevice();
  device.server.mode = errorCode;

  await device.queueBooks();
  await advanceTime(ALL_RETRIES_MS);

  expect(device.getDownload()).toMatchObject({ state: 'failed', failure: expectedFailure });
});

it('rejects a manifest whose checksum is not a SHA-256', async () => {
  const device = await createDevice();
  const manifest = {
    commentatorIds: [],
    files: [{ commentatorId: null, sha256: '../nekudot.db', byteCount: 1 }],
  };
  const data = JSON.stringify({ status: 'ready', manifest });
  device.server.api.defaults.adapter = async (config) => ({ status: 200, headers: {}, config, data });

  await device.queueBooks();
  await advanceTime(ALL_RETRIES_MS);

  expect(device.getDownload().failure).toBe('server');
});

it('stays failed across a restart', async () => {
  const device = await createDevice();
  device.remote.fileMode = 'ignoringRange';
  await device.queueBooks();

  await device.relaunch();

  expect(device.getDownload()).toMatchObject({ state: 'failed', failure: 'rangeUnsupported' });
});

it('completes a failed download on Retry', async () => {
  const device = await createDevice();
  device.remote.fileMode = 'corrupting';
  await device.queueBooks();
  await advanceTime(ALL_RETRIES_MS);
  device.remote.fileMode = 'working';

  await device.resumeDownload();

  expect(device.getDownload()).toMatchObject({ state: 'complete', failure: null });
});

it('appends nothing from a server that ignores Range', async () => {
  const device = await createDeviceAtFortyPercent();
  const storedByteCount = device.fileStore.countStoredBytes();
  await device.manager.pauseDownload('genesis');
  device.remote.releaseTransfer();
  device.remote.fileMode = 'ignoringRange';

  await device.resumeDownload();

  expect(device.fileStore.countStoredBytes()).toBe(storedByteCount);
});

it('fetches a partial file again if it was damaged during a pause', async () => {
  const device = await createDeviceAtFortyPercent();
  await device.manager.pauseDownload('genesis');
  const [bytes] = device.fileStore.files.values();
  bytes.fill(0);
  device.remote.releaseTransfer();

  await device.resumeDownload();
  await advanceTime(ALL_RETRIES_MS);

  expect(device.getDownload().state).toBe('complete');
});

it('leaves the book unreadable if the disk fills up during its last file', async () => {
  const device = await createDeviceAtFortyPercent();
  device.fileStore.capacityBytes = device.remote.totalBytes - 1;

  device.remote.releaseTransfer();
  await advanceTime();

  expect(device.getDownload()).toMatchObject({ state: 'failed', failure: 'diskFull', revision: null });
  expect(await device.readFirstParagraph()).toBeUndefined();
});

it('reports a full disk that also refuses database writes', async () => {
  const device = await createDeviceAtFortyPercent();
  device.storage.mode = 'full';

  device.remote.releaseTransfer();
  await advanceTime();

  expect(device.getDownload()).toMatchObject({ state: 'failed', failure: 'diskFull', revision: null });
});

it('continues from the stored bytes once the disk has space', async () => {
  const device = await createDevice();
  device.fileStore.capacityBytes = 128;
  await device.queueBooks();
  device.fileStore.capacityBytes = Infinity;

  await device.resumeDownload();

  expect(device.remote.rangeRequests[1].offset).toBe(128);
});

it('reports an installed file that turns out to be corrupt', async () => {
  const device = await createDeviceWithGenesis();
  const [textBytes] = device.fileStore.files.values();
  textBytes.fill(0);

  const paragraph = await device.readFirstParagraph();

  expect(paragraph).toBeUndefined();
  expect(device.getDownload()).toMatchObject({ state: 'failed', failure: 'corruptFile', revision: null });
});

it('fetches only the corrupt file of an installed book on Retry', async () => {
  const device = await createDeviceWithGenesis();
  const [[textName, textBytes]] = device.fileStore.files;
  textBytes.fill(0);
  await device.readFirstParagraph();

  await device.resumeDownload();

  expect(device.remote.rangeRequests.slice(2)).toEqual([{ sha256: textName, offset: 0 }]);
});

it('downloads a book again whose files are missing at launch', async () => {
  const device = await createDeviceWithGenesis();
  device.fileStore.files.clear();

  await device.relaunch();

  expect(await device.readFirstParagraph()).toBe('first edition');
});
