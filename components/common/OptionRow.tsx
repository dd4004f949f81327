import type { ComponentProps, ReactElement } from 'react';

import { Icon } from './Icon';
import { Row } from './Row';

/** One of a list of exclusive choices. */
export function OptionRow(props: ComponentProps<typeof Row> & { isSelected: boolean }): ReactElement {
  const { isSelected } = props;
  return (
    <Row
      {...props}
      accessory={
        <Icon
          name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
          color={isSelected ? 'accent' : 'mutedText'}
        />
      }
    />
  );
}
