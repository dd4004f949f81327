import { setImmediate as flushPromises } from 'node:timers/promises';

import { DEFAULT_CYCLES } from '@/domain/cycles/defaultCycles';
import { parseSettings } from '@/domain/settings/settings';
import { createObservableValue } from '@/services/device/observableValue';
import { openSpeech } from '@/services/speech/speech';
import { openDatabase } from '@/services/storage/database';

import { createPhone } from '../fakes/phone';

export const GENESIS = {
  bookId: 'genesis',
  sectionId: 'genesis.1',
  slot: 1,
  ref: 'Genesis 1',
  refHe: 'בראשית א',
};
const NO_BOOKS = { readSection: async () => undefined, readContents: async () => undefined };

/** The read-aloud services without any screen, on a phone whose books have no vowels. */
export async function launchSpeech({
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

export async function launchWithVoice(options) {
  const app = await launchSpeech(options);
  app.voices.downloadVoice('litvish');
  await flushPromises();
  return app;
}

/** Starts at a paragraph of Genesis 1, counted from 1, and plays on until `count` utterances have been due. */
export async function playFromParagraph({ controller, speaker }, paragraphNumber, count = 1) {
  await controller.startPlayback({ ...GENESIS, paragraphIndex: paragraphNumber - 1 });
  await flushPromises();
  for (let index = 1; index < count; index += 1) await speaker.finishUtterance();
}

export function setOnline(phone, isOnline) {
  phone.server.mode = isOnline ? 'online' : 'offline';
  phone.networkListeners.forEach((listener) => listener(isOnline));
}
