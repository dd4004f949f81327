import { useRef, useState, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { ActionRow } from '@/components/common/ActionRow';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { Group } from '@/components/common/Group';
import { Icon } from '@/components/common/Icon';
import { useSaveReporter } from '@/components/common/useSaveReporter';
import { useLocalization } from '@/context/LanguageContext';
import { useScanLibrary } from '@/context/ScansContext';
import { useServices } from '@/context/ServicesContext';
import { createStylesHook } from '@/context/ThemeContext';
import { ScanInputError } from '@/domain/ocr/errors';
import { getQualityStatus } from '@/domain/scans/qualityStatus';
import { useColumnWidth } from '@/hooks/useColumnWidth';
import { usePageSummaries } from '@/hooks/useScanPages';
import type { ViewfinderHandle } from '@/services/device/camera';
import { RADIUS, SIZE } from '@/theme/layout';

import { CaptureControls } from './CaptureControls';
import { CaptureStatus } from './CaptureStatus';
import { QUALITY_ICONS } from './icons';
import { useScanFormatter } from './useScanFormatter';

/** The sensor's shape in portrait, so that the viewfinder shows all that the photo will hold. */
const PHOTO_ASPECT_RATIO = 3 / 4;
const VIEWFINDER_HEIGHT_FRACTION = 0.52;
/** Earlier pages are retaken or deleted in the review. */
const MAX_LISTED_PAGE_COUNT = 20;

interface CaptureViewProps {
  scanId: string;
  initialRetakePageId: number | undefined;
  onCameraError: () => void;
  onDone: () => void;
}

/** The viewfinder, the quality of the last photo, the shutter, and the photos so far. */
export function CaptureView({
  scanId,
  initialRetakePageId,
  onCameraError,
  onDone,
}: CaptureViewProps): ReactElement {
  const { t } = useLocalization();
  const { camera, haptics } = useServices();
  const { importer } = useScanLibrary();
  const { formatQuality, formatFailure } = useScanFormatter();
  const reportSave = useSaveReporter();
  const styles = useStyles();
  const window = useWindowDimensions();
  const columnWidth = useColumnWidth() - 2 * SIZE.screenMargin;
  const viewfinderRef = useRef<ViewfinderHandle>(null);
  const [cameraState, setCameraState] = useState<'starting' | 'ready' | 'busy'>('starting');
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [retakePageId, setRetakePageId] = useState(initialRetakePageId);
  const [retakenPageId, setRetakenPageId] = useState<number>();
  const [error, setError] = useState<string>();

  const photos = (usePageSummaries(scanId).data ?? [])
    .map((page, index) => ({ ...page, number: index + 1 }))
    .filter(({ state, pdfPageIndex }) => state !== 'saved' && pdfPageIndex === null)
    .reverse();
  const retakeTarget = photos.find(({ id }) => id === retakePageId);
  const lastPhoto = photos.find(({ id }) => id === retakenPageId) ?? photos[0];
  const problemNumbers = photos
    .filter((photo) => photo !== lastPhoto && !['pending', 'readable'].includes(getQualityStatus(photo)))
    .map(({ number }) => number)
    .reverse();
  const aspectRatio = window.height >= window.width ? PHOTO_ASPECT_RATIO : 1 / PHOTO_ASPECT_RATIO;
  const height = Math.min(window.height * VIEWFINDER_HEIGHT_FRACTION, columnWidth / aspectRatio);

  async function storePhoto(viewfinder: ViewfinderHandle): Promise<void> {
    const uri = await viewfinder.takePhoto();
    haptics.playSelection();
    await (retakeTarget ? importer.retakePage(scanId, retakeTarget.id, uri) : importer.addPhoto(scanId, uri));
    setRetakenPageId(retakeTarget?.id);
    setRetakePageId(undefined);
  }

  function takePhoto(): void {
    if (!viewfinderRef.current || cameraState !== 'ready') return;
    setCameraState('busy');
    setError(undefined);
    storePhoto(viewfinderRef.current)
      .catch((cause: unknown) =>
        setError(
          cause instanceof ScanInputError ? formatFailure(cause.code) : t('scans.capture.photoFailed'),
        ),
      )
      .finally(() => setCameraState('ready'));
  }

  return (
    <>
      <View aria-hidden style={[styles.frame, { height, aspectRatio }]}>
        <camera.Viewfinder
          ref={viewfinderRef}
          isTorchOn={isTorchOn}
          onReady={() => setCameraState('ready')}
          onError={onCameraError}
          style={styles.viewfinder}
        />
      </View>
      <CaptureStatus
        error={error}
        retakeNumber={retakeTarget?.number}
        lastPhoto={lastPhoto}
        problemNumbers={problemNumbers}
      />
      <CaptureControls
        isReady={cameraState !== 'starting'}
        isTorchOn={isTorchOn}
        canFinish={photos.length > 0}
        onTakePhoto={takePhoto}
        onToggleTorch={() => setIsTorchOn(!isTorchOn)}
        onDone={onDone}
      />
      {retakeTarget && (
        <Button
          label={t('scans.capture.keepPhoto')}
          variant="outlined"
          onPress={() => setRetakePageId(undefined)}
        />
      )}
      {photos.length > 0 && (
        <Group title={t('scans.capture.pages')}>
          <Card>
            {photos.slice(0, MAX_LISTED_PAGE_COUNT).map(({ id, number, ...page }) => (
              <ActionRow
                key={id}
                title={t('scans.page', { number })}
                description={formatQuality(page)}
                leading={<Icon name={QUALITY_ICONS[getQualityStatus(page)]} />}
                onPress={() => setRetakePageId(id)}
                actions={[
                  {
                    icon: 'camera-reverse-outline',
                    label: t('scans.capture.retakePage', { number }),
                    onPress: () => setRetakePageId(id),
                  },
                  {
                    icon: 'trash-outline',
                    label: t('scans.capture.deletePage', { number }),
                    onPress: () => reportSave(importer.removePage(id)),
                  },
                ]}
              />
            ))}
          </Card>
        </Group>
      )}
    </>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  frame: {
    alignSelf: 'center',
    overflow: 'hidden',
    borderRadius: RADIUS.card,
    borderWidth: SIZE.border,
    borderColor: colors.border,
    backgroundColor: colors.tint,
  },
  viewfinder: { flex: 1 },
}));
