import assert from 'node:assert/strict';
import { afterEach, before, describe, it } from 'node:test';

import { registerDeployment } from './support/Deployment';
import { createSectionProbe, Load } from './support/Load';
import { fetchAnswer, hashDownload, hashReferenceDownload, waitForDownload } from './support/requests';

/** The tests read books near the end of the catalogue, which a background import at this rate never reaches. */
const SETTINGS = { SEFARIA_REQUESTS_PER_MINUTE: '480', SEFARIA_TIMEOUT_MS: '5000' };

describe('a failing provider', () => {
  const deployment = registerDeployment();
  let url = '';

  before(async () => {
    ({ url } = await deployment.startServer(SETTINGS));
    await hashDownload(url, 'ruth');
  });
  afterEach(() => deployment.getProxy('provider').setMode('forward'));

  it('leaves stored text readable, gives 502 for other text, and recovers', async (context) => {
    const storedLoad = new Load([await createSectionProbe(url, 'ruth')]);
    context.after(() => storedLoad.stop());
    const probes = await Promise.all(
      ['song-of-songs', 'lamentations', 'esther'].map((id) => createSectionProbe(url, id)),
    );

    deployment.getProxy('provider').setMode('reset');
    const unstoredLoad = new Load(probes);
    context.after(() => unstoredLoad.stop());
    await unstoredLoad.waitForOutcomes(30, '502 provider_unavailable');
    deployment.getProxy('provider').setMode('forward');
    await unstoredLoad.waitUntilRecovered();

    assert.deepEqual(await storedLoad.stop(), ['right']);
    assert.deepEqual(await unstoredLoad.stop(), ['502 provider_unavailable', 'right']);
  });

  it('fails a download with 502, and builds the right file at the next request', async () => {
    deployment.getProxy('provider').setMode('reset');
    const failure = await waitForDownload(url, 'malachi');
    deployment.getProxy('provider').setMode('forward');

    assert.deepEqual([failure.status, failure.body.code], [502, 'provider_unavailable']);
    assert.equal(await hashDownload(url, 'malachi'), await hashReferenceDownload('malachi'));
  });

  it('gives 504 when it stops answering', async () => {
    deployment.getProxy('provider').setMode('stall');

    const { status, body } = await fetchAnswer(`${url}/sections/nehemiah.1`);

    assert.deepEqual([status, body.code], [504, 'provider_unavailable']);
  });
});
