import { useMutation } from '@tanstack/react-query';

import { useScanLibrary } from '@/context/ScansContext';
import { useServices } from '@/context/ServicesContext';
import { ScanInputError, type ScanInputErrorCode } from '@/domain/ocr/errors';

export interface PdfImport {
  importPdf: () => void;
  isImporting: boolean;
  failure: ScanInputErrorCode | 'importFailed' | undefined;
}

/** Lets the user pick a PDF, and adds its pages to the scan with `scanId`. */
export function usePdfImport(scanId: string, onImported: () => void): PdfImport {
  const { filePicker } = useServices();
  const { importer } = useScanLibrary();
  const { mutate, isPending, error } = useMutation({
    networkMode: 'always',
    async mutationFn() {
      const file = await filePicker.pickFile(['application/pdf']);
      if (file) await importer.addPdf(scanId, file);
      return !!file;
    },
  });
  const failure = error instanceof ScanInputError ? error.code : 'importFailed';
  return {
    importPdf: () => mutate(undefined, { onSuccess: (isImported) => isImported && onImported() }),
    isImporting: isPending,
    failure: error ? failure : undefined,
  };
}
