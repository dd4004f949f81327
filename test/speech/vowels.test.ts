import { setImmediate as flushPromises } from 'node:timers/promises';

import { launchSpeech, launchWithVoice, playFromParagraph, setOnline } from './serviceDriver';

describe('vowels', () => {
  it('reads a book and its commentaries offline after its vowels were fetched', async () => {
    const app = await launchWithVoice({ settings: { readAloudMode: 'withCommentary' } });
    await app.vowelFetcher.fetchBookVowels(app.phone.server.library.contents.genesis, ['rashi']);
    setOnline(app.phone, false);

    await playFromParagraph(app, 3, 2);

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
    await playFromParagraph(app, 1);

    await playFromParagraph(app, 2);

    expect(app.phone.speech.vowelizeRequests).toEqual([
      { bookId: 'genesis', sectionId: 'genesis.1', commentatorIds: [] },
    ]);
  });

  it('stops, and forgets the position, when the book is a scan that is deleted', async () => {
    const app = await launchWithVoice();
    await playFromParagraph(app, 1);

    app.scans.store.setValue({ scans: [] });
    await flushPromises();

    expect(app.speaker.state).toBe('stopped');
    expect(app.history.getValue()).toEqual([]);
  });

  it('stops before a chapter whose vowels are refused', async () => {
    const app = await launchWithVoice();
    app.phone.speech.refusedSectionIds = ['genesis.2'];

    await playFromParagraph(app, 14, 2);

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

    await playFromParagraph(app, 1);

    expect(app.speaker.listTexts()).toEqual(['אָמֵן']);
  });
});
