import { fireEvent, screen } from '@testing-library/react-native';

import { buildParagraph } from '../builders';
import { openGenesis, pressButton, pressButtons } from '../driver';
import { createPhone } from '../fakes/phone';
import { listRenderedText } from '../renderedText';

async function openVowelledVerse() {
  const phone = createPhone();
  const textHe = 'וַיֹּ֥אמֶר ׀ אֱלֹהִ֖ים עַל־פְּנֵ֣י הַשָּׁמַ֖יִם׃';
  phone.server.library.sections['genesis.1'].paragraphs = [buildParagraph(0, { textHe })];
  await openGenesis(phone);
}

function listRenderedMarks() {
  return [
    ...new Set(
      listRenderedText()
        .join()
        .match(/[\u0591-\u05C7]/g),
    ),
  ].sort();
}

it('acceptance check 5: plain mode renders no mark but those that the dots switch governs', async () => {
  await openVowelledVerse();
  await pressButtons('More', /^Text and appearance/);

  await pressButton(/^Plain/);
  await pressButton('Back');

  expect(listRenderedMarks()).toEqual(['\u05BC', '\u05C1']);
});

it('acceptance check 5: plain mode with the dots off renders no mark at all', async () => {
  await openVowelledVerse();
  await pressButtons('More', /^Text and appearance/);

  await pressButton(/^Plain/);
  await fireEvent(screen.getByRole('switch'), 'valueChange', false);
  await pressButton('Back');

  expect(listRenderedMarks()).toEqual([]);
});
