import { createYielder } from '@/domain/timeSlice';

export interface TaskOptions {
  signal: AbortSignal;
  /** Receives a whole percentage, each time that it changes. */
  onProgress: (percent: number) => void;
}

/** The progress, cancellation and time slices of one pass over a backup. */
export class BackupTask {
  private readonly options: TaskOptions;
  private readonly totalByteCount: number;
  private readonly yieldIfDue = createYielder();
  private byteCount = 0;
  private percent = 0;

  constructor(options: TaskOptions, totalByteCount: number) {
    this.options = options;
    this.totalByteCount = Math.max(1, totalByteCount);
  }

  /** Call it after each short step. Rejects once the task is cancelled. */
  async completeStep(byteCount = 0): Promise<void> {
    this.byteCount += byteCount;
    const percent = Math.min(100, Math.floor((100 * this.byteCount) / this.totalByteCount));
    if (percent !== this.percent) this.options.onProgress(percent);
    this.percent = percent;
    await this.yieldIfDue();
    if (this.options.signal.aborted) throw new Error('backup task was cancelled');
  }
}
