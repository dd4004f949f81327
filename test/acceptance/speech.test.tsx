import { screen } from '@testing-library/react-native';

import { getParagraphLabel, openGenesis, pressButton, setConnected } from '../driver';
import { createListenerPhone, startListening } from '../speech/driver';

it('acceptance check 12: an unvowelled book offline shows the connection message and plays no audio', async () => {
  const phone = await openGenesis();
  await setConnected(phone, false);

  await pressButton('Read aloud');

  expect(await screen.findByLabelText('Vowels needed — connect to read aloud.')).toBeOnTheScreen();
  expect(phone.speaker.state).toBe('stopped');
  expect(phone.speaker.utterances).toEqual([]);
});

it('Plain mode on screen: the Speaker still receives vowels', async () => {
  const phone = await startListening(await createListenerPhone({ vowelMode: 'plain' }));

  expect(getParagraphLabel(1)).toBe('פסקה 1');
  expect(phone.speaker.listTexts()).toEqual(['פַסקה 1']);
});
