import type { ReactElement } from 'react';

import { AppText } from './AppText';

/** A short explanation under a control or a card. */
export function Note({ children }: { children: string }): ReactElement {
  return (
    <AppText variant="caption" color="mutedText">
      {children}
    </AppText>
  );
}
