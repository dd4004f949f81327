import { z } from 'zod';

import { getNextRevision } from '@/domain/scans/revisionNumber';
import {
  BLOCK_KINDS,
  PAGE_STATES,
  SCAN_LANGUAGES,
  SEND_STATES,
  type PageFailure,
  type SendState,
} from '@/domain/scans/scan';

const indexSchema = z.int32().nonnegative();

/** A scan's id is part of the name of its upload file, so no other string may pass. */
const SCAN_ID_PATTERN = /^scan-[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/;

/** A record, so that a new failure code fails the type check until it is listed here. */
const PAGE_FAILURES: { [Code in PageFailure]: Code } = {
  corruptImage: 'corruptImage',
  imageTooLarge: 'imageTooLarge',
  corruptPdf: 'corruptPdf',
  encryptedPdf: 'encryptedPdf',
  pdfTooLarge: 'pdfTooLarge',
  tooManyPages: 'tooManyPages',
  recognitionFailed: 'recognitionFailed',
};

export const scanRowSchema = z.object({
  id: z.string().regex(SCAN_ID_PATTERN),
  title: z.string(),
  language: z.enum(SCAN_LANGUAGES),
  revision: z.int().nonnegative(),
  isPaused: z.boolean(),
  sendState: z.enum(SEND_STATES).nullable(),
  sentRevision: z.int().nonnegative().nullable(),
  createdAt: z.iso.datetime(),
});

const blockSchema = z.object({
  id: indexSchema,
  kind: z.enum(BLOCK_KINDS),
  text: z.string(),
  doubtfulWords: z.array(z.object({ start: indexSchema, end: indexSchema })),
  // JSON stores a size that is not finite as null.
  headingStyle: z.object({ relativeSize: z.number().catch(1) }).nullable(),
});

export const scanPageRowSchema = z.object({
  id: z.int32().positive(),
  scanId: z.string(),
  fileName: z.string(),
  pdfPageIndex: indexSchema.nullable(),
  state: z.enum(PAGE_STATES),
  attemptCount: indexSchema,
  failure: z.enum(PAGE_FAILURES).nullable(),
  quality: z
    .object({
      legibility: z.enum(['readable', 'unclear', 'noText']),
      cutOffEdges: z.array(z.enum(['top', 'bottom', 'left', 'right'])),
    })
    .nullable(),
  quarterTurns: z.literal([0, 1, 2, 3]),
  endsMidParagraph: z.boolean(),
  blocks: z.array(blockSchema),
});

type ScanRow = z.infer<typeof scanRowSchema>;

const DELIVERED_STATES: (SendState | null)[] = ['sent', 'approved', 'declined'];

/**
 * A file is neither consent to send nor proof of approval. A scan that the publisher has received keeps its
 * revision, and the server is asked again for the answer. Any other is unsent, under a revision newer than any
 * that the server may have received since the backup.
 */
export function resetSendState(scan: ScanRow, now: Date): ScanRow {
  const isDelivered = scan.sentRevision === scan.revision && DELIVERED_STATES.includes(scan.sendState);
  return isDelivered
    ? { ...scan, sendState: 'sent' }
    : { ...scan, sendState: null, sentRevision: null, revision: getNextRevision(scan.revision, now) };
}
