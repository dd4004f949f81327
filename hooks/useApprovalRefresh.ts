import { useQuery } from '@tanstack/react-query';

import { useScanLibrary } from '@/context/ScansContext';
import { useServices } from '@/context/ServicesContext';
import type { Scan } from '@/domain/scans/scan';
import { refreshApproval } from '@/services/scans/approvals';

interface ApprovalRefresh {
  refresh: () => void;
  status: 'checking' | 'checked' | 'failed';
}

/** Asks for the publisher's answer about `scan` when the screen opens, if the scan was sent. */
export function useApprovalRefresh(scan: Scan | undefined): ApprovalRefresh {
  const { api } = useServices();
  const { store } = useScanLibrary();
  const { refetch, isFetching, isError } = useQuery({
    queryKey: ['approval', scan?.id],
    queryFn: async () => (scan ? refreshApproval(api, store, scan).then(() => null) : null),
    staleTime: 0,
  });
  const settledStatus = isError ? 'failed' : 'checked';
  return { refresh: () => void refetch(), status: isFetching ? 'checking' : settledStatus };
}
