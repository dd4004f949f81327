import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/common/Button';
import { useLocalization } from '@/context/LanguageContext';
import { useScanLibrary } from '@/context/ScansContext';
import { useServices } from '@/context/ServicesContext';
import { ScanInputError } from '@/domain/ocr/errors';
import { needsRetake } from '@/domain/scans/qualityStatus';
import { usePageSummaries } from '@/hooks/useScanPages';
import type { ViewfinderHandle } from '@/services/device/camera';

import { CaptureControls } from './CaptureControls';
import { CaptureLayout } from './CaptureLayout';
import { CaptureStatus, type CaptureNotice } from './CaptureStatus';
import { DeletionQuestion } from './DeletionQuestion';
import { PhotoList, type Photo } from './PhotoList';
import { useScanFormatter } from './useScanFormatter';

interface CaptureViewProps {
  scanId: string;
  initialRetakePageId: number | undefined;
  onCameraError: () => void;
  onDone: () => void;
}

/** The viewfinder, the shutter, the quality of the last photo, and the photos so far. */
export function CaptureView({
  scanId,
  initialRetakePageId,
  onCameraError,
  onDone,
}: CaptureViewProps): ReactElement {
  const { t } = useLocalization();
  const { camera, haptics } = useServices();
  const { importer } = useScanLibrary();
  const { formatFailure } = useScanFormatter();
  const viewfinderRef = useRef<ViewfinderHandle>(null);
  const [isCameraReady, setIsCameraReady] = useState(false);
  const [isStoringPhoto, setIsStoringPhoto] = useState(false);
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [retakePageId, setRetakePageId] = useState(initialRetakePageId);
  const [retakenPageId, setRetakenPageId] = useState<number>();
  const [photoToDelete, setPhotoToDelete] = useState<Photo>();
  const [notice, setNotice] = useState<CaptureNotice>();

  const photos = (usePageSummaries(scanId).data ?? [])
    .map((page, index) => ({ ...page, number: index + 1 }))
    .filter(({ state, pdfPageIndex }) => state !== 'saved' && pdfPageIndex === null)
    .reverse();
  const retakeTarget = photos.find(({ id }) => id === retakePageId);
  const lastPhoto = photos.find(({ id }) => id === retakenPageId) ?? photos[0];
  const badPhotos = photos.filter(needsRetake).reverse();
  const suggestedRetake = lastPhoto && needsRetake(lastPhoto) ? lastPhoto : badPhotos[0];

  async function storePhoto(viewfinder: ViewfinderHandle): Promise<void> {
    const uri = await viewfinder.takePhoto();
    haptics.playSelection();
    await (retakeTarget ? importer.retakePage(scanId, retakeTarget.id, uri) : importer.addPhoto(scanId, uri));
    setRetakenPageId(retakeTarget?.id);
    setRetakePageId(undefined);
  }

  function reportFailure(cause: unknown): void {
    const message =
      cause instanceof ScanInputError ? formatFailure(cause.code) : t('scans.capture.photoFailed');
    setNotice({ icon: 'alert-circle-outline', message });
  }

  function takePhoto(): void {
    if (!viewfinderRef.current || isStoringPhoto) return;
    setIsStoringPhoto(true);
    setNotice(undefined);
    storePhoto(viewfinderRef.current)
      .catch(reportFailure)
      .finally(() => setIsStoringPhoto(false));
  }

  function startRetake({ id }: Photo): void {
    setNotice(undefined);
    setRetakePageId(id);
  }

  function confirmDeletion(photo: Photo): void {
    // The question unmounts the viewfinder, which reports again when it is ready.
    setIsCameraReady(false);
    setPhotoToDelete(photo);
  }

  if (photoToDelete) {
    const { id: pageId, number } = photoToDelete;
    return (
      <DeletionQuestion
        target={{ scope: 'page', pageId, number }}
        onDeleted={() => {
          setNotice({ icon: 'trash-outline', message: t('scans.capture.deleted', { number }) });
          setPhotoToDelete(undefined);
        }}
        onCancel={() => setPhotoToDelete(undefined)}
      />
    );
  }
  return (
    <>
      <CaptureLayout
        viewfinder={
          <camera.Viewfinder
            ref={viewfinderRef}
            isTorchOn={isTorchOn}
            onReady={() => setIsCameraReady(true)}
            onError={onCameraError}
            style={styles.viewfinder}
          />
        }
      >
        <CaptureControls
          isReady={isCameraReady}
          isTorchOn={isTorchOn}
          canFinish={photos.length > 0 && !isStoringPhoto}
          onTakePhoto={takePhoto}
          onToggleTorch={() => setIsTorchOn(!isTorchOn)}
          onDone={onDone}
        />
        <CaptureStatus
          notice={notice}
          retakeNumber={retakeTarget?.number}
          lastPhoto={lastPhoto}
          problemNumbers={badPhotos.filter((photo) => photo !== lastPhoto).map(({ number }) => number)}
        />
        {retakeTarget && (
          <Button
            label={t('scans.capture.keepPhoto')}
            variant="outlined"
            onPress={() => setRetakePageId(undefined)}
          />
        )}
        {!retakeTarget && suggestedRetake && (
          <Button
            label={t('scans.capture.retakePage', { number: suggestedRetake.number })}
            icon="camera-reverse-outline"
            variant="outlined"
            onPress={() => startRetake(suggestedRetake)}
          />
        )}
      </CaptureLayout>
      <PhotoList
        photos={photos}
        retakePageId={retakePageId}
        onRetake={startRetake}
        onDelete={confirmDeletion}
      />
    </>
  );
}

const styles = StyleSheet.create({ viewfinder: { flex: 1 } });
