import { screen, waitFor } from '@testing-library/react-native';
import { SaxesParser } from 'saxes';

import { getParagraphLabel, openGenesis, pressButtons, pressCycleChord, pressKey } from '../driver';

function listElementNames(xml) {
  const names = new Set();
  const parser = new SaxesParser({ xmlns: true });
  parser.on('opentag', (tag) => tag.uri === 'http://www.daisy.org/ns/2008/pef' && names.add(tag.local));
  parser.write(xml).close();
  return [...names];
}

it('acceptance check 6: number key 3 makes slot 3 active, and the preset bar reflects it', async () => {
  const phone = await openGenesis();

  await pressKey(phone, 'Digit3');
  await pressCycleChord(3);

  expect(screen.getByRole('button', { selected: true }).props.accessibilityLabel).toBe('3 Mishnah');
  expect(getParagraphLabel(3)).toBe('Paragraph 3');
});

it('acceptance check 10: the page is shared as a PEF file with page elements', async () => {
  const { sharedFiles } = await openGenesis();

  await pressButtons('More', /^Export/, /^PEF/, 'Export and share');

  await waitFor(() =>
    expect(sharedFiles).toMatchObject([{ name: 'Genesis 1.pef', mimeType: 'application/x-pef+xml' }]),
  );
  expect(listElementNames(sharedFiles[0].content)).toEqual([
    'pef',
    'head',
    'meta',
    'body',
    'volume',
    'section',
    'page',
    'row',
  ]);
});
