import { createAudioPlaylist, setAudioModeAsync, type AudioPlaylist } from 'expo-audio';

/** The status events are the sleep timer's clock. */
const STATUS_INTERVAL_MS = 1000;

export async function openExpoPlaylist(): Promise<AudioPlaylist> {
  await setAudioModeAsync({
    shouldPlayInBackground: true,
    playsInSilentMode: true,
    // With `doNotMix`, another app's music would resume at every skip, when the playlist is briefly empty.
    interruptionMode: 'doNotMixPersistent',
  });
  return createAudioPlaylist({ updateInterval: STATUS_INTERVAL_MS });
}
