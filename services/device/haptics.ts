import { selectionAsync } from 'expo-haptics';

export interface Haptics {
  playSelection(): void;
}

export const systemHaptics: Haptics = {
  playSelection: () => void selectionAsync(),
};
