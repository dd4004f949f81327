import { screen, waitFor } from '@testing-library/react-native';

import { launchApp, pressButton, pressButtons } from '../driver';
import { createPhone } from '../fakes/phone';

async function openSpeechSettings(phone = createPhone()) {
  await launchApp(phone);
  await pressButtons('Settings', /^Read aloud,/);
  return phone;
}

it('plays a sample with the pack of the chosen accent', async () => {
  const phone = await openSpeechSettings();

  await pressButtons('Chassidish, Accent', 'Download the voice', 'Play a sample');

  await waitFor(() => expect(phone.speaker.utterances).toHaveLength(1));
  expect(Buffer.from(phone.speaker.request.voicePackBytes).toString('ascii', 0, 10)).toBe('chassidish');
});

it('shows the progress of the download, and pauses and resumes it', async () => {
  const phone = await openSpeechSettings();
  phone.speech.stallOffset = 200_000;
  await pressButton('Download the voice');
  await screen.findByLabelText('50%, Downloading the voice');
  await pressButton('Pause');
  phone.speech.releaseTransfer();

  await pressButton('Resume');

  expect(await screen.findByLabelText('Litvish voice, On your phone, 0.4 MB')).toBeOnTheScreen();
});

it('removes the voice after asking', async () => {
  const phone = await openSpeechSettings();

  await pressButtons('Download the voice', 'Remove the voice', 'Remove');

  expect(await screen.findByRole('button', { name: 'Download the voice' })).toBeOnTheScreen();
  expect(phone.speech.voiceFileStore.files.size).toBe(0);
});

it('counts the voice in Storage', async () => {
  await openSpeechSettings();

  await pressButtons('Download the voice', 'Back', /^Storage/);

  expect(await screen.findByLabelText('Voices for reading aloud, 0.4 MB')).toBeOnTheScreen();
  expect(screen.getByLabelText('All downloads, 0.4 MB')).toBeOnTheScreen();
});

it('shows the licence before the download', async () => {
  await openSpeechSettings();

  await pressButton(/^Voice licence/);

  expect(await screen.findByText('GPL-2.0-or-later')).toBeOnTheScreen();
});
