export type BackupErrorCode = 'notBackup' | 'damaged' | 'newerVersion' | 'tooLarge';

/** A backup that cannot be read or written, for a cause that lies in its content. */
export class BackupError extends Error {
  readonly code: BackupErrorCode;

  constructor(code: BackupErrorCode, message: string, cause?: unknown) {
    super(message, { cause });
    this.code = code;
  }
}
