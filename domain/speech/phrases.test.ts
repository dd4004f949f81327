import type { TextSpan } from '@/domain/library/types';

import { splitPhrases } from './phrases';
import { extractLetters } from './points';

/** Returns each phrase as its letters and its boundary. */
function describePhrases(text: string, spans: TextSpan[] = []): string[][] {
  return splitPhrases({ language: 'he', text, spans }).map(({ words, boundary }) => [
    words.map(extractLetters).join(' '),
    boundary,
  ]);
}

describe('splitPhrases', () => {
  it('pauses at punctuation', () => {
    expect(describePhrases('אָמַר רַב, מַאי טַעְמָא? תָּא — שְׁמַע.')).toEqual([
      ['אמר רב', 'minor'],
      ['מאי טעמא', 'question'],
      ['תא', 'major'],
      ['שמע', 'sentence'],
    ]);
  });

  it('pauses at etnachta and sof pasuk, and less at zakef', () => {
    expect(describePhrases('וְהָאָ֗רֶץ הָיְתָ֥ה תֹ֙הוּ֙ וָבֹ֔הוּ וְחֹ֖שֶׁךְ עַל־פְּנֵ֣י תְה֑וֹם וְר֣וּחַ׃')).toEqual([
      ['והארץ היתה תהו ובהו', 'minor'],
      ['וחשך על פני תהום', 'major'],
      ['ורוח', 'sentence'],
    ]);
  });

  it('does not pause at a segolta that marks a sheva', () => {
    expect(describePhrases('אַתֶּם יֹצְ֒אִים הַיּוֹם')).toEqual([['אתם יצאים היום', 'sentence']]);
  });

  it('splits a long clause evenly', () => {
    expect(describePhrases('דְּבָרִים '.repeat(8))).toEqual([
      ['דברים דברים דברים דברים', 'word'],
      ['דברים דברים דברים דברים', 'sentence'],
    ]);
  });

  it('splits a run of letters that is too long for one phrase', () => {
    expect(describePhrases('בָּ'.repeat(48))).toEqual([
      ['ב'.repeat(24), 'word'],
      ['ב'.repeat(24), 'sentence'],
    ]);
  });

  it('reads only the qere of Daniel 2:4', () => {
    const spans: TextSpan[] = [
      { start: 7, end: 15, style: 'ketiv' },
      { start: 16, end: 30, style: 'qere' },
    ];

    expect(describePhrases('אֱמַ֥ר (לעבדיך) [לְעַבְדָ֖ךְ]  חֶלְמָא', spans)).toEqual([['אמר לעבדך חלמא', 'sentence']]);
  });

  it('reads only the qere in an edition that brackets it', () => {
    expect(describePhrases('וְאֶת־בנו [בָּנָ֖יו] וְאֶת')).toEqual([['ואת בניו ואת', 'sentence']]);
  });

  it.each(['טוֹב׃ (ס)', 'טוֹב׃ {פ}', 'טוֹב׃ פ', 'טוֹב ׀ * (good)'])(
    'skips the signs and Latin text of %s',
    (text) => {
      expect(describePhrases(text)).toEqual([['טוב', 'sentence']]);
    },
  );

  it.each(['', ' … ', 'Only English.'])('has no phrase for "%s"', (text) => {
    expect(describePhrases(text)).toEqual([]);
  });
});
