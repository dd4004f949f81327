// The file format of downloads, which docs/downloads.md specifies.
import { DecodeUTF8, Inflate } from 'fflate';

import type { Comment, Paragraph, QuotedVerse, Section, TextSpan } from '@/domain/library/types';

export const HEADER_BYTE_COUNT = 8;
export const CONTENTS_KEY = '@contents';

const SIGNATURE = 'NKD1';
const SLICE_BYTE_COUNT = 8 * 1024;

/** By key: the block's offset from the end of the index, and its byte count. */
export type BlockIndex = Record<string, [offset: number, byteCount: number]>;

type Commentary = Section['commentaries'][number];
type PackedSpan = [gap: number, length: number, style: TextSpan['style']];
type SpanField = 'spansHe' | 'spansEn';
type Packed<Text> = Omit<Text, SpanField> & Record<SpanField, PackedSpan[]>;

export interface PackedSection extends Omit<Section, 'paragraphs' | 'quotedVerses'> {
  paragraphs: Packed<Paragraph>[];
  quotedVerses: Packed<QuotedVerse>[];
}

export interface PackedCommentary extends Omit<Commentary, 'comments'> {
  comments: Packed<Comment>[];
}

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

export function unpackSection(section: PackedSection, commentaries: PackedCommentary[]): Section {
  return {
    ...section,
    paragraphs: section.paragraphs.map(unpackText),
    quotedVerses: section.quotedVerses.map(unpackText),
    commentaries: commentaries.map((commentary) => ({
      ...commentary,
      comments: commentary.comments.map(unpackText),
    })),
  };
}

function unpackText<Text extends Record<SpanField, PackedSpan[]>>(
  text: Text,
): Omit<Text, SpanField> & Record<SpanField, TextSpan[]> {
  return { ...text, spansHe: unpackSpans(text.spansHe), spansEn: unpackSpans(text.spansEn) };
}

function unpackSpans(packedSpans: PackedSpan[]): TextSpan[] {
  let end = 0;
  return packedSpans.map(([gap, length, style]) => {
    const start = end + gap;
    end = start + length;
    return { start, end, style };
  });
}
