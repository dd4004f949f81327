import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import { useCommandFormatter } from '@/components/braille/useCommandFormatter';
import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { Group } from '@/components/common/Group';
import { InfoRow } from '@/components/common/InfoRow';
import { Note } from '@/components/common/Note';
import { Page } from '@/components/common/Page';
import { useLocalization } from '@/context/LanguageContext';
import { useSettings } from '@/context/SettingsContext';
import { listShortcuts, type ShortcutInput } from '@/domain/display/shortcuts';
import { formatKeyName, type AppCommand } from '@/domain/keys/keyBinding';
import { formatCommandLink } from '@/domain/keys/links';
import { useKeyBindings } from '@/hooks/useKeyBindings';
import { usePositions } from '@/hooks/usePositions';

import type { ScreenProps } from './routes';

export function ShortcutsScreen({ route }: ScreenProps<'Shortcuts'>): ReactElement {
  const invalidLink = route.params?.invalidLink;
  const { t, language } = useLocalization();
  const { settings } = useSettings();
  const { bindings } = useKeyBindings();
  const formatCommand = useCommandFormatter();
  const screenReader = Platform.OS === 'android' ? 'talkBack' : 'voiceOver';
  const linkCommands: AppCommand[] = [
    { type: 'selectSlot', slot: 1 },
    { type: 'nextCycle' },
    { type: 'previousCycle' },
    { type: 'toggleSpeech' },
    { type: 'stopSpeech' },
    { type: 'openBook', bookId: usePositions()?.[0]?.bookId ?? 'genesis' },
  ];

  function formatInput(input: ShortcutInput): string {
    if (!('dots' in input)) return t(`keys.inputs.${input.kind}`);
    return t(`keys.inputs.${input.kind}`, { dots: input.dots, count: input.dots.split('-').length });
  }

  return (
    <Page title={t('keys.shortcuts')}>
      {invalidLink ? (
        <AppText color="accent">{t('keys.invalidLink', { link: invalidLink })}</AppText>
      ) : (
        <Group title={t('keys.inReader')}>
          <Card>
            {listShortcuts(settings, screenReader, language === 'he').map(({ command, inputs }) => (
              <InfoRow
                key={command}
                title={t(`keys.commands.${command}`)}
                description={inputs.map(formatInput).join('; ')}
              />
            ))}
            {settings.keyboardType === 'qwerty' &&
              bindings.map(({ keyName, command }) => (
                <InfoRow key={keyName} title={formatCommand(command)} description={formatKeyName(keyName)} />
              ))}
          </Card>
          <Note>{t('keys.actionsNote')}</Note>
        </Group>
      )}
      {(screenReader === 'voiceOver' || !!invalidLink) && (
        <Group title={t('keys.links')}>
          {screenReader === 'voiceOver' && <Note>{t('keys.linksNote')}</Note>}
          <Card>
            {linkCommands.map((command) => (
              <InfoRow
                key={command.type}
                title={formatCommand(command)}
                description={formatCommandLink(command)}
              />
            ))}
          </Card>
        </Group>
      )}
    </Page>
  );
}
