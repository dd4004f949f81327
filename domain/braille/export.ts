import type { Layer } from '@/domain/cycles/cycle';
import { listSectionSteps, type CycleSteps } from '@/domain/cycles/steps';
import { stripMarks, stripRichTextMarks, type MarkOptions } from '@/domain/hebrew/marks';
import { getOtherLanguage, type Language } from '@/domain/language';
import type { Paragraph, Section } from '@/domain/library/types';

import type { ChartName } from './charts';
import { BRF_FORMAT, PEF_FORMAT, type FileMetadata } from './fileFormats';
import { createPageLayout, type Alignment } from './pageLayout';
import { validatePageSize } from './pageSize';
import { splitByScript } from './scripts';
import { createTranslator } from './translate';

export { DEFAULT_PAGE_SIZE, PAGE_SIZE_LIMITS } from './pageSize';

export const EXPORT_FORMATS = ['brf', 'pef'] as const;

export type ExportFormat = (typeof EXPORT_FORMATS)[number];

interface BrailleExportOptions extends FileMetadata {
  format: ExportFormat;
  chartName: ChartName;
  marks: MarkOptions;
  textLang: Language;
  /** The first layer is the base text. */
  layers: readonly Layer[];
  formatLayerName(layer: Layer): string;
}

interface BrailleExport {
  /** Translates and lays out `section` from a new page. */
  addSection(section: Section, heading: string): void;
  /** Appends `creditLines`, without duplicates, and returns the file. Call it once. */
  finish(creditLines: readonly string[]): string;
}

/**
 * A binding holds about 100 double-sided sheets. A volume with this many pages ends before the next section
 * or, inside a long section, before the next paragraph. That count is odd, so that the page in progress is the
 * back of a sheet.
 */
const VOLUME_PAGE_THRESHOLDS = { section: 160, paragraph: 189 };

/** A heading needs a blank line, its own line and a line of text. */
const HEADING_LINE_COUNT = 3;

/** At three UTF-8 bytes each, this many characters and an extension fit a file name of 255 bytes. */
const MAX_FILE_NAME_LENGTH = 80;

/** Anything but ASCII letters, digits and safe punctuation, and the letters of the app's other scripts. */
const UNSAFE_FILE_NAME_PATTERN = /[^A-Za-z0-9(),'\-\u00C0-\u024F\u0591-\u05F4\u1E00-\u1EFF]+/g;

const RESERVED_FILE_NAME_PATTERN = /^(con|prn|aux|nul|com\d|lpt\d)?$/i;

function getParagraphHeading(paragraph: Paragraph, textLang: Language): string | null {
  const headings = { he: paragraph.headingHe, en: paragraph.headingEn };
  return headings[textLang] ?? headings[getOtherLanguage(textLang)];
}

/** Starts a BRF or PEF file. Each call of `addSection` does that section's work, so the caller can yield between them. */
export function createBrailleExport(options: BrailleExportOptions): BrailleExport {
  validatePageSize(options);
  const { title, marks, textLang, layers } = options;
  const fileFormat = options.format === 'brf' ? BRF_FORMAT : PEF_FORMAT;
  const translateText = createTranslator(options.chartName);
  let volumePages: string[] = [];
  const volumes = [volumePages];
  const layout = createPageLayout(options, (rows) => volumePages.push(fileFormat.formatPage(rows)));
  let sectionCount = 0;

  /** Hebrew and English share cells, so each script starts a new line. */
  function writeText(text: string, alignment: Alignment): void {
    const lines = text.split('\n').flatMap(splitByScript);
    lines.forEach((line, index) => {
      layout.writeCells(translateText(line), index > 0 && alignment === 'indented' ? 'flush' : alignment);
    });
  }

  function writeHeading(heading: string): void {
    layout.reserveLines(HEADING_LINE_COUNT);
    layout.writeBlankLine();
    writeText(stripMarks(heading, marks), 'centered');
  }

  function startVolumeIfFull(pageThreshold: number): void {
    if (volumePages.length < pageThreshold) return;
    layout.endSheet();
    volumePages = [];
    volumes.push(volumePages);
    writeHeading(`${title} (${volumes.length})`);
  }

  function writeParagraph(paragraph: Paragraph, steps: CycleSteps): void {
    startVolumeIfFull(VOLUME_PAGE_THRESHOLDS.paragraph);
    const heading = getParagraphHeading(paragraph, textLang);
    if (heading) writeHeading(heading);
    for (const { layer, commentIndex, blocks } of steps) {
      const label =
        layer.kind === 'base'
          ? `${paragraph.number} `
          : `${stripMarks(options.formatLayerName(layer), marks)}: `;
      blocks.forEach((block, blockIndex) => {
        const { text } = stripRichTextMarks(block, marks);
        writeText(commentIndex === 0 && blockIndex === 0 ? label + text : text, 'indented');
      });
    }
  }

  writeHeading(title);

  return {
    addSection(section, heading) {
      if (sectionCount > 0) {
        layout.endPage();
        startVolumeIfFull(VOLUME_PAGE_THRESHOLDS.section);
      }
      if (sectionCount > 0 || heading !== title) writeHeading(heading);
      sectionCount += 1;
      const paragraphSteps = listSectionSteps(section, layers, { textLang, granularity: 'whole' });
      section.paragraphs.forEach((paragraph, index) => {
        const steps = paragraphSteps[index];
        if (steps) writeParagraph(paragraph, steps);
      });
    },
    finish(creditLines) {
      const distinctLines = [...new Set(creditLines)];
      layout.writeBlankLine();
      for (const line of distinctLines) writeText(stripMarks(line, marks), 'indented');
      layout.endPage();
      // Both formats need a page, even when there is no text.
      if (volumePages.length === 0) volumePages.push(fileFormat.formatPage(['']));
      return fileFormat.formatFile(volumes, options, distinctLines);
    },
  };
}

/** Returns a file name for `title` that is valid on every file system and needs no directory. */
export function formatExportFileName(title: string, format: ExportFormat): string {
  const name = title.replace(UNSAFE_FILE_NAME_PATTERN, ' ').trim().slice(0, MAX_FILE_NAME_LENGTH).trim();
  return `${RESERVED_FILE_NAME_PATTERN.test(name) ? `Nekudot ${name}`.trim() : name}.${format}`;
}
