import { readFileSync } from 'node:fs';
import { setImmediate as flushPromises } from 'node:timers/promises';

import { Platform } from 'react-native';

import { PlaylistSpeaker } from '@/services/speech/PlaylistSpeaker';

import { createFakeAudioOutput } from './fakeAudioOutput';

const VOICE_PACK_BYTES = new Uint8Array(readFileSync('server/assets/voices/litvish.pack'));
const HEBREW = { language: 'he', text: 'אָמֵן.', spans: [] };
const ENGLISH = { language: 'en', text: 'Amen.', spans: [] };
/** Twenty seconds at normal speed. */
const LONG_ENGLISH = { language: 'en', text: 'a'.repeat(300), spans: [] };

// No timer ever fires in these tests, as on a locked Android phone.
beforeEach(() => jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick', 'queueMicrotask'] }));

/** Speaks `texts`. An error among them rejects each read until it is removed from the array. */
async function speakTexts(texts) {
  const output = createFakeAudioOutput();
  const speaker = new PlaylistSpeaker(output);
  const startedNumbers = [];
  let readCount = 0;
  const request = {
    voicePackBytes: VOICE_PACK_BYTES,
    speed: 1,
    async readUtterance() {
      const text = texts[readCount];
      if (text instanceof Error) throw text;
      if (!text) return undefined;
      readCount += 1;
      const number = readCount;
      return {
        text,
        title: 'Genesis 1',
        subtitle: `Verse ${number}`,
        onStart: () => startedNumbers.push(number),
      };
    },
    onProgress: jest.fn(),
    onEnglishError: jest.fn(),
    onSystemStop: jest.fn(),
    onEnd: jest.fn(),
  };
  speaker.speak(request);
  await flushPromises();
  return { ...output, speaker, request, startedNumbers };
}

async function repeatAction(count, action) {
  for (let index = 0; index < count; index += 1) {
    action();
    await flushPromises();
  }
}

it('plays a WAV file that has sound', async () => {
  const { files, playlist } = await speakTexts([HEBREW]);

  const samples = new Int16Array(files.get(playlist.uris[0]).slice(44).buffer);

  expect(playlist.playing).toBe(true);
  expect(samples.some((sample) => sample > 5000)).toBe(true);
});

it('starts after one phrase, and puts the following phrases in one clip', async () => {
  const { playlist } = await speakTexts([{ ...HEBREW, text: 'אָמֵן. אָמֵן. אָמֵן. אָמֵן.' }]);

  expect(playlist.uris).toHaveLength(2);
});

it('reports an utterance and shows it on the lock screen when its clip starts', async () => {
  const { playlist, startedNumbers } = await speakTexts([HEBREW, HEBREW, HEBREW]);

  await repeatAction(1, playlist.finishClip);

  expect(startedNumbers).toEqual([1, 2]);
  expect(playlist.metadata).toEqual({ title: 'Genesis 1', artist: 'Verse 2' });
});

it('keeps five minutes queued, refilling from the events of the playlist', async () => {
  const { playlist } = await speakTexts(Array(40).fill(LONG_ENGLISH));
  expect(playlist.uris).toHaveLength(16);

  await repeatAction(2, playlist.finishClip);

  expect(playlist.uris).toHaveLength(18);
});

it('ends after the last clip has played', async () => {
  const { playlist, request } = await speakTexts([HEBREW, HEBREW]);

  await repeatAction(2, playlist.finishClip);

  expect(request.onEnd.mock.calls).toEqual([[undefined]]);
});

it('plays the queued audio before it reports a failure', async () => {
  const error = new Error('offline');
  const { playlist, request } = await speakTexts([HEBREW, error]);
  expect(request.onEnd).not.toHaveBeenCalled();

  await repeatAction(1, playlist.finishClip);

  expect(request.onEnd.mock.calls).toEqual([[error]]);
});

it('continues if a failed read succeeds by the time the audio runs out', async () => {
  const texts = [HEBREW, new Error('offline')];
  const { playlist, startedNumbers } = await speakTexts(texts);
  texts[1] = HEBREW;

  await repeatAction(1, playlist.finishClip);

  expect(startedNumbers).toEqual([1, 2]);
  expect(playlist.playing).toBe(true);
});

it('speaks English over a silent clip, and advances when the system voice is done', async () => {
  const { playlist, englishVoice, startedNumbers } = await speakTexts([ENGLISH, HEBREW]);
  expect([englishVoice.speech.text, playlist.playing]).toEqual(['Amen.', true]);

  await repeatAction(1, () => englishVoice.speech.onEnd(false));

  expect(startedNumbers).toEqual([1, 2]);
});

it('silences the system voice when the system pauses the playlist', async () => {
  const { playlist, englishVoice, request } = await speakTexts([ENGLISH]);

  await repeatAction(1, playlist.pause);

  expect(englishVoice.speech).toBeUndefined();
  expect(request.onProgress).toHaveBeenLastCalledWith(false);
});

it('repeats the English text when the lock screen resumes', async () => {
  const { playlist, englishVoice } = await speakTexts([ENGLISH]);
  await repeatAction(1, playlist.pause);

  await repeatAction(1, playlist.play);

  expect(englishVoice.speech.text).toBe('Amen.');
});

it.each([
  ['android', 1],
  ['ios', 0],
])('on %s reports an unloaded player as stopped by the system %i times', async (platform, expectedCount) => {
  const platformProperty = jest.replaceProperty(Platform, 'OS', platform);
  const { playlist, request } = await speakTexts([HEBREW]);

  await repeatAction(1, playlist.unload);
  platformProperty.restore();

  expect(request.onSystemStop).toHaveBeenCalledTimes(expectedCount);
});

it('deletes all but the last ten played clips', async () => {
  const { playlist, files } = await speakTexts(Array(15).fill(HEBREW));

  await repeatAction(14, playlist.finishClip);

  expect(files.size).toBe(11);
});

it('never lets Previous on the lock screen reach a deleted file', async () => {
  const { playlist, files, startedNumbers } = await speakTexts(Array(15).fill(HEBREW));
  await repeatAction(14, playlist.finishClip);

  await repeatAction(14, () => playlist.skipTo(Math.max(0, playlist.currentIndex - 1)));

  expect(startedNumbers.at(-1)).toBe(5);
  expect(playlist.uris.filter((uri) => !files.has(uri))).toEqual([]);
});

it('deletes every file and leaves the lock screen when it stops', async () => {
  const { speaker, playlist, files } = await speakTexts([HEBREW, ENGLISH, HEBREW]);

  await repeatAction(1, () => speaker.stop());

  expect(files.size).toBe(0);
  expect(playlist).toMatchObject({ playing: false, metadata: undefined, isReleased: true });
});

it('reports a voice pack that cannot be parsed', async () => {
  const { speaker, request } = await speakTexts([HEBREW]);

  await repeatAction(1, () => speaker.speak({ ...request, voicePackBytes: new Uint8Array(64) }));

  expect(request.onEnd).toHaveBeenCalledWith(expect.any(Error));
});
