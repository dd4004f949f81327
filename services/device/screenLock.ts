import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

export interface ScreenLock {
  /** Stops or allows the automatic lock, which would suspend the app in the middle of long work. */
  setAutoLockDisabled(isDisabled: boolean): void;
}

export const systemScreenLock: ScreenLock = {
  setAutoLockDisabled(isDisabled) {
    (isDisabled ? activateKeepAwakeAsync() : deactivateKeepAwake()).catch((error: unknown) =>
      console.warn(`the automatic lock was not set to disabled=${isDisabled}`, error),
    );
  },
};
