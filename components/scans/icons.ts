import type { IconName } from '@/components/common/Icon';
import type { QualityStatus } from '@/domain/scans/qualityStatus';
import type { getSendStatus } from '@/domain/scans/scan';

export const QUALITY_ICONS: Record<QualityStatus, IconName> = {
  pending: 'hourglass-outline',
  readable: 'checkmark-circle-outline',
  unclear: 'alert-circle-outline',
  cutOff: 'crop-outline',
  noText: 'alert-circle-outline',
  failed: 'alert-circle-outline',
};

export const SEND_STATUS_ICONS: Record<ReturnType<typeof getSendStatus>, IconName> = {
  unsent: 'paper-plane-outline',
  queued: 'time-outline',
  rejected: 'alert-circle-outline',
  sent: 'paper-plane-outline',
  approved: 'checkmark-circle-outline',
  declined: 'close-circle-outline',
  changed: 'paper-plane-outline',
};
