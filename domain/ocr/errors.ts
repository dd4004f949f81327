export type ScanInputErrorCode =
  'corruptImage' | 'imageTooLarge' | 'corruptPdf' | 'encryptedPdf' | 'pdfTooLarge' | 'tooManyPages';

/** A file that cannot be recognised, for a cause that the user can correct. */
export class ScanInputError extends Error {
  constructor(
    readonly code: ScanInputErrorCode,
    message: string,
  ) {
    super(message);
    this.name = 'ScanInputError';
  }
}
