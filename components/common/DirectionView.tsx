import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import type { Direction } from '@/domain/language';

/** Lays its children out in `direction`, with no restart of the app. */
export function DirectionView({
  direction,
  style,
  ...props
}: ViewProps & { direction: Direction }): ReactElement {
  // Native layout reads the style; a DOM renderer reads `dir`, which native views ignore.
  const directionProps = { dir: direction, style: [style, { direction }] };
  return <View {...props} {...directionProps} />;
}
