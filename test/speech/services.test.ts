import { setImmediate as flushPromises } from 'node:timers/promises';

import { createDurationTimer } from '@/domain/speech/playback/sleepTimer';

import { launchWithVoice, playFromParagraph, setOnline } from './serviceDriver';

describe('what is read', () => {
  it('reads each layer of the cycle after its paragraph, with vowels added', async () => {
    const app = await launchWithVoice({ settings: { readAloudMode: 'withCommentary' } });

    await playFromParagraph(app, 3, 5);

    expect(app.speaker.listTexts()).toEqual(['פַסקה 3', 'דַיבור רַאשון', 'דַיבור שַני', 'Paragraph 3', 'פַסקה 4']);
  });

  it('lets the overrides of the cycle win over Settings', async () => {
    const app = await launchWithVoice({
      settings: { readAloudMode: 'withCommentary', continueChapter: true },
      cycle: { readAloudMode: 'textOnly', continueChapter: false },
    });

    await playFromParagraph(app, 14, 2);

    expect(app.speaker.listTexts()).toEqual(['פַסקה 14']);
    expect(app.speaker.state).toBe('stopped');
  });

  it('does not continue into a chapter that the user has removed', async () => {
    const edits = [{ targetKind: 'section', targetId: 'genesis.2', action: 'remove', value: null }];
    const app = await launchWithVoice({ edits });

    await playFromParagraph(app, 14, 2);

    expect(app.speaker.state).toBe('stopped');
  });

  it('refuses a wholly English text when the phone has no voice for it', async () => {
    const app = await launchWithVoice({ settings: { textLang: 'en' } });
    app.speaker.isEnglishVoiceInstalled = false;

    await playFromParagraph(app, 1);

    expect(app.controller.playback.getValue().failure).toBe('noEnglishVoice');
  });

  it('reads Yiddish without asking for vowels', async () => {
    const app = await launchWithVoice({ language: 'yi' });

    await playFromParagraph(app, 1);

    expect(app.speaker.utterances).toMatchObject([{ isYiddish: true, text: { text: 'פסקה 1' } }]);
  });

  it("reads a publisher's Yiddish book without asking for vowels", async () => {
    const app = await launchWithVoice();
    const section = app.phone.server.library.sections['genesis.1'];
    section.bookId = 'publisher-1';
    section.paragraphs = [{ ...section.paragraphs[0], textHe: 'דער רבי איז געקומען' }];

    await playFromParagraph(app, 1);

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
    await playFromParagraph(app, 14);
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
    await playFromParagraph(app, 14, 2);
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
      await playFromParagraph(app, paragraphNumber, 2);

      app.controller.skipParagraph(direction);
      await flushPromises();

      const { title, subtitle } = app.speaker.utterances.at(-1);
      expect(`${title}, ${subtitle}`).toBe(expected);
    },
  );

  it('repeats the current comment at a new speed', async () => {
    const app = await launchWithVoice({ settings: { readAloudMode: 'withCommentary' } });
    await playFromParagraph(app, 3, 3);

    app.controller.setPreferences({
      ...app.preferences,
      settings: { ...app.preferences.settings, speed: 1.5 },
    });
    await flushPromises();

    expect(app.speaker.listTexts().slice(2)).toEqual(['דַיבור שַני', 'דַיבור שַני']);
    expect(app.speaker.request.speed).toBe(1.5);
  });

  it('resumes the same passage after a system control has stopped the player', async () => {
    const app = await launchWithVoice();
    await playFromParagraph(app, 3);
    app.speaker.request.onSystemStop();

    app.controller.togglePause();
    await flushPromises();

    expect(app.speaker.listTexts()).toEqual(['פַסקה 3', 'פַסקה 3']);
  });

  it('plays nothing after a stop that came while the text was loading', async () => {
    const app = await launchWithVoice();

    const start = playFromParagraph(app, 1);
    app.controller.stopPlayback();
    await start;

    expect(app.speaker.utterances).toEqual([]);
  });

  it('pauses after the listening time of the sleep timer', async () => {
    const app = await launchWithVoice();
    await playFromParagraph(app, 1);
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

    await playFromParagraph(app, 14, 2);

    expect(app.history.getValue()).toMatchObject([{ sectionId: 'genesis.2', paragraphIndex: 0 }]);
  });
});
