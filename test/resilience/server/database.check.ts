import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import type { SampleScan } from '@/dev/publisher/samples';

import { registerDeployment } from './support/Deployment';
import { createSectionProbe, describeAnswer, Load, type Probe } from './support/Load';
import { waitUntil } from './support/polling';
import { buildScan, fetchAnswer, postScan, waitForDownload, waitUntilMailed } from './support/requests';

const PENDING = { ttsApproved: false, state: 'pending', revision: 1 };
const OUTAGE_COUNT = 4;
/** The import worker, the mail worker and two download workers start each claim of a job with this. */
const CLAIM_STATEMENT = 'SET TRANSACTION ISOLATION LEVEL';
const WORKER_COUNT = 4;

/** Like the app, the probe sends a scan again until the server confirms it. */
function createUploadProbe(apiUrl: string, confirmedScans: SampleScan[]): Probe {
  const unsentScans: SampleScan[] = [];
  return async () => {
    const scan = unsentScans.pop() ?? buildScan();
    const answer = await postScan(apiUrl, scan);
    (answer.status === 200 ? confirmedScans : unsentScans).push(scan);
    return describeAnswer(answer, PENDING);
  };
}

describe('MySQL', { concurrency: true }, () => {
  describe('stops repeatedly under load', { concurrency: false }, () => {
    const deployment = registerDeployment();

    it('gives right answers or 503, recovers, and keeps every confirmed scan', async (context) => {
      const { url } = await deployment.startServer();
      const confirmedScans: SampleScan[] = [];
      const sections = await Promise.all(['ruth', 'joel', 'nahum'].map((id) => createSectionProbe(url, id)));
      const load = new Load([...sections, createUploadProbe(url, confirmedScans)]);
      context.after(() => load.stop());

      for (let index = 0; index < OUTAGE_COUNT; index++) {
        await load.waitForOutcomes(5, 'right');
        deployment.getProxy('database').setMode('reset');
        await load.waitForOutcomes(3, '503 internal');
        deployment.getProxy('database').setMode('forward');
      }
      await load.waitUntilRecovered();

      assert.deepEqual(await load.stop(), ['503 internal', 'right']);
      for (const { bookId } of confirmedScans) {
        assert.deepEqual((await fetchAnswer(`${url}/books/${bookId}/approval`)).body, PENDING);
      }
      assert.equal(deployment.countFiles('staging/.*'), 0);
    });

    it('shows an error page in the console, and keeps the session', async () => {
      const client = await deployment.signIn(await deployment.startServer());

      deployment.getProxy('database').setMode('reset');
      const failure = await client.sendRequest('/publisher/scans');
      deployment.getProxy('database').setMode('forward');

      assert.equal(failure.status, 503);
      assert.match(await failure.text(), /Something went wrong/);
      assert.equal((await client.sendRequest('/publisher/scans')).status, 200);
    });
  });

  describe('vanishes during the query of each worker', () => {
    const deployment = registerDeployment();

    it('leaves no worker waiting', async () => {
      // TLS would hide the statement from the proxy. MySQL 8.4 accepts a password without TLS once it has
      // cached it, which the creation of the database has done.
      const databaseUrl = new URL(deployment.getProxy('database').url);
      databaseUrl.searchParams.set('ssl-mode', 'disabled');
      const { url } = await deployment.startServer({ DATABASE_URL: databaseUrl.href });
      const scan = buildScan();

      await deployment.getProxy('database').stallSenders(CLAIM_STATEMENT, WORKER_COUNT);
      await postScan(url, scan);

      await waitUntilMailed([scan]);
      assert.equal((await waitForDownload(url, 'obadiah')).status, 200);
    });
  });

  describe('stops answering', () => {
    const deployment = registerDeployment();

    it('reports 503, then serves and runs jobs on new connections', async () => {
      const { url } = await deployment.startServer();
      const scan = buildScan();

      deployment.getProxy('database').setMode('stall');
      const failure = await fetchAnswer(`${url}/health`);
      deployment.getProxy('database').setMode('forward');

      assert.deepEqual(failure, {
        status: 503,
        body: { code: 'internal', message: 'database is unavailable' },
      });
      await waitUntil('the scan is stored', async () => (await postScan(url, scan)).status === 200);
      await waitUntilMailed([scan]);
    });
  });
});
