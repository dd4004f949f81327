import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { Page } from '@/components/common/Page';

import { TextPreview } from './TextPreview';

/** In a lower window a pinned preview would leave the controls no room, so it scrolls with them. */
const MIN_PINNING_HEIGHT = 560;

/** A page of settings under a live preview of the text. */
export function PreviewPage({ title, children }: { title: string; children: ReactNode }): ReactElement {
  const isPinned = useWindowDimensions().height >= MIN_PINNING_HEIGHT;
  return (
    <Page title={title} top={isPinned && <TextPreview />}>
      {!isPinned && <TextPreview />}
      {children}
    </Page>
  );
}
