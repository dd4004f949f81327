import { onlineManager, timeoutManager } from '@tanstack/react-query';
import { configure } from '@testing-library/react-native';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// Generous, because the first render in a file compiles much of React Native.
configure({ asyncUtilTimeout: 10_000 });

// The query cache's garbage collection timers must not keep a test process alive.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delay) => {
    const timer = setTimeout(callback, delay);
    timer.unref?.();
    return timer;
  },
  clearTimeout: (timer) => clearTimeout(timer),
  setInterval: (callback, delay) => setInterval(callback, delay),
  clearInterval: (timer) => clearInterval(timer),
});

afterEach(() => {
  jest.useRealTimers();
  jest.clearAllMocks();
  onlineManager.setOnline(true);
});
