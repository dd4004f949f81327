import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import { Group } from '@/components/common/Group';
import { useLocalization } from '@/context/LanguageContext';
import { useServices } from '@/context/ServicesContext';
import type { ScanPage } from '@/domain/scans/scan';
import { useColumnWidth } from '@/hooks/useColumnWidth';
import { SIZE } from '@/theme/layout';

/** The photo of a page, upright, for a sighted user to check the text against. A PDF page has none. */
export function PageImage({ page }: { page: ScanPage }): ReactElement | null {
  const { t } = useLocalization();
  const { scanFileStore } = useServices();
  const width = useColumnWidth() - 2 * SIZE.screenMargin;
  const { data: uri } = useQuery({
    queryKey: ['scanFileUri', page.fileName],
    queryFn: () => scanFileStore.getFileUri(page.fileName),
    enabled: page.pdfPageIndex === null,
  });
  if (!uri) return null;
  const height = (width * 4) / 3;
  const size = page.quarterTurns % 2 === 0 ? { width, height } : { width: height, height: width };
  return (
    <View aria-hidden>
      <Group title={t('scans.block.picture')}>
        <View style={[styles.frame, { height }]}>
          <Image
            accessibilityIgnoresInvertColors
            source={{ uri }}
            resizeMode="contain"
            style={[size, { transform: [{ rotate: `${page.quarterTurns * 90}deg` }] }]}
          />
        </View>
      </Group>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
