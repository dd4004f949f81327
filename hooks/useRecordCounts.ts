import { useQuery } from '@tanstack/react-query';

import { useDatabase } from '@/context/ServicesContext';
import type { RecordCounts } from '@/domain/backup/records';
import { countRecords } from '@/services/storage/backupRecords';

/** Counts the user's data on this phone, each time that the caller mounts. Undefined until then. */
export function useRecordCounts(): RecordCounts | undefined {
  const database = useDatabase();
  return useQuery({ queryKey: ['recordCounts'], queryFn: () => countRecords(database), staleTime: 0 }).data;
}
