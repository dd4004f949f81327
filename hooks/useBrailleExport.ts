import { useEffect, useRef, useState } from 'react';

import { useServices } from '@/context/ServicesContext';
import { useSettings } from '@/context/SettingsContext';
import { createBrailleExport, formatExportFileName, type ExportFormat } from '@/domain/braille/export';
import { listCommentatorIds, type Cycle } from '@/domain/cycles/cycle';
import { getBookMarkOptions } from '@/domain/settings/settings';
import { bracketInstructions } from '@/domain/text/instructions';
import { formatCredits, formatLayerName } from '@/i18n/formatters';
import { loadSection } from '@/services/library/sections';

import { useSectionSources } from './useSectionSources';

const MIME_TYPES: Record<ExportFormat, string> = { brf: 'text/plain', pef: 'application/x-pef+xml' };

/** Sections that are not on the phone are fetched this many at a time. */
const BATCH_SIZE = 4;

interface ExportRequest {
  format: ExportFormat;
  bookId: string;
  /** In the language of the text. */
  title: string;
  /** The title in the interface language, which names the file. */
  fileTitle: string;
  identifier: string;
  sections: { id: string; heading: string }[];
  cycle: Cycle;
}

type ExportState =
  | { status: 'idle' }
  | { status: 'running'; finishedCount: number; sectionCount: number }
  | { status: 'failed'; error: Error };

interface BrailleExport {
  state: ExportState;
  startExport: (request: ExportRequest) => void;
  cancelExport: () => void;
}

function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

/** Builds a BRF or PEF file one section at a time, and opens the share sheet. Leaving the screen cancels it. */
export function useBrailleExport(): BrailleExport {
  const { fileSharer } = useServices();
  const sources = useSectionSources();
  const { settings } = useSettings();
  const [state, setState] = useState<ExportState>({ status: 'idle' });
  const controllerRef = useRef<AbortController>(undefined);
  useEffect(() => () => controllerRef.current?.abort(), []);

  async function runExport(request: ExportRequest, signal: AbortSignal): Promise<void> {
    const { format, title, sections, cycle } = request;
    const { textLang, cellsPerLine, linesPerPage } = settings;
    const file = createBrailleExport({
      format,
      title,
      textLang,
      cellsPerLine,
      linesPerPage,
      identifier: request.identifier,
      language: textLang,
      chartName: settings.brailleChart,
      marks: getBookMarkOptions(settings, request.bookId),
      layers: cycle.layers,
      formatLayerName: (layer) => formatLayerName(layer, textLang),
    });
    const commentatorIds = listCommentatorIds([cycle]);
    const creditLines: string[] = [];
    for (let start = 0; start < sections.length; start += BATCH_SIZE) {
      setState({ status: 'running', finishedCount: start, sectionCount: sections.length });
      const batch = await Promise.all(
        sections.slice(start, start + BATCH_SIZE).map(async ({ id, heading }) => ({
          heading,
          section: await loadSection(sources, id, commentatorIds),
        })),
      );
      for (const { section, heading } of batch) {
        await yieldToEventLoop();
        if (signal.aborted) return;
        file.addSection(bracketInstructions(section), heading);
        // Editions are credited in English, the one language in which every edition has a title.
        creditLines.push(...formatCredits(section, cycle.layers, 'en'));
      }
    }
    const content = file.finish(creditLines);
    setState({ status: 'idle' });
    await fileSharer.shareFile({
      name: formatExportFileName(request.fileTitle, format),
      mimeType: MIME_TYPES[format],
      content,
    });
  }

  return {
    state,
    startExport(request) {
      const controller = new AbortController();
      controllerRef.current = controller;
      runExport(request, controller.signal).catch((error: Error) => {
        if (!controller.signal.aborted) setState({ status: 'failed', error });
      });
    },
    cancelExport() {
      controllerRef.current?.abort();
      setState({ status: 'idle' });
    },
  };
}
