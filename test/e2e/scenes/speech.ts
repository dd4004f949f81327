import type { AppDriver, Scenes } from '../AppDriver';

/** Accepts the Reader's offer of the voice, and waits until Genesis 1:1 is being read. */
export async function startListening(app: AppDriver): Promise<void> {
  await app.startReading('genesis');
  await app.press(app.t('speech.title'));
  await app.press(app.t('speech.downloadVoice'));
  await app.page
    .getByText(app.t('speech.verse', { number: 1 }), { exact: true })
    .filter({ visible: true })
    .waitFor();
}

export const SPEECH_SCENES: Scenes = {
  'speech-settings': (app) => app.openSettings(app.t('speech.title')),
  async 'reader-voice-download'(app) {
    await app.startReading('genesis');
    await app.page.route('**/voices/*', () => {});
    await app.press(app.t('speech.title'));
    await app.press(app.t('speech.downloadVoice'));
    await app.page
      .getByText(app.t('downloads.states.downloading'), { exact: true })
      .filter({ visible: true })
      .waitFor();
  },
  async 'reader-speaking'(app) {
    await startListening(app);
    await app.press(app.t('speech.next'));
  },
  async listening(app) {
    await startListening(app);
    await app.press(app.t('speech.nowPlaying'));
    await app.press(app.t('speech.sleepMinutes', { minutes: 15 }));
  },
};
