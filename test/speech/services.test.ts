import { setImmediate as flushPromises } from 'node:timers/promises';

import { DEFAULT_CYCLES } from '@/domain/cycles/defaultCycles';
import { parseSettings } from '@/domain/settings/settings';
import { createDurationTimer } from '@/domain/speech/playback/sleepTimer';
import * as foreground from '@/services/device/foreground';
import { createObservableValue } from '@/services/device/observableValue';
import { openSpeech } from '@/services/speech/speech';
import { openDatabase } from '@/services/storage/database';

import { createPhone } from '../fakes/phone';

const GENESIS = { bookId: 'genesis', sectionId: 'genesis.1', slot: 1, ref: 'Genesis 1', refHe: 'בראשית א' };
const NO_BOOKS = { readSection: async () => undefined, readContents: async () => undefined };

/** The read-aloud services without any screen, on a phone whose books have no vowels. */
async function launchSpeech({
  settings = {},
  cycle = {},
  edits = [],
  language = 'he',
  phone = createPhone(),
} = {}) {
  const preferences = {
    settings: parseSettings(settings, phone.services.systemPreferences),
    cycles: { ...DEFAULT_CYCLES, 1: { ...DEFAULT_CYCLES[1], ...cycle } },
    edits,
  };
  const database = await openDatabase(phone.storage.connection);
  const scans = {
    store: createObservableValue({ scans: [{ id: 'genesis' }] }),
    getSpeechPermission: () => ({ kind: 'allowed', language }),
  };
  const speech = await openSpeech({ ...phone.services, database, scans, books: NO_BOOKS }, preferences);
  return { ...speech, phone, scans, preferences, speaker: phone.speaker };
}

async function launchWithVoice(options) {
  const app = await launchSpeech(options);
  app.voices.downloadVoice('litvish');
  await flushPromises();
  return app;
}

/** Starts at a paragraph of Genesis 1, counted from 1, and plays on until `count` utterances have been due. */
async function listen({ controller, speaker }, paragraphNumber, count = 1) {
  await controller.startPlayback({ ...GENESIS, paragraphIndex: paragraphNumber - 1 });
  await flushPromises();
  for (let index = 1; index < count; index += 1) await speaker.finishUtterance();
}

function setOnline(phone, isOnline) {
  phone.server.mode = isOnline ? 'online' : 'offline';
  phone.networkListeners.forEach((listener) => listener(isOnline));
}

describe('what is read', () => {
  it('reads each layer of the cycle after its paragraph, with vowels added', async () => {
    const app = await launchWithVoice({ settings: { readAloudMode: 'withCommentary' } });

    await listen(app, 3, 5);

    expect(app.speaker.listTexts()).toEqual(['פַסקה 3', 'דַיבור רַאשון', 'דַיבור שַני', 'Paragraph 3', 'פַסקה 4']);
  });

  it('lets the overrides of the cycle win over Settings', async () => {
    const app = await launchWithVoice({
      settings: { readAloudMode: 'withCommentary', continueChapter: true },
      cycle: { readAloudMode: 'textOnly', continueChapter: false },
    });

    await listen(app, 14, 2);

    expect(app.speaker.listTexts()).toEqual(['פַסקה 14']);
    expect(app.speaker.state).toBe('stopped');
  });

  it('does not continue into a chapter that the user has removed', async () => {
    const edits = [{ targetKind: 'section', targetId: 'genesis.2', action: 'remove', value: null }];
    const app = await launchWithVoice({ edits });

    await listen(app, 14, 2);

    expect(app.speaker.state).toBe('stopped');
  });

  it('refuses a wholly English text when the phone has no voice for it', async () => {
    const app = await launchWithVoice({ settings: { textLang: 'en' } });
    app.speaker.isEnglishVoiceInstalled = false;

    await listen(app, 1);

    expect(app.controller.playback.getValue().failure).toBe('noEnglishVoice');
  });

  it('reads Yiddish without asking for vowels', async () => {
    const app = await launchWithVoice({ language: 'yi' });

    await listen(app, 1);

    expect(app.speaker.utterances).toMatchObject([{ isYiddish: true, text: { text: 'פסקה 1' } }]);
  });

  it("reads a publisher's Yiddish book without asking for vowels", async () => {
    const app = await launchWithVoice();
    const section = app.phone.server.library.sections['genesis.1'];
    section.bookId = 'publisher-1';
    section.paragraphs = [{ ...section.paragraphs[0], textHe: 'דער רבי איז געקומען' }];

    await listen(app, 1);

    expect(app.speaker.utterances).toMatchObject([
      { isYiddish: true, text: { text: 'דער רבי איז געקומען' } },
    ]);
  });
});

describe('when the contents do not load', () => {
  async function launchWithoutContents(settings) {
    const app = await launchWithVoice({ settings });
    const { contents } = app.phone.server.library;
    app.phone.server.library.contents = {};
    await listen(app, 14);
    return { ...app, contents };
  }

  it('says so at the end of the chapter', async () => {
    const { controller, speaker } = await launchWithoutContents();

    await speaker.finishUtterance();

    expect(controller.playback.getValue()).toMatchObject({
      failure: 'textUnavailable',
      position: { paragraphIndex: 13 },
    });
  });

  it('says so on a skip past the last paragraph', async () => {
    const { controller } = await launchWithoutContents();

    controller.skipParagraph('next');

    expect(controller.playback.getValue().failure).toBe('textUnavailable');
  });

  it('continues if they load by the end of the chapter', async () => {
    const { phone, speaker, contents } = await launchWithoutContents();
    phone.server.library.contents = contents;

    await speaker.finishUtterance();

    expect(speaker.utterances.at(-1).title).toBe('Genesis 2');
  });

  it('keeps the listening position', async () => {
    const { history, speaker } = await launchWithoutContents({ continueChapter: false });

    await speaker.finishUtterance();

    expect(history.getValue()).toMatchObject([{ sectionId: 'genesis.1', paragraphIndex: 13 }]);
  });
});

