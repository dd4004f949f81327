import type { ReactElement, ReactNode } from 'react';

import { NavigationHeader } from './NavigationHeader';
import { Screen, ScreenBody } from './Screen';

interface PageProps {
  title: string;
  /** False if the body puts the screen reader's cursor somewhere itself. */
  takesFocus?: boolean;
  /** True if the page replaces other content on a screen that is already open. */
  takesFocusOnMount?: boolean;
  /** Pinned between the header and the scrolling body. */
  top?: ReactNode;
  /** Pinned under the scrolling body. */
  bottom?: ReactNode;
  children: ReactNode;
}

/** A screen with Back, a centred title and a scrolling body. */
export function Page({
  title,
  takesFocus,
  takesFocusOnMount,
  top,
  bottom,
  children,
}: PageProps): ReactElement {
  return (
    <Screen>
      <NavigationHeader title={title} takesFocus={takesFocus} takesFocusOnMount={takesFocusOnMount} />
      {top}
      <ScreenBody>{children}</ScreenBody>
      {bottom}
    </Screen>
  );
}
