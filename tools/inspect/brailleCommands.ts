import { Option, type Command } from 'commander';

import { CHART_NAMES, type ChartName } from '@/domain/braille/charts';
import {
  createBrailleExport,
  DEFAULT_PAGE_SIZE,
  EXPORT_FORMATS,
  type ExportFormat,
} from '@/domain/braille/export';
import { createTranslator } from '@/domain/braille/translate';
import { BASE_LAYER } from '@/domain/cycles/cycle';
import { findBookByRef } from '@/domain/library/catalog';
import type { SectionSummary } from '@/domain/library/types';
import { bracketInstructions } from '@/domain/text/instructions';
import { formatCredits, formatLayerName } from '@/i18n/formatters';
import { fetchBookContents, fetchCatalog } from '@/services/api/books';
import { fetchSection } from '@/services/api/sections';

import { readInputLines } from './input';
import { api, normalizeRef, resolveSectionRef } from './library';
import { printRecords } from './output';

interface ExportScope {
  id: string;
  title: string;
  sections: SectionSummary[];
}

export function addBrailleCommands(program: Command): void {
  program
    .command('translate-braille')
    .description('print each line of standard input as Unicode braille cells')
    .addOption(new Option('--chart <CHART>').choices([...CHART_NAMES, 'ueb']).default('default'))
    .action(async ({ chart }: { chart: ChartName | 'ueb' }) => {
      printRecords((await readInputLines()).map(createTranslator(chart)));
    });
  program
    .command('export-braille')
    .description('print a section or a whole book as a braille file')
    .argument('<REF>', 'a section or a book, such as "Berakhot 2a" or "Genesis"')
    .addOption(new Option('--format <FORMAT>').choices(EXPORT_FORMATS).makeOptionMandatory())
    .action(exportBraille);
}

async function resolveExportScope(rawRef: string): Promise<ExportScope> {
  const ref = normalizeRef(rawRef);
  const catalog = await fetchCatalog(api);
  const book = findBookByRef(catalog, ref);
  if (book?.titleEn.length === ref.length) {
    const { sections } = await fetchBookContents(api, book.id);
    return { id: book.id, title: book.titleEn, sections };
  }
  const section = await resolveSectionRef(catalog, ref);
  return { id: section.id, title: section.ref, sections: [section] };
}

async function exportBraille(ref: string, { format }: { format: ExportFormat }): Promise<void> {
  const { id, title, sections } = await resolveExportScope(ref);
  const brailleExport = createBrailleExport({
    ...DEFAULT_PAGE_SIZE,
    format,
    chartName: 'default',
    marks: { vowelMode: 'full', showDots: true },
    textLang: 'he',
    layers: [BASE_LAYER],
    formatLayerName: (layer) => formatLayerName(layer, 'en'),
    title,
    identifier: id,
    language: 'he',
  });
  const creditLines: string[] = [];
  for (const summary of sections) {
    const section = await fetchSection(api, summary.id, []);
    brailleExport.addSection(bracketInstructions(section), section.ref);
    creditLines.push(...formatCredits(section, [BASE_LAYER], 'en'));
  }
  process.stdout.write(brailleExport.finish(creditLines));
}
