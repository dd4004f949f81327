import type { ReactElement } from 'react';

import { Card } from './Card';
import { CardBlock } from './CardBlock';
import { Group } from './Group';
import { Note } from './Note';
import { SegmentedControl, type SegmentedControlProps } from './SegmentedControl';

/** A segmented control in a card of its own, under its label as a heading. */
export function SegmentedCard<Value extends string>({
  note,
  ...props
}: SegmentedControlProps<Value> & { note?: string }): ReactElement {
  return (
    <Group title={props.label}>
      <Card>
        <CardBlock>
          <SegmentedControl {...props} />
          {note && <Note>{note}</Note>}
        </CardBlock>
      </Card>
    </Group>
  );
}
