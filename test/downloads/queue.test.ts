import { advanceTime, createDevice, createDeviceAtFortyPercent, createDeviceWithGenesis } from './device';

it('completes a queued book', async () => {
  const device = await createDevice();

  await device.queueBooks();

  const { totalBytes } = device.remote;
  expect(device.getDownload()).toEqual({
    bookId: 'genesis',
    state: 'complete',
    downloadedBytes: totalBytes,
    totalBytes,
    failure: null,
    revision: expect.any(String),
  });
});

it('is preparing while the server builds the files', async () => {
  const device = await createDevice();
  device.remote.isPreparing = true;
  await device.queueBooks();

  await advanceTime(120_000);

  expect(device.getDownload().state).toBe('preparing');
});

it('downloads the files once the server has built them', async () => {
  const device = await createDevice();
  device.remote.isPreparing = true;
  await device.queueBooks();

  device.remote.isPreparing = false;
  await advanceTime(500);

  expect(device.getDownload().state).toBe('complete');
});

it('downloads one book at a time, in the order of the request', async () => {
  const device = await createDevice();
  device.remote.stallAtByte(10);

  await device.queueBooks(['psalms', 'genesis']);

  expect([device.getDownload('psalms').state, device.getDownload('genesis').state]).toEqual([
    'downloading',
    'queued',
  ]);
});

it('continues with the next book after one fails', async () => {
  const device = await createDevice();

  await device.queueBooks(['shabbat', 'genesis']);

  expect(device.getDownload('genesis').state).toBe('complete');
});

it('asks the server to build only the head of the queue', async () => {
  const device = await createDevice();
  const bookIds = ['a', 'b', 'c', 'd', 'e'];
  for (const bookId of bookIds) device.server.library.contents[bookId] = {};
  device.remote.isPreparing = true;

  await device.queueBooks(bookIds);

  expect(device.server.requestPaths).toEqual(['/books/a/download', '/books/b/download', '/books/c/download']);
});

it('keeps a queue of 6,000 books across a restart', async () => {
  const device = await createDevice();
  await device.setConnected(false);
  await device.queueBooks(Array.from({ length: 6000 }, (_, index) => `book-${index}`));

  await device.relaunch();

  expect(Object.keys(device.manager.downloads.getValue())).toHaveLength(6000);
});

it('leaves an installed book alone when it is queued again', async () => {
  const device = await createDeviceWithGenesis();
  const snapshot = device.manager.downloads.getValue();

  await device.queueBooks();

  expect(device.manager.downloads.getValue()).toBe(snapshot);
});

it('keeps the identity of an entry that has not changed', async () => {
  const device = await createDeviceWithGenesis();
  const entry = device.getDownload('genesis');

  await device.queueBooks(['psalms']);

  expect(device.getDownload('genesis')).toBe(entry);
});

it('publishes the progress of 100 chunks in one second three times', async () => {
  const device = await createDevice();
  device.remote.stallAtByte(0);
  await device.queueBooks();
  const listener = jest.fn();
  device.manager.downloads.subscribe(listener);

  for (let byteCount = 1; byteCount <= 100; byteCount += 1) {
    device.remote.stallAtByte(byteCount);
    await advanceTime(10);
  }

  expect(listener).toHaveBeenCalledTimes(3);
});

it('publishes the last progress before a stall', async () => {
  const device = await createDevice();
  device.remote.stallAtByte(100);
  await device.queueBooks();

  await advanceTime(300);

  expect(device.getDownload().downloadedBytes).toBe(100);
});

it('fetches nothing while paused', async () => {
  const device = await createDevice();
  device.remote.stallAtByte(100);
  await device.queueBooks();

  await device.manager.pauseDownload('genesis');
  device.remote.releaseTransfer();
  await advanceTime(60_000);

  expect(device.remote.sentByteCount).toBe(100);
});

it('shows the same paused progress after a restart', async () => {
  const device = await createDevice();
  device.remote.stallAtByte(100);
  await device.queueBooks();
  await device.manager.pauseDownload('genesis');

  await device.relaunch();

  expect(device.getDownload()).toMatchObject({ state: 'paused', downloadedBytes: 100, revision: null });
});

it('deletes the partial files of a stopped download', async () => {
  const device = await createDeviceAtFortyPercent();

  await device.manager.removeDownloads(['genesis']);

  expect([device.getDownload(), device.fileStore.files.size]).toEqual([undefined, 0]);
});

it('stops a download whose request hangs', async () => {
  const device = await createDevice();
  device.server.mode = 'unresponsive';
  await device.queueBooks();

  await device.manager.removeDownloads(['genesis']);

  expect(device.getDownload()).toBeUndefined();
});

it('forgets a removed book across a restart', async () => {
  const device = await createDeviceWithGenesis();

  await device.manager.removeDownloads(['genesis']);
  await device.relaunch();

  expect([device.getDownload(), device.fileStore.files.size]).toEqual([undefined, 0]);
});

it('keeps a file that another book shares with a removed one', async () => {
  const device = await createDevice();
  device.server.library.contents.psalms.commentatorIds = ['rashi'];
  device.server.library.contents['orach-chayim'].commentatorIds = ['rashi'];
  await device.queueBooks(['psalms', 'orach-chayim']);

  await device.manager.removeDownloads(['orach-chayim']);

  expect(await device.manager.readSection('psalms.1', ['rashi'])).toMatchObject({
    missingCommentatorIds: [],
  });
});

it('deletes a file that no book names at launch', async () => {
  const device = await createDevice();
  await device.fileStore.appendBytes('unreferenced', Buffer.from('bytes'));

  await device.relaunch();

  expect(device.fileStore.files.size).toBe(0);
});

it('fetches nothing after it is disposed', async () => {
  const device = await createDevice();
  device.remote.stallAtByte(100);
  await device.queueBooks();

  device.manager.dispose();
  device.remote.releaseTransfer();
  await advanceTime(60_000);

  expect(device.remote.sentByteCount).toBe(100);
});
