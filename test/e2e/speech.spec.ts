import { expect, test } from '@playwright/test';

import { AppDriver } from './AppDriver';
import { startListening } from './scenes/speech';

/** expo-audio's elements are not in the document, so each is recorded as it starts to play. */
function recordPlayedElements() {
  const { play } = HTMLMediaElement.prototype;
  window.playedElements = new Set();
  HTMLMediaElement.prototype.play = function () {
    window.playedElements.add(this);
    return play.call(this);
  };
}

async function measureRootMeanSquare() {
  const bytes = await (await fetch([...window.playedElements].at(-1).src)).arrayBuffer();
  const samples = (await new OfflineAudioContext(1, 1, 22_050).decodeAudioData(bytes)).getChannelData(0);
  return Math.sqrt(samples.reduce((sum, sample) => sum + sample ** 2, 0) / samples.length);
}

test('the preview plays real sound, and reaches the next verse by itself', async ({ page }) => {
  await page.addInitScript(recordPlayedElements);
  await page.goto('/');

  await startListening(new AppDriver(page, 'en'));

  await page.waitForFunction(() => [...window.playedElements].at(-1)?.currentTime > 0.5);
  expect(await page.evaluate(measureRootMeanSquare)).toBeGreaterThan(0.02);
  await expect(page.getByText('Verse 2', { exact: true }).filter({ visible: true })).toBeVisible();
});
