import type { Camera, ViewfinderProps } from '@/services/device/camera';
import { useEffect, useEffectEvent, useImperativeHandle, useState, type ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import { observeQueryParameter } from './query';
import { drawSamplePage, type PhotoFlaw } from './samplePage';

const isCameraDenied = observeQueryParameter('cameraDenied', (text) => text !== null);
const firstPhotoFlaws = observeQueryParameter('badPhotos', (text): PhotoFlaw[] =>
  text === null ? [] : ['cutOff', 'blurred'],
);

/** Outlives the viewfinder, so that pages added later continue the book. */
let photoCount = 0;

function advancePage(): number {
  return ++photoCount;
}

function drawPhoto(photoIndex: number): Promise<Blob> {
  return drawSamplePage(photoIndex, firstPhotoFlaws.getValue()[photoIndex]);
}

function SampleViewfinder({ ref, isTorchOn, onReady, onError, style }: ViewfinderProps): ReactElement {
  const [pageIndex, setPageIndex] = useState(photoCount);
  const [pageUri, setPageUri] = useState<string>();
  const showPage = useEffectEvent((page: Blob) => {
    if (pageUri) URL.revokeObjectURL(pageUri);
    else onReady();
    setPageUri(URL.createObjectURL(page));
  });
  const reportError = useEffectEvent(onError);

  useEffect(() => {
    drawPhoto(pageIndex).then(
      (page) => showPage(page),
      (error: Error) => reportError(error),
    );
  }, [pageIndex]);

  useImperativeHandle(ref, () => ({
    async takePhoto() {
      const photo = await drawPhoto(photoCount);
      setPageIndex(advancePage());
      return URL.createObjectURL(photo);
    },
  }));

  return (
    <View aria-hidden style={[styles.background, style]}>
      {pageUri && (
        <Image
          source={{ uri: pageUri }}
          resizeMode="contain"
          style={[styles.page, !isTorchOn && styles.unlit]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  background: { backgroundColor: 'black' },
  page: { flex: 1 },
  unlit: { opacity: 0.85 },
});

/**
 * Shows and photographs a drawn page, which turns after each photo. `?cameraDenied` refuses the permission, and
 * `?badPhotos` cuts the first photo off and blurs the second.
 */
export const sampleCamera: Camera = {
  requestPermission: async () => (isCameraDenied.getValue() ? 'denied' : 'granted'),
  openSystemSettings: async () => window.alert("On a phone, this opens the app's page in Settings."),
  Viewfinder: SampleViewfinder,
};
