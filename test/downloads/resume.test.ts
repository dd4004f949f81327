import { assert, asyncProperty, constantFrom, integer, noBias } from 'fast-check';

import { advanceTime, ALL_RETRIES_MS, createDevice, createDeviceAtFortyPercent } from './device';

const SEED = 5784;

/** Each leaves the transfer interrupted where it stalled, and then lets it continue. */
const INTERRUPTIONS = {
  async cutConnection(device) {
    device.remote.dropConnections();
    device.remote.releaseTransfer();
    await advanceTime(ALL_RETRIES_MS);
  },
  async killDownloader(device) {
    device.server.mode = 'offline';
    await device.relaunch();
    device.remote.dropConnections();
    device.remote.releaseTransfer();
    await device.setConnected(true);
  },
};

async function listFileChecksums({ fileStore }) {
  return Promise.all([...fileStore.files.keys()].map(fileStore.computeSha256));
}

it('ends with the right checksums and fetches no stored byte again, after a cut or a kill at 200 random offsets', async () => {
  const reference = await createDevice();
  await reference.queueBooks();
  const { totalBytes } = reference.remote;
  const expectedChecksums = reference.remote.rangeRequests.map(({ sha256 }) => sha256);
  const offsets = noBias(integer({ min: 0, max: totalBytes - 1 }));

  await assert(
    asyncProperty(offsets, constantFrom(...Object.keys(INTERRUPTIONS)), async (offset, interruption) => {
      const device = await createDevice(reference.server.library);
      device.remote.stallAtByte(offset);
      await device.queueBooks();
      expect(device.fileStore.countStoredBytes()).toBe(offset);

      await INTERRUPTIONS[interruption](device);

      expect(device.getDownload().state).toBe('complete');
      expect(await listFileChecksums(device)).toEqual(expectedChecksums);
      expect(device.remote.sentByteCount).toBe(totalBytes);
    }),
    { seed: SEED, numRuns: 200 },
  );
});

it('resumes from 40% when the connection is lost and the app is restarted', async () => {
  const device = await createDeviceAtFortyPercent();
  const expectedOffset = Math.ceil(device.remote.totalBytes * 0.4);
  await device.setConnected(false);
  await device.relaunch();
  device.remote.releaseTransfer();

  await device.setConnected(true);

  expect(device.remote.rangeRequests[1].offset).toBe(expectedOffset);
  expect(await listFileChecksums(device)).toEqual([...device.fileStore.files.keys()]);
  expect(device.getDownload().state).toBe('complete');
});

it('keeps a partial commentary across a restart before the cycles are known', async () => {
  const device = await createDevice();
  device.manager.setCommentatorIds(['onkelos']);
  device.remote.stallAtFraction(0.99);
  await device.queueBooks();

  await INTERRUPTIONS.killDownloader(device);

  expect(device.remote.sentByteCount).toBe(device.remote.totalBytes);
});

it('resumes a paused download without fetching a stored byte again', async () => {
  const device = await createDeviceAtFortyPercent();
  await device.manager.pauseDownload('genesis');
  device.remote.releaseTransfer();

  await device.resumeDownload();

  expect(device.remote.sentByteCount).toBe(device.remote.totalBytes);
});

it('restarts cleanly when the file changed on the server during a pause', async () => {
  const device = await createDeviceAtFortyPercent();
  const [previousName] = device.fileStore.files.keys();
  await device.manager.pauseDownload('genesis');
  device.publishEdition('second edition');
  device.remote.releaseTransfer();

  await device.resumeDownload();

  expect(device.remote.rangeRequests[1].offset).toBe(0);
  expect(device.fileStore.files.has(previousName)).toBe(false);
  expect(await device.readFirstParagraph()).toBe('second edition');
});

it('waits offline for a day without failing', async () => {
  const device = await createDeviceAtFortyPercent();

  await device.setConnected(false);
  await advanceTime(24 * 60 * 60 * 1000);

  expect(device.getDownload().state).toBe('waiting');
});

it('uses no retry for losing the signal ten times', async () => {
  const device = await createDeviceAtFortyPercent();

  for (let lossCount = 0; lossCount < 10; lossCount += 1) {
    await device.setConnected(false);
    await device.setConnected(true);
  }

  expect(device.getDownload().state).toBe('downloading');
});

it('uses no retry for ten dropped connections that each made progress', async () => {
  const device = await createDevice();
  device.remote.stallAtByte(0);
  await device.queueBooks();

  for (let byteCount = 1; byteCount <= 10; byteCount += 1) {
    device.remote.stallAtByte(byteCount);
    await advanceTime();
    device.remote.dropConnections();
    await advanceTime(1000);
  }

  expect(device.getDownload()).toMatchObject({ state: 'downloading', downloadedBytes: 10 });
});

it('reconnects when no byte arrives for 30 seconds', async () => {
  const device = await createDeviceAtFortyPercent();

  await advanceTime(31_000);

  expect(device.remote.rangeRequests).toHaveLength(2);
});

it('continues at once when the app returns to the foreground', async () => {
  const device = await createDeviceAtFortyPercent();
  device.remote.dropConnections();
  device.remote.releaseTransfer();
  await advanceTime();

  await device.enterForeground();

  expect(device.getDownload().state).toBe('complete');
});
