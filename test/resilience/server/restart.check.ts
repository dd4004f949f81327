import assert from 'node:assert/strict';
import { before, describe, it } from 'node:test';

import { buildScanForm } from '@/dev/publisher/scanUpload';

import { registerDeployment } from './support/Deployment';
import { PartialUpload } from './support/PartialUpload';
import { waitUntil } from './support/polling';
import {
  buildImage,
  buildScan,
  countMails,
  fetchAnswer,
  fetchReference,
  fetchUncached,
  hashDownload,
  hashReferenceDownload,
  postScan,
  waitUntilMailed,
} from './support/requests';

/** The longest lease, which is that of an import job. */
const LEASE_SECONDS = 300;

describe('a restart', { concurrency: true }, () => {
  describe('after SIGKILL during an upload, an import, a download build and a mail', () => {
    const deployment = registerDeployment();
    const storedScan = buildScan();
    const interruptedScan = buildScan();
    let url = '';

    before(async () => {
      const server = await deployment.startServer();
      await fetchAnswer(`${server.url}/books`);
      deployment.getProxy('provider').setMode('stall');
      deployment.getProxy('mail').setMode('stall');
      await fetchAnswer(`${server.url}/books/obadiah/download`);
      await postScan(server.url, storedScan);
      await PartialUpload.start(server.url, buildScanForm(interruptedScan, [buildImage()]));
      await waitUntil('the upload starts', () => deployment.countFiles('staging/.*/page-0') === 1);
      await waitUntil('the mail starts', () => deployment.getProxy('mail').connectionCount > 0);
      await waitUntil(
        'both workers call the provider',
        () => deployment.getProxy('provider').connectionCount > 1,
      );

      await server.stop('SIGKILL');
      deployment.getProxy('provider').setMode('forward');
      deployment.getProxy('mail').setMode('forward');
      await deployment.advanceJobClock(LEASE_SECONDS);
      ({ url } = await deployment.startServer({ SEFARIA_REQUESTS_PER_MINUTE: '2400' }));
    });

    it('has no part of the interrupted scan, and accepts it again', async () => {
      const approval = await fetchAnswer(`${url}/books/${interruptedScan.bookId}/approval`);
      const retry = await postScan(url, interruptedScan);

      assert.deepEqual([approval.status, retry.status], [404, 200]);
      assert.equal(deployment.countFiles('content/*'), 2);
    });

    it('sends the interrupted mail once', async () => {
      await waitUntilMailed([storedScan]);

      assert.deepEqual(await countMails([storedScan]), [1]);
    });

    it('finishes the download', async () => {
      assert.equal(await hashDownload(url, 'obadiah'), await hashReferenceDownload('obadiah'));
    });

    it('finishes the import of the aliases', async () => {
      await waitUntil('the aliases are complete', async () => {
        const answers = await Promise.all([fetchUncached(url, '/aliases'), fetchReference('/aliases')]);
        return answers.every(({ body }) => body.isComplete);
      });

      assert.deepEqual(await fetchUncached(url, '/aliases'), await fetchReference('/aliases'));
    });
  });

  describe('by SIGTERM', () => {
    const deployment = registerDeployment();

    it('lets an upload finish before the process exits', async () => {
      const server = await deployment.startServer();
      const form = buildScanForm(buildScan(), [buildImage()]);
      const { upload, remainder } = await PartialUpload.start(server.url, form);
      await waitUntil('the upload starts', () => deployment.countFiles('staging/.*/page-0') === 1);

      const exitCode = server.stop('SIGTERM');
      await waitUntil(
        'the port closes',
        async () => !(await fetchAnswer(`${server.url}/health`).catch(() => null)),
      );
      upload.finish(remainder);

      assert.deepEqual([(await upload.answer)?.status, await exitCode], [200, 0]);
    });
  });
});
