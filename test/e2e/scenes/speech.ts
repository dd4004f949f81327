import type { AppDriver, Scenes } from '../AppDriver';
import { saveScan } from './scans';

/** Accepts the Reader's offer of the voice, and waits until Genesis 1:1 is being read. */
export async function startListening(app: AppDriver): Promise<void> {
  await app.startReading('genesis');
  await app.press(app.t('speech.title'));
  await app.press(app.t('speech.downloadVoice'));
  await app.page.getByRole('button', { name: app.t('speech.next'), disabled: false }).waitFor();
}

/** Ends on Library. */
export async function enableCommentaries(app: AppDriver): Promise<void> {
  await app.openSettings(app.t('speech.title'));
  await app.press(app.t('speech.modes.withCommentary'));
  await app.press(app.t('common.back'));
  await app.press(app.t('common.back'));
}

export const SPEECH_SCENES: Scenes = {
  'speech-settings': (app) => app.openSettings(app.t('speech.title')),
  async 'speech-settings-voice'(app) {
    await app.openSettings(app.t('speech.title'), app.t('speech.downloadVoice'));
    await app.waitForText(app.t('speech.playSample'));
  },
  async 'speech-settings-failed'(app) {
    // A 404 is not retried, so the download fails at once.
    await app.page.route('**/voices', (route) =>
      route.fulfill({ status: 404, json: { code: 'not_found', message: 'no voices' } }),
    );
    await app.openSettings(app.t('speech.title'), app.t('speech.downloadVoice'));
    await app.waitForText(app.t('speech.voiceServerFailure'));
  },
  async 'voice-license'(app) {
    await app.openSettings(app.t('speech.title'), app.t('speech.license'));
    await app.page.getByText('Brailcom').first().waitFor();
  },
  async 'reader-voice-download'(app) {
    await app.startReading('genesis');
    await app.page.route('**/voices/*', () => {});
    await app.press(app.t('speech.title'));
    await app.press(app.t('speech.downloadVoice'));
    await app.waitForText(app.t('speech.downloadingVoice'));
  },
  async 'reader-vowels-needed'(app) {
    await enableCommentaries(app);
    await app.startReading('berakhot');
    await app.page.route('**/vowelise', (route) => route.abort());
    await app.press(app.t('speech.title'));
    await app.waitForText(app.t('speech.failures.vowelsNeeded'));
  },
  async 'reader-awaiting-approval'(app) {
    await saveScan(app, 'מסילת ישרים');
    await app.press(app.t('book.start'));
    await app.press(app.t('speech.title'));
    await app.waitForText(app.t('speech.failures.awaitingApproval'));
  },
  async 'reader-speaking'(app) {
    await startListening(app);
    await app.press(app.t('speech.next'));
  },
  async 'reader-paused-without-english'(app) {
    await enableCommentaries(app);
    await startListening(app);
    await app.press(app.t('speech.pause'));
  },
  async listening(app) {
    await startListening(app);
    await app.press(app.t('speech.nowPlaying'));
    await app.press(app.t('speech.sleepMinutes', { minutes: 15 }));
  },
  async 'listening-stopped'(app) {
    await startListening(app);
    await app.press(app.t('speech.nowPlaying'));
    await app.press(app.t('speech.stop'));
    await app.waitForHeading(app.t('speech.idleTitle'));
  },
  async 'book-listening'(app) {
    await startListening(app);
    await app.press(app.t('speech.stop'));
    await app.press(app.t('common.back'));
    await app.page.route('**/sections/genesis.3*', () => {});
    await app.press(app.t('speech.vowels.fetch'));
    await app.waitForText(app.t('speech.vowels.fetching'));
  },
};
