// The app's download manager in Node, against the real server. These tests open no browser.
import { test as baseTest, expect } from '@playwright/test';

import { buildLoopbackUrl } from '@/dev/stack/network';
import { BROWSER_TEST_PORTS, DEVELOPMENT_PORTS } from '@/dev/stack/ports';
import { createApiClient } from '@/services/api/client';
import { fetchSection } from '@/services/api/sections';

import { startProxy } from './downloadsProxy';
import { createNodeDevice, waitForCompletion } from '../downloads/nodeDevice';

const { server: SERVER_PORT } = process.env.PREVIEW_URL ? DEVELOPMENT_PORTS : BROWSER_TEST_PORTS;
const API_URL = process.env.API_URL ?? buildLoopbackUrl(SERVER_PORT);

const test = baseTest.extend({
  apiUrl: API_URL,
  async proxy({ apiUrl }, provideFixture) {
    const proxy = await startProxy(apiUrl);
    await provideFixture(proxy);
    await proxy.stop();
  },
  async device({ proxy }, provideFixture) {
    const device = await createNodeDevice(proxy.url);
    await provideFixture(device);
    device.dispose();
  },
});

/** Leaves the download of Genesis with 40% of its bytes stored, on a connection that sends no more. */
async function downloadFortyPercent(device, proxy) {
  const manager = await device.launchManager();
  await manager.queueBooks(['genesis']);
  const { totalBytes } = await waitForCompletion(manager, 'genesis');
  await manager.removeDownloads(['genesis']);

  const storedBytes = Math.ceil(totalBytes * 0.4);
  Object.assign(proxy, { ranges: [], fileByteCount: 0, fileByteLimit: storedBytes });
  await manager.queueBooks(['genesis']);
  await expect.poll(() => manager.downloads.getValue().genesis.downloadedBytes).toBe(storedBytes);
  return { manager, storedBytes, totalBytes };
}

test('acceptance check 9: a download at 40% resumes from 40% after the network drops, and completes', async ({
  device,
  proxy,
}) => {
  const { manager, storedBytes, totalBytes } = await downloadFortyPercent(device, proxy);

  proxy.dropNetwork();
  proxy.restoreNetwork();
  await waitForCompletion(manager, 'genesis');

  expect(proxy.ranges).toEqual([`bytes=0-${totalBytes - 1}`, `bytes=${storedBytes}-${totalBytes - 1}`]);
});

test('a download that lost its signal at 40% resumes from there after a restart, with the right checksum', async ({
  device,
  proxy,
}) => {
  const { totalBytes } = await downloadFortyPercent(device, proxy);
  proxy.dropNetwork();
  device.setConnected(false);

  proxy.restoreNetwork();
  await waitForCompletion(await device.launchManager(), 'genesis');

  const [fileName] = await device.fileStore.listFileNames();
  expect(await device.fileStore.computeSha256(fileName)).toBe(fileName);
  expect(proxy.fileByteCount).toBe(totalBytes);
});

test('a downloaded section equals the served one in every layer, with no network', async ({
  apiUrl,
  device,
  proxy,
}) => {
  const commentatorIds = ['rashi', 'tosafot'];
  const manager = await device.launchManager();
  manager.setCommentatorIds(commentatorIds);
  await manager.queueBooks(['berakhot']);
  await waitForCompletion(manager, 'berakhot');
  proxy.dropNetwork();

  const { section } = await manager.readSection('berakhot.2a', commentatorIds);

  expect(section).toEqual(await fetchSection(createApiClient(apiUrl), 'berakhot.2a', commentatorIds));
});

test('a book with no text fails with that reason', async ({ device }) => {
  const manager = await device.launchManager();

  await manager.queueBooks(['shabbat']);

  await expect.poll(() => manager.downloads.getValue().shabbat.failure).toBe('noText');
});
