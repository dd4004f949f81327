import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { registerDeployment } from './support/Deployment';
import { waitUntil } from './support/polling';
import { buildScan, countMails, postScan, waitUntilMailed } from './support/requests';

describe('a mail server that stops during a delivery', () => {
  const deployment = registerDeployment();

  it('fails no upload, and gets one mail for each scan when it returns', async () => {
    const { url } = await deployment.startServer();
    const proxy = deployment.getProxy('mail');
    const scans = Array.from({ length: 8 }, buildScan);

    proxy.setMode('stall');
    const answers = await Promise.all(scans.map((scan) => postScan(url, scan)));
    await waitUntil('a delivery starts', () => proxy.connectionCount > 0);
    proxy.setMode('reset');
    answers.push(...(await Promise.all(scans.map((scan) => postScan(url, scan)))));
    proxy.setMode('forward');
    await waitUntilMailed(scans);

    assert.deepEqual([...new Set(answers.map(({ status }) => status))], [200]);
    assert.deepEqual(await countMails(scans), [1, 1, 1, 1, 1, 1, 1, 1]);
  });
});
