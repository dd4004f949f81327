import { useTapGesture, type TapGesture } from 'react-native-gesture-handler';

/** The two-finger double tap when no screen reader is on. */
export function useReadAloudGesture(toggleSpeech: () => void): TapGesture {
  return useTapGesture({
    testID: 'readAloudTap',
    minPointers: 2,
    numberOfTaps: 2,
    onActivate: () => toggleSpeech(),
  });
}
