import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { readCommandOutput } from '@/dev/stack/commands';

import { extractLetters, readLinks, readVersions } from './support/corpus';

/** Returns the letters of the text after each press, one comment a press. */
async function cycleParagraph(ref: string, paragraphNumber: number, layers: string[]): Promise<string[]> {
  const args = ['cycle-paragraph', ref, `${paragraphNumber}`, ...layers, '--granularity', 'single'];
  const output = await readCommandOutput('npm', ['run', '-s', 'inspect', '--', ...args]);
  return output.trimEnd().split('\n').map(extractLetters);
}

/** Returns the letters of the segments at or below `address` in the first version, or in `versionTitle`. */
function readLetters(
  title: string,
  address: string,
  versionTitle?: string,
  language: 'he' | 'en' = 'he',
): string[] {
  const version = readVersions(title, language).find(
    (candidate) => !versionTitle || candidate.title === versionTitle,
  );
  const segments = version?.segments.filter(({ ref }) => `${ref}:`.startsWith(`${title} ${address}:`)) ?? [];
  assert.ok(segments.length > 0, `The corpus has no text at ${title} ${address}`);
  return segments.map(({ letters }) => letters);
}

describe('inspect cycle-paragraph', () => {
  it('cycles Genesis 1:1 through Rashi, Ramban and Onkelos', async () => {
    const steps = await cycleParagraph('Genesis 1', 1, ['Rashi', 'Ramban', 'Onkelos']);

    assert.deepEqual(steps, [
      ...readLetters('Rashi on Genesis', '1:1'),
      ...readLetters('Ramban on Genesis', '1:1'),
      ...readLetters('Onkelos Genesis', '1:1'),
    ]);
  });

  it('cycles Berakhot 2a:1 through Rashi, Tosafot and the translation', async () => {
    const steps = await cycleParagraph('Berakhot 2a', 1, ['Rashi', 'Tosafot', 'translation']);

    assert.deepEqual(steps, [
      ...readLetters('Rashi on Berakhot', '2a:1'),
      ...readLetters('Tosafot on Berakhot', '2a:1'),
      ...readLetters('Berakhot', '2a:1', 'William Davidson Edition - English', 'en'),
    ]);
  });

  it('cycles Berakhot 2a:8 to the verse that it quotes, followed by its reference', async () => {
    const [verse] = readLetters('Deuteronomy', '6:7', 'Miqra according to the Masorah');

    const steps = await cycleParagraph('Berakhot 2a', 8, ['quotedVerses']);

    assert.deepEqual(steps, [verse + extractLetters('דברים ו׳:ז׳')]);
  });

  it('cycles Orach Chayim 9:6 through the comments of Mishnah Berurah that link to it', async () => {
    const expected = readLinks('Shulchan Arukh, Orach Chayim')
      .filter(
        ({ ref, otherTitle }) =>
          ref === 'Shulchan Arukh, Orach Chayim 9:6' && otherTitle === 'Mishnah Berurah',
      )
      .flatMap(({ otherRef }) =>
        readLetters('Mishnah Berurah', otherRef.replace('Mishnah Berurah ', ''), 'eu5 text'),
      );

    const steps = await cycleParagraph('Shulchan Arukh, Orach Chayim 9', 6, ['Mishnah Berurah']);

    assert.deepEqual(steps, expected);
  });
});
