import assert from 'node:assert/strict';
import { before, describe, it } from 'node:test';

import type { ConsoleClient } from '@/dev/publisher/ConsoleClient';
import { SAMPLE_BOOK, SAMPLE_CATEGORY } from '@/dev/publisher/samples';

import { registerDeployment } from './support/Deployment';
import { createSectionProbe } from './support/Load';
import { waitUntil } from './support/polling';
import {
  buildScan,
  countMails,
  fetchAnswer,
  hashDownload,
  hashReferenceDownload,
  postScan,
  waitUntilMailed,
} from './support/requests';

describe('two processes that start together on one empty database', () => {
  const deployment = registerDeployment();
  let urls: [string, string];
  let client: ConsoleClient;

  before(async () => {
    const [first, second] = await Promise.all([deployment.startServer(), deployment.startServer()]);
    urls = [first.url, second.url];
    client = await deployment.signIn(first);
  });

  it('store and mail once a scan that both receive', async () => {
    const scans = Array.from({ length: 5 }, buildScan);

    const answers = await Promise.all(scans.flatMap((scan) => urls.map((url) => postScan(url, scan))));
    await waitUntilMailed(scans);

    assert.deepEqual([...new Set(answers.map(({ status }) => status))], [200]);
    assert.equal(deployment.countFiles('content/*'), 5);
    assert.deepEqual(await countMails(scans), [1, 1, 1, 1, 1]);
  });

  it('import the same books at the same time', async () => {
    const probes = await Promise.all(
      ['ruth', 'joel', 'nahum'].flatMap((bookId) => urls.map((url) => createSectionProbe(url, bookId))),
    );

    const outcomes = await Promise.all(probes.map((probe) => probe()));

    assert.deepEqual([...new Set(outcomes)], ['right']);
  });

  it('serve the same download', async () => {
    const expected = await hashReferenceDownload('obadiah');

    const hashes = await Promise.all(urls.map((url) => hashDownload(url, 'obadiah')));

    assert.deepEqual(hashes, [expected, expected]);
  });

  it('share a session and a decision', async () => {
    const scan = buildScan();
    await postScan(urls[0], scan);

    const form = new URLSearchParams({ version: '1', decision: 'approve' });
    await client.copySession(urls[1]).postForm(`/publisher/scans/${scan.bookId}/decision`, form);

    assert.equal((await fetchAnswer(`${urls[0]}/books/${scan.bookId}/approval`)).body.state, 'approved');
  });

  it('stop serving a cached book that the other withdraws', async () => {
    const bookId = await client.publishBook(await client.createCategory(SAMPLE_CATEGORY), SAMPLE_BOOK);
    const sectionUrl = `${urls[1]}/sections/${bookId}.1`;
    assert.equal((await fetchAnswer(sectionUrl)).status, 200);

    const form = new URLSearchParams({ version: '2', change: 'withdraw' });
    await client.postForm(`/publisher/books/${bookId}/status`, form);

    await waitUntil('the book is gone', async () => (await fetchAnswer(sectionUrl)).status === 404);
  });
});
