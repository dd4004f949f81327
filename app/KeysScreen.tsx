import { useState, type ReactElement } from 'react';

import { useCommandFormatter } from '@/components/braille/useCommandFormatter';
import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { Group } from '@/components/common/Group';
import { Icon } from '@/components/common/Icon';
import { IconButton } from '@/components/common/IconButton';
import { InfoRow } from '@/components/common/InfoRow';
import { Note } from '@/components/common/Note';
import { Page } from '@/components/common/Page';
import { Row } from '@/components/common/Row';
import { UndoBar } from '@/components/common/UndoBar';
import { useSaveReporter } from '@/components/common/useSaveReporter';
import { useCycles } from '@/context/CyclesContext';
import { useLocalization } from '@/context/LanguageContext';
import { isEmptyCycle, SLOTS } from '@/domain/cycles/cycle';
import { formatKeyName, type AppCommand, type KeyBinding } from '@/domain/keys/keyBinding';
import { formatCommandLink } from '@/domain/keys/links';
import { useKeyBindings } from '@/hooks/useKeyBindings';
import { usePositions } from '@/hooks/usePositions';

import type { ScreenProps } from './routes';

const SPEECH_COMMANDS: AppCommand[] = [{ type: 'toggleSpeech' }, { type: 'stopSpeech' }];

export function KeysScreen({ navigation }: ScreenProps<'Keys'>): ReactElement {
  const { t } = useLocalization();
  const { cycles } = useCycles();
  const { bindings, saveBinding, removeBinding } = useKeyBindings();
  const [removedBinding, setRemovedBinding] = useState<KeyBinding>();
  const formatCommand = useCommandFormatter();
  const reportSave = useSaveReporter();
  const cycleCommands: AppCommand[] = [
    { type: 'nextCycle' },
    { type: 'previousCycle' },
    ...SLOTS.filter((slot) => !isEmptyCycle(cycles[slot])).map((slot): AppCommand => ({
      type: 'selectSlot',
      slot,
    })),
  ];
  const bookIds = new Set(usePositions()?.map(({ bookId }) => bookId));
  const bookCommands = Array.from(bookIds, (bookId): AppCommand => ({ type: 'openBook', bookId }));
  const canUndo = removedBinding && !bindings.some(({ keyName }) => keyName === removedBinding.keyName);

  function renderCommand(command: AppCommand): ReactElement {
    return (
      <Row
        key={formatCommandLink(command)}
        title={formatCommand(command)}
        accessory={<Icon name="add" />}
        onPress={() => navigation.navigate('KeyCapture', { command })}
      />
    );
  }

  return (
    <Page
      title={t('keys.title')}
      bottom={
        canUndo && (
          <UndoBar
            message={t('keys.removed', { key: formatKeyName(removedBinding.keyName) })}
            onUndo={() => reportSave(saveBinding(removedBinding))}
          />
        )
      }
    >
      <AppText color="mutedText">{t('keys.introduction')}</AppText>
      {bindings.length > 0 && (
        <Group title={t('keys.assigned')}>
          <Card>
            {bindings.map((binding) => (
              <InfoRow
                key={binding.keyName}
                title={formatKeyName(binding.keyName)}
                description={formatCommand(binding.command)}
                accessory={
                  <IconButton
                    icon="trash-outline"
                    label={t('keys.remove', { key: formatKeyName(binding.keyName) })}
                    onPress={() =>
                      reportSave(removeBinding(binding.keyName).then(() => setRemovedBinding(binding)))
                    }
                  />
                }
              />
            ))}
          </Card>
        </Group>
      )}
      <Group title={t('keys.assignToCycle')}>
        <Card>{cycleCommands.map(renderCommand)}</Card>
      </Group>
      <Group title={t('keys.assignToSpeech')}>
        <Card>{SPEECH_COMMANDS.map(renderCommand)}</Card>
      </Group>
      <Group title={t('keys.assignToBook')}>
        {bookCommands.length > 0 && <Card>{bookCommands.map(renderCommand)}</Card>}
        <Note>{t('keys.booksNote')}</Note>
      </Group>
    </Page>
  );
}
