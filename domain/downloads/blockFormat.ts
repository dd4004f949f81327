// The file format of downloads, which docs/downloads.md specifies.
import { DecodeUTF8, Inflate } from 'fflate';

import type { TextSpan } from '@/domain/library/types';

export const HEADER_BYTE_COUNT = 8;
export const CONTENTS_KEY = '@contents';

const SIGNATURE = 'NKD1';
const SLICE_BYTE_COUNT = 8 * 1024;
const TABLE_NAMES = ['paragraphs', 'quotedVerses', 'comments'];

/** By key: the block's offset from the end of the index, its byte count, and the document's index in it. */
export type BlockIndex = Record<string, [offset: number, byteCount: number, documentIndex: number]>;

type Fields = Record<string, unknown>;
type Column = [tableName: string, fieldName: string, values: unknown[]];
type PackedSpan = [gap: number, length: number, style: TextSpan['style']];

/** In place of each table, a document has its row count. The columns hold the rows of all documents in order. */
export type Block = [documents: Fields[], ...columns: Column[]];

/** Returns the byte count of the index, which follows `header`. */
export function parseHeader(header: Uint8Array): number {
  const signature = String.fromCharCode(...header.subarray(0, SIGNATURE.length));
  if (header.length !== HEADER_BYTE_COUNT || signature !== SIGNATURE) {
    throw new Error(`file does not start with a ${SIGNATURE} header`);
  }
  return new DataView(header.buffer, header.byteOffset).getUint32(SIGNATURE.length, true);
}

/** Yields the JSON text of `block` in parts, so that the caller can release the thread between them. */
export function* inflateBlock(block: Uint8Array): Generator<string> {
  let text = '';
  const decoder = new DecodeUTF8((part) => (text += part));
  const inflater = new Inflate((bytes, isFinal) => decoder.push(bytes, isFinal));
  for (let start = 0; start < block.length; start += SLICE_BYTE_COUNT) {
    const end = start + SLICE_BYTE_COUNT;
    inflater.push(block.subarray(start, end), end >= block.length);
    yield text;
    text = '';
  }
}

/** Returns the document at `documentIndex` as the API serves it. */
export function unpackDocument([documents, ...columns]: Block, documentIndex: number): unknown {
  const document = { ...documents[documentIndex] };
  for (const tableName of TABLE_NAMES.filter((name) => name in document)) {
    const firstRowIndex = documents
      .slice(0, documentIndex)
      .reduce((sum, other) => sum + Number(other[tableName]), 0);
    const tableColumns = columns.filter(([name]) => name === tableName);
    document[tableName] = Array.from({ length: Number(document[tableName]) }, (_, index) =>
      unpackRow(tableColumns, firstRowIndex + index),
    );
  }
  return document;
}

function unpackRow(columns: Column[], rowIndex: number): Fields {
  const row: Fields = {};
  for (const [, fieldName, values] of columns) {
    const value = values[rowIndex];
    row[fieldName] =
      fieldName === 'spansHe' || fieldName === 'spansEn' ? unpackSpans(value as PackedSpan[]) : value;
  }
  return row;
}

function unpackSpans(packedSpans: PackedSpan[]): TextSpan[] {
  let end = 0;
  return packedSpans.map(([gap, length, style]) => {
    const start = end + gap;
    end = start + length;
    return { start, end, style };
  });
}