describe('controls', () => {
  it('skips offline within a chapter that speech has continued into', async () => {
    const app = await launchWithVoice();
    await listen(app, 14, 2);
    setOnline(app.phone, false);

    app.controller.skipParagraph('next');
    await flushPromises();

    expect(app.speaker.utterances.at(-1)).toMatchObject({ title: 'Genesis 2', subtitle: 'Verse 2' });
  });

  it.each([
    ['next', 3, 'Genesis 1, Verse 4'],
    ['previous', 3, 'Genesis 1, Verse 2'],
    ['previous', 1, 'Genesis 1, Verse 1'],
    ['next', 14, 'Genesis 2, Verse 1'],
  ])(
    'skips to the %s paragraph from the layers of paragraph %i',
    async (direction, paragraphNumber, expected) => {
      const app = await launchWithVoice({ settings: { readAloudMode: 'withCommentary' } });
      await listen(app, paragraphNumber, 2);

      app.controller.skipParagraph(direction);
      await flushPromises();

      const { title, subtitle } = app.speaker.utterances.at(-1);
      expect(`${title}, ${subtitle}`).toBe(expected);
    },
  );

  it('repeats the current comment at a new speed', async () => {
    const app = await launchWithVoice({ settings: { readAloudMode: 'withCommentary' } });
    await listen(app, 3, 3);

    app.controller.setPreferences({
      ...app.preferences,
      settings: { ...app.preferences.settings, speed: 1.5 },
    });
    await flushPromises();

    expect(app.speaker.listTexts().slice(2)).toEqual(['דַיבור שַני', 'דַיבור שַני']);
    expect(app.speaker.request.speed).toBe(1.5);
  });

  it('plays nothing after a stop that came while the text was loading', async () => {
    const app = await launchWithVoice();

    const start = listen(app, 1);
    app.controller.stopPlayback();
    await start;

    expect(app.speaker.utterances).toEqual([]);
  });

  it('pauses after the listening time of the sleep timer', async () => {
    const app = await launchWithVoice();
    await listen(app, 1);
    app.controller.sleepTimer.setTimer(createDurationTimer(15));
    jest.useFakeTimers();

    const states = Array.from({ length: 16 }, (_, minute) => {
      jest.setSystemTime(minute * 60_000);
      app.speaker.request.onProgress(true);
      return app.speaker.state;
    });

    expect(states.indexOf('paused')).toBe(15);
  });

  it('resumes at the next chapter after reading one to its end', async () => {
    const app = await launchWithVoice({ settings: { continueChapter: false } });

    await listen(app, 14, 2);

    expect(app.history.getValue()).toMatchObject([{ sectionId: 'genesis.2', paragraphIndex: 0 }]);
  });
});

describe('vowels', () => {
  it('reads a book and its commentaries offline after its vowels were fetched', async () => {
    const app = await launchWithVoice({ settings: { readAloudMode: 'withCommentary' } });
    await app.vowelFetcher.fetchBookVowels(app.phone.server.library.contents.genesis, ['rashi']);
    setOnline(app.phone, false);

    await listen(app, 3, 2);

    expect(app.speaker.listTexts()).toEqual(['פַסקה 3', 'דַיבור רַאשון']);
  });

  it('requests no more sections after a fetch is cancelled', async () => {
    const { vowelFetcher, phone } = await launchSpeech();

    const fetch = vowelFetcher.fetchBookVowels(phone.server.library.contents.psalms, []);
    vowelFetcher.cancelFetch('psalms');
    await fetch;

    expect(phone.speech.vowelizeRequests).toEqual([]);
  });

  it('requests the vowels of a section once', async () => {
    const app = await launchWithVoice();
    await listen(app, 1);

    await listen(app, 2);

    expect(app.phone.speech.vowelizeRequests).toEqual([
      { bookId: 'genesis', sectionId: 'genesis.1', commentatorIds: [] },
    ]);
  });

  it('stops, and forgets the position, when the book is a scan that is deleted', async () => {
    const app = await launchWithVoice();
    await listen(app, 1);

    app.scans.store.setValue({ scans: [] });
    await flushPromises();

    expect(app.speaker.state).toBe('stopped');
    expect(app.history.getValue()).toEqual([]);
  });

  it('stops before a chapter whose vowels are refused', async () => {
    const app = await launchWithVoice();
    app.phone.speech.refusedSectionIds = ['genesis.2'];

    await listen(app, 14, 2);

    expect(app.controller.playback.getValue()).toMatchObject({
      failure: 'vowelsNeeded',
      position: { sectionId: 'genesis.2', paragraphIndex: 0 },
    });
  });

  it('reads a prayer offline without its unvowelled instructions', async () => {
    const app = await launchWithVoice();
    const section = app.phone.server.library.sections['genesis.1'];
    section.categoryId = 'liturgy.siddur';
    section.paragraphs = [
      { ...section.paragraphs[0], textHe: 'ועונים', spansHe: [{ start: 0, end: 6, style: 'small' }] },
      { ...section.paragraphs[1], textHe: 'אָמֵן' },
    ];
    app.phone.speech.refusedSectionIds = ['genesis.1'];

    await listen(app, 1);

    expect(app.speaker.listTexts()).toEqual(['אָמֵן']);
  });
});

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
    await listen(app, 1);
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
