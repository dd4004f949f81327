import { useState, useSyncExternalStore, type ReactElement } from 'react';

import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { CardBlock } from '@/components/common/CardBlock';
import { FocusedMessage } from '@/components/common/FocusedMessage';
import { Note } from '@/components/common/Note';
import { ProgressBar } from '@/components/common/ProgressBar';
import { StateMessage, type StateAction } from '@/components/common/StateMessage';
import { useSaveReporter } from '@/components/common/useSaveReporter';
import { MAX_SCAN_UPLOAD_MEGABYTES } from '@/constants/limits';
import { useLocalization } from '@/context/LanguageContext';
import { useScanLibrary } from '@/context/ScansContext';
import type { Scan, SendState } from '@/domain/scans/scan';
import { useApprovalRefresh } from '@/hooks/useApprovalRefresh';

import { SEND_STATUS_ICONS } from './icons';

interface SendStatusProps {
  scan: Scan;
  status: SendState;
  onResend: () => void;
  onClose: () => void;
}

export function SendStatus({ scan, status, onResend, onClose }: SendStatusProps): ReactElement {
  const { t } = useLocalization();
  const { sender } = useScanLibrary();
  const reportSave = useSaveReporter();
  const progress = useSyncExternalStore(sender.progress.subscribe, sender.progress.getValue);
  const approval = useApprovalRefresh(scan);
  const [hasRequestedApproval, setHasRequestedApproval] = useState(false);

  function checkApproval(): void {
    setHasRequestedApproval(true);
    approval.refresh();
  }

  const closeAction = { label: t('common.done'), onPress: onClose };
  const cancelAction = {
    label: t('sending.cancel'),
    onPress: () => reportSave(sender.cancelSending(scan.id)),
  };
  const resendAction = { label: t('sending.sendAgain'), onPress: onResend };
  const secondaryActions: Record<SendState, StateAction | undefined> = {
    queued: cancelAction,
    sent: { label: t('sending.check'), onPress: checkApproval },
    approved: undefined,
    declined: resendAction,
    rejected: resendAction,
  };

  if (status === 'queued' && progress?.scanId === scan.id) {
    return (
      <>
        <FocusedMessage role="heading" variant="heading">
          {t('sending.inProgress')}
        </FocusedMessage>
        <Card>
          <CardBlock>
            <ProgressBar
              title={t(`sending.${progress.phase}`)}
              detail={`${Math.floor(progress.fraction * 100)}%`}
              fraction={progress.fraction}
            />
            <Note>{t('sending.progressNote')}</Note>
          </CardBlock>
        </Card>
        <Button {...closeAction} />
        <Button {...cancelAction} variant="outlined" />
      </>
    );
  }
  return (
    <>
      <StateMessage
        icon={SEND_STATUS_ICONS[status]}
        title={t(`sending.statuses.${status}`)}
        message={t(`sending.details.${status}`, { megabytes: MAX_SCAN_UPLOAD_MEGABYTES })}
        action={closeAction}
        secondaryAction={secondaryActions[status]}
      />
      {status === 'sent' && hasRequestedApproval && approval.status !== 'checking' && (
        <FocusedMessage color="mutedText" isCentered>
          {t(approval.status === 'failed' ? 'sending.checkFailed' : 'sending.checked')}
        </FocusedMessage>
      )}
    </>
  );
}
