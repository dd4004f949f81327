import { act, screen, waitFor } from '@testing-library/react-native';

import { openDatabase } from '@/services/storage/database';
import { writeSettings } from '@/services/storage/settings';

import { openGenesis, pressButton } from '../driver';
import { createPhone } from '../fakes/phone';
import { addVowels } from '../fakes/speechServer';

/** A phone on which the paragraphs of Genesis have vowels and its commentaries have none. */
export async function createListenerPhone(settings = {}, options = {}) {
  const phone = createPhone(options);
  for (const sectionId of ['genesis.1', 'genesis.2']) {
    for (const paragraph of phone.server.library.sections[sectionId].paragraphs)
      paragraph.textHe = addVowels(paragraph.textHe);
  }
  await writeSettings(await openDatabase(phone.storage.connection), { accent: 'litvish', ...settings });
  return phone;
}

/** Opens Genesis 1, accepts the offer of the voice, and waits for the first utterance. */
export async function startListening(phone) {
  await openGenesis(phone);
  await pressButton('Read aloud');
  await pressButton('Download the voice');
  await waitFor(() => expect(phone.speaker.utterances).toHaveLength(1));
  return phone;
}

export async function finishUtterances(phone, count) {
  for (let index = 0; index < count; index += 1) await act(() => phone.speaker.finishUtterance());
}

export async function waitForUtterance(phone, text) {
  await waitFor(() => expect(phone.speaker.listTexts().at(-1)).toBe(text));
}

export function findHiddenText(text) {
  return screen.findByText(text, { includeHiddenElements: true });
}
