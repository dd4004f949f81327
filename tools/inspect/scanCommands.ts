import { open } from 'node:fs/promises';

import type { Command } from 'commander';

import type { PageTranscript } from '@/domain/ocr/composePage';
import { transcribePage } from '@/domain/ocr/recognizer';
import type { PageSource, RecognitionRuntime } from '@/domain/ocr/types';

import { printRecords } from './output';

/** A PDF's signature may be anywhere in its first kilobyte. */
const SIGNATURE_RANGE_BYTES = 1024;

async function isPdfFile(path: string): Promise<boolean> {
  const file = await open(path);
  try {
    const { buffer } = await file.read(Buffer.alloc(SIGNATURE_RANGE_BYTES));
    return buffer.includes('%PDF-') || path.toLowerCase().endsWith('.pdf');
  } finally {
    await file.close();
  }
}

async function listPageSources(runtime: RecognitionRuntime, uri: string): Promise<PageSource[]> {
  if (!(await isPdfFile(uri))) return [{ kind: 'image', uri }];
  const { pageCount } = await runtime.renderPdfPage(uri, 0, 16);
  return Array.from({ length: pageCount }, (_, pageIndex) => ({ kind: 'pdf', uri, pageIndex }));
}

export function listPageRecords({ header, blocks, footer }: PageTranscript, isBodyOnly: boolean): string[] {
  const body = blocks.map((block) => block.text);
  return isBodyOnly ? body : [...header, ...body, ...footer];
}

export function addScanCommands(program: Command): void {
  program
    .command('recognize-text <FILE>')
    .description('print the paragraphs of a PNG, JPEG or PDF file')
    .option('--body-only', 'leave out running heads, page numbers and catchwords, as a scanned book does')
    .action(async (path: string, { bodyOnly = false }: { bodyOnly?: boolean }) => {
      // Imported here so that the other commands do not load the native libraries.
      const runtime = (await import('../ocr/nodeRuntime')).createNodeRuntime();
      const failures: string[] = [];
      let hasText = false;
      for (const source of await listPageSources(runtime, path)) {
        try {
          const page = await transcribePage(runtime, source);
          hasText ||= page.quality.legibility !== 'noText';
          printRecords(listPageRecords(page, bodyOnly));
        } catch (error) {
          failures.push(error instanceof Error ? error.message : String(error));
        }
      }
      if (failures.length > 0) throw new Error(failures.join('\n'));
      if (!hasText) throw new Error('No Hebrew text found');
    });
}
