export const SLEEP_MINUTES = [15, 30, 45, 60] as const;

const MINUTE_MS = 60_000;

export type SleepTimer =
  { kind: 'off' | 'sectionEnd' } | { kind: 'duration'; minutes: number; remainingMs: number };

export const NO_SLEEP_TIMER: SleepTimer = { kind: 'off' };

export function createDurationTimer(minutes: number): SleepTimer {
  return { kind: 'duration', minutes, remainingMs: minutes * MINUTE_MS };
}

export function getRemainingMinutes(timer: SleepTimer): number | undefined {
  return timer.kind === 'duration' ? Math.ceil(timer.remainingMs / MINUTE_MS) : undefined;
}
