import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { CardBlock } from '@/components/common/CardBlock';
import { Icon } from '@/components/common/Icon';
import { InfoRow } from '@/components/common/InfoRow';
import { Note } from '@/components/common/Note';
import { ProgressBar } from '@/components/common/ProgressBar';
import { Row } from '@/components/common/Row';
import { useSaveReporter } from '@/components/common/useSaveReporter';
import { useDownloadManager, useDownloads } from '@/context/DownloadsContext';
import { useLocalization } from '@/context/LanguageContext';
import { useTheme } from '@/context/ThemeContext';
import { SPACING } from '@/theme/layout';

import { useDownloadFormatter } from './useDownloadFormatter';

const MAIN_BUTTONS = {
  active: { labelKey: 'downloads.pause', icon: 'pause' },
  paused: { labelKey: 'downloads.resume', icon: 'download-outline' },
  failed: { labelKey: 'common.retry', icon: 'refresh' },
} as const;

/** A book's download in every state, with the controls that the state allows. */
export function DownloadCard({ bookId }: { bookId: string }): ReactElement {
  const { t } = useLocalization();
  const { isLargeText } = useTheme();
  const manager = useDownloadManager();
  const download = useDownloads((downloads) => downloads[bookId]);
  const { formatProgress } = useDownloadFormatter();
  const reportSave = useSaveReporter();

  if (!download) {
    return (
      <Card>
        <Row
          icon="cloud-download-outline"
          title={t('downloads.download')}
          description={t('downloads.downloadDescription')}
          accessory={false}
          onPress={() => reportSave(manager.queueBooks([bookId]))}
        />
      </Card>
    );
  }
  const { state, failure, downloadedBytes, totalBytes, revision } = download;
  const isUpdate = revision !== null;
  if (state === 'complete') {
    return (
      <Card>
        <InfoRow
          title={t('downloads.states.complete')}
          description={formatProgress(download)}
          accessory={<Icon name="checkmark-circle-outline" />}
        />
      </Card>
    );
  }
  const isStopped = state === 'paused' || state === 'failed';
  const mainButton = isStopped ? MAIN_BUTTONS[state] : MAIN_BUTTONS.active;
  const buttonStyle = !isLargeText && styles.rowButton;
  return (
    <Card>
      <CardBlock>
        <ProgressBar
          title={t(`downloads.states.${state}`)}
          detail={formatProgress(download)}
          fraction={totalBytes > 0 ? downloadedBytes / totalBytes : 0}
        />
        {failure && <Note>{t(`downloads.failures.${failure}`)}</Note>}
        {isUpdate && <Note>{t('downloads.updating')}</Note>}
        <View style={[styles.buttons, !isLargeText && styles.row]}>
          <Button
            label={t(mainButton.labelKey)}
            icon={mainButton.icon}
            variant="outlined"
            style={buttonStyle}
            onPress={() =>
              reportSave(isStopped ? manager.resumeDownload(bookId) : manager.pauseDownload(bookId))
            }
          />
          {/* Stopping an update would delete the edition that is installed; that is done in Storage. */}
          {!isUpdate && (
            <Button
              label={t('downloads.stop')}
              icon="stop"
              variant="outlined"
              style={buttonStyle}
              onPress={() => reportSave(manager.removeDownloads([bookId]))}
            />
          )}
        </View>
      </CardBlock>
    </Card>
  );
}

const styles = StyleSheet.create({
  buttons: { gap: SPACING.xs },
  row: { flexDirection: 'row' },
  rowButton: { flexGrow: 1, paddingHorizontal: SPACING.xs },
});
