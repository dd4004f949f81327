import { setImmediate as flushPromises } from 'node:timers/promises';

import * as foreground from '@/services/device/foreground';

import { launchSpeech, launchWithVoice, playFromParagraph, setOnline } from './serviceDriver';
import { createPhone } from '../fakes/phone';

describe('the voice download', () => {
  async function stallDownload() {
    const phone = createPhone();
    phone.speech.stallOffset = 200_000;
    return launchWithVoice({ phone });
  }

  it('continues from its bytes after a relaunch', async () => {
    const { phone, dispose } = await stallDownload();
    dispose();
    phone.speech.releaseTransfer();

    const { voices } = await launchSpeech({ phone });
    await flushPromises();

    expect(voices.downloads.getValue().litvish.state).toBe('complete');
    expect(phone.speech.rangeOffsets).toEqual([0, 200_000]);
  });

  it('stays paused across a relaunch', async () => {
    const app = await stallDownload();
    await app.voices.pauseDownload('litvish');

    const { voices } = await launchSpeech({ phone: app.phone });

    expect(voices.downloads.getValue().litvish).toMatchObject({ state: 'paused', downloadedBytes: 200_000 });
  });

  it('continues by itself when the connection returns', async () => {
    const { phone, voices } = await stallDownload();
    setOnline(phone, false);
    phone.speech.dropConnections();
    await flushPromises();
    phone.speech.releaseTransfer();

    setOnline(phone, true);
    await flushPromises();

    expect(voices.downloads.getValue().litvish.state).toBe('complete');
  });

  it('leaves speech paused if the voice arrives while the app is in the background', async () => {
    const app = await launchSpeech();
    app.controller.setAutoStart(true);
    await playFromParagraph(app, 1);
    jest.spyOn(foreground, 'isAppActive').mockReturnValueOnce(false);

    app.voices.downloadVoice('litvish');
    await flushPromises();

    expect(app.controller.playback.getValue().status).toBe('paused');
  });

  async function startCorruptDownload() {
    const app = await launchSpeech();
    app.phone.speech.isCorrupting = true;
    jest.useFakeTimers();
    app.voices.downloadVoice('litvish');
    await jest.advanceTimersByTimeAsync(0);
    return app;
  }

  it('retries by itself', async () => {
    const { phone, voices } = await startCorruptDownload();
    phone.speech.isCorrupting = false;

    await jest.advanceTimersByTimeAsync(1000);

    expect(voices.downloads.getValue().litvish.state).toBe('complete');
  });

  it('does not retry after a pause', async () => {
    const { phone, voices } = await startCorruptDownload();

    await voices.pauseDownload('litvish');
    await jest.advanceTimersByTimeAsync(60_000);

    expect(phone.speech.rangeOffsets).toEqual([0]);
  });

  it('discards a pack that still fails its checksum after three retries', async () => {
    const { phone, voices } = await startCorruptDownload();

    await jest.advanceTimersByTimeAsync(60_000);

    expect(voices.downloads.getValue().litvish).toMatchObject({ state: 'failed', failure: 'corruptFile' });
    expect(phone.speech.rangeOffsets).toEqual([0, 0, 0, 0]);
    expect(phone.speech.voiceFileStore.files.size).toBe(0);
  });
});
