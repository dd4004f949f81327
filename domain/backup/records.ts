import { z } from 'zod';

import { MAX_LAYER_COUNT, MAX_SCAN_PAGE_COUNT } from '@/constants/limits';
import { cycleSchema } from '@/domain/cycles/cycle';
import { keyBindingSchema } from '@/domain/keys/keyBinding';
import { libraryEditSchema } from '@/domain/library/arrangement';
import { positionSchema } from '@/domain/reader/position';
import { visitSchema } from '@/domain/reader/visit';
import { listeningPositionSchema } from '@/domain/speech/playback/position';

import { BackupError } from './errors';
import { checkLimit, MAX_RECORD_COUNT, parseDocument } from './format';
import { scanPageRowSchema, scanRowSchema } from './scanRows';

function defineRecord<Kind extends string, Row>(kind: Kind, rowSchema: z.ZodType<Row>) {
  return z.object({ kind: z.literal(kind), row: rowSchema });
}

/** One line of the records entry: a row of one table. */
const recordSchema = z.discriminatedUnion('kind', [
  // `parseSettings` replaces an invalid value with its default.
  defineRecord('setting', z.object({ key: z.string(), value: z.unknown() })),
  defineRecord(
    'cycle',
    cycleSchema.refine(({ layers }) => layers[0]?.kind === 'base' && layers.length <= MAX_LAYER_COUNT),
  ),
  defineRecord('keyBinding', keyBindingSchema),
  defineRecord(
    'bookmark',
    positionSchema
      .pick({ bookId: true, sectionId: true, paragraphIndex: true, ref: true, refHe: true })
      .extend({ id: z.string(), label: z.string(), createdAt: z.iso.datetime() }),
  ),
  defineRecord('position', positionSchema.omit({ portion: true })),
  defineRecord(
    'portionPosition',
    z.object({ key: z.string(), position: positionSchema, updatedAt: z.iso.datetime() }),
  ),
  defineRecord(
    'listeningPosition',
    z.object({ bookId: z.string(), position: listeningPositionSchema, updatedAt: z.int() }),
  ),
  defineRecord('visit', visitSchema),
  defineRecord('libraryEdit', libraryEditSchema.extend({ id: z.int32().positive() })),
  defineRecord('scan', scanRowSchema),
  defineRecord('scanPage', scanPageRowSchema),
]);

export type BackupRecord = z.infer<typeof recordSchema>;
export type RecordKind = BackupRecord['kind'];
export type RecordCounts = Partial<Record<RecordKind, number>>;

function getPrimaryKey({ kind, row }: BackupRecord): string | number {
  switch (kind) {
    case 'setting':
    case 'portionPosition':
      return row.key;
    case 'cycle':
      return row.slot;
    case 'keyBinding':
      return row.keyName;
    case 'position':
    case 'listeningPosition':
      return row.bookId;
    default:
      return row.id;
  }
}

/** Parses the lines of one backup in order, and checks each against those before it. */
export class RecordParser {
  readonly counts: RecordCounts = {};
  /** The files to which the parsed pages refer. */
  readonly pageFileNames = new Set<string>();

  private readonly recordKeys = new Set<string>();
  private readonly pageCountsByScanId = new Map<string, number>();

  parseLine(line: string): BackupRecord {
    const lineNumber = this.recordKeys.size + 1;
    checkLimit('record count', lineNumber, MAX_RECORD_COUNT);
    const record = parseDocument(recordSchema, line, `record ${lineNumber}`);
    const recordKey = `${record.kind} ${getPrimaryKey(record)}`;
    if (this.recordKeys.has(recordKey)) throw new BackupError('damaged', `${recordKey} occurs twice`);
    this.recordKeys.add(recordKey);
    this.counts[record.kind] = (this.counts[record.kind] ?? 0) + 1;
    if (record.kind === 'scan') this.pageCountsByScanId.set(record.row.id, 0);
    if (record.kind === 'scanPage') this.addPage(record.row.scanId, record.row.fileName);
    return record;
  }

  private addPage(scanId: string, fileName: string): void {
    const pageCount = this.pageCountsByScanId.get(scanId);
    if (pageCount === undefined) throw new BackupError('damaged', `a page precedes its scan ${scanId}`);
    if (pageCount >= MAX_SCAN_PAGE_COUNT) {
      throw new BackupError('damaged', `scan ${scanId} has more than ${MAX_SCAN_PAGE_COUNT} pages`);
    }
    this.pageCountsByScanId.set(scanId, pageCount + 1);
    this.pageFileNames.add(fileName);
  }
}
