import { useState, type ReactElement } from 'react';

import { CardBlock } from '@/components/common/CardBlock';
import { FocusedMessage } from '@/components/common/FocusedMessage';
import { IconButton } from '@/components/common/IconButton';
import { InfoRow } from '@/components/common/InfoRow';
import { useLocalization } from '@/context/LanguageContext';

import { ButtonPair } from './ButtonPair';

interface RemovableRowProps {
  title: string;
  description: string;
  removeLabel: string;
  question: string;
  onRemove: () => void;
}

/** Something that is stored on the phone, with a button that asks before removing it. */
export function RemovableRow({
  title,
  description,
  removeLabel,
  question,
  onRemove,
}: RemovableRowProps): ReactElement {
  const { t } = useLocalization();
  const [isConfirming, setIsConfirming] = useState(false);
  if (isConfirming) {
    return (
      <CardBlock>
        <FocusedMessage>{question}</FocusedMessage>
        <ButtonPair
          first={{ label: t('arrangement.remove'), variant: 'filled', onPress: onRemove }}
          second={{ label: t('common.cancel'), onPress: () => setIsConfirming(false) }}
        />
      </CardBlock>
    );
  }
  return (
    <InfoRow
      title={title}
      description={description}
      accessory={
        <IconButton icon="trash-outline" label={removeLabel} onPress={() => setIsConfirming(true)} />
      }
    />
  );
}
