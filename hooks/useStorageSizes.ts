import { useQuery } from '@tanstack/react-query';

import { useDatabase, useServices } from '@/context/ServicesContext';
import { useSpeechValue } from '@/context/SpeechContext';
import type { FileStore } from '@/services/downloads/types';
import { measureCacheBytes } from '@/services/storage/cachedDocuments';
import { measureVowelBytes } from '@/services/storage/vowels';

interface StorageSizes {
  cacheBytes: number;
  voiceBytes: number;
  vowelBytes: number;
  /** The photos and PDF files that scans were made from. */
  scanBytes: number;
}

async function measureFileBytes(fileStore: FileStore): Promise<number> {
  const fileNames = await fileStore.listFileNames();
  const sizes = await Promise.all(fileNames.map((fileName) => fileStore.getFileSize(fileName)));
  return sizes.reduce((sum, size) => sum + size, 0);
}

/** Returns the sizes of everything stored apart from downloaded books. Each is 0 until it has been measured. */
export function useStorageSizes(): StorageSizes {
  const database = useDatabase();
  const { scanFileStore } = useServices();
  const voiceDownloads = Object.values(useSpeechValue(({ voices }) => voices.downloads));
  const { data } = useQuery({
    queryKey: ['storageSizes'],
    queryFn: () =>
      Promise.all([
        measureCacheBytes(database),
        measureVowelBytes(database),
        measureFileBytes(scanFileStore),
      ]),
    staleTime: 0,
  });
  const [cacheBytes, vowelBytes, scanBytes] = data ?? [0, 0, 0];
  const voiceBytes = voiceDownloads.reduce((sum, download) => sum + (download?.downloadedBytes ?? 0), 0);
  return { cacheBytes, voiceBytes, vowelBytes, scanBytes };
}
