import type { Approval } from '@/domain/library/types';
import { getSendStatus, type Scan, type SendState } from '@/domain/scans/scan';
import { RequestError, type ApiClient } from '@/services/api/client';
import { fetchApproval } from '@/services/api/scans';
import { updateScan } from '@/services/storage/scans';

import type { ScanStore } from './ScanStore';

const UPLOADED_STATUSES: ReturnType<typeof getSendStatus>[] = ['sent', 'approved', 'declined'];

/** An answer about another revision, as after restoring an older backup, approves nothing here. */
export function convertApproval(scan: Scan, { state, revision }: Approval): SendState {
  if (revision !== scan.sentRevision) return 'declined';
  return state === 'pending' ? 'sent' : state;
}

/** Does nothing if the user has cancelled or sent another revision since `scan` was read. */
export function recordSendState(store: ScanStore, scan: Scan, sendState: SendState): Promise<void> {
  return store.applyWrite(async (database) => {
    if (store.findScan(scan.id)?.sentRevision === scan.sentRevision)
      await updateScan(database, scan.id, { sendState });
  });
}

/** Stores the publisher's answer about `scan`. The server is asked only about a scan that was sent. */
export async function refreshApproval(api: ApiClient, store: ScanStore, scan: Scan): Promise<void> {
  if (!UPLOADED_STATUSES.includes(getSendStatus(scan))) return;
  const sendState = await fetchApproval(api, scan.id).then(
    (approval) => convertApproval(scan, approval),
    (error: unknown): SendState => {
      if (error instanceof RequestError && error.code === 'not_found') return 'declined';
      throw error;
    },
  );
  if (sendState !== scan.sendState) await recordSendState(store, scan, sendState);
}

/** Asks about every scan that awaits an answer. A failure leaves its state as it was. */
export async function refreshPendingApprovals(api: ApiClient, store: ScanStore): Promise<void> {
  const pendingScans = store.getValue().scans.filter((scan) => getSendStatus(scan) === 'sent');
  await Promise.allSettled(pendingScans.map((scan) => refreshApproval(api, store, scan)));
}
