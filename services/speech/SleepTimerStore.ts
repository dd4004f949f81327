import { getRemainingMinutes, NO_SLEEP_TIMER, type SleepTimer } from '@/domain/speech/playback/sleepTimer';
import type { Observable } from '@/services/device/observable';
import { createObservableValue } from '@/services/device/observableValue';

const MAX_REPORT_INTERVAL_MS = 60_000;

/** Counts listening time from the speaker's progress reports, and publishes it once a minute. */
export class SleepTimerStore implements Observable<SleepTimer> {
  private readonly timer = createObservableValue<SleepTimer>(NO_SLEEP_TIMER);
  private remainingMs = 0;
  private lastReportTime: number | undefined;

  readonly getValue = this.timer.getValue;
  readonly subscribe = this.timer.subscribe;

  setTimer(timer: SleepTimer): void {
    this.remainingMs = timer.kind === 'duration' ? timer.remainingMs : 0;
    this.lastReportTime = undefined;
    this.timer.setValue(timer);
  }

  /** Returns true, and turns the timer off, when its time is up. */
  recordProgress(isPlaying: boolean): boolean {
    const timer = this.getValue();
    if (timer.kind !== 'duration') return false;
    const now = Date.now();
    // An interruption can suspend the app before it reports the pause, so a long gap is not counted.
    this.remainingMs -= Math.min(now - (this.lastReportTime ?? now), MAX_REPORT_INTERVAL_MS);
    this.lastReportTime = isPlaying ? now : undefined;
    if (this.remainingMs <= 0) {
      this.setTimer(NO_SLEEP_TIMER);
      return true;
    }
    const updatedTimer = { ...timer, remainingMs: this.remainingMs };
    if (getRemainingMinutes(updatedTimer) !== getRemainingMinutes(timer)) this.timer.setValue(updatedTimer);
    return false;
  }

  /** Returns true, and turns the timer off, if it was set for the end of the section. */
  recordSectionEnd(): boolean {
    if (this.getValue().kind !== 'sectionEnd') return false;
    this.setTimer(NO_SLEEP_TIMER);
    return true;
  }
}
