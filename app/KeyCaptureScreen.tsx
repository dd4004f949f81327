import { useEffect, useState, type ReactElement } from 'react';
import { Platform } from 'react-native';

import { useCommandFormatter } from '@/components/braille/useCommandFormatter';
import { Page } from '@/components/common/Page';
import { StateMessage } from '@/components/common/StateMessage';
import { useSaveReporter } from '@/components/common/useSaveReporter';
import { useLocalization } from '@/context/LanguageContext';
import {
  findAssignedCommand,
  findNumberKeyCommand,
  formatKeyName,
  isNavigationKey,
  type AppCommand,
} from '@/domain/keys/keyBinding';
import { formatCommandLink } from '@/domain/keys/links';
import { useKeyBindings } from '@/hooks/useKeyBindings';
import { useKeyListener } from '@/hooks/useKeyListener';

import type { ScreenProps } from './routes';

const CAPTURE_TIMEOUT_MS = 15_000;

type Capture =
  { status: 'listening' | 'timedOut' } | { status: 'conflict'; keyName: string; existingCommand: AppCommand };

export function KeyCaptureScreen({ navigation, route }: ScreenProps<'KeyCapture'>): ReactElement {
  const { command } = route.params;
  const { t } = useLocalization();
  const { bindings, saveBinding } = useKeyBindings();
  const formatCommand = useCommandFormatter();
  const reportSave = useSaveReporter();
  const [capture, setCapture] = useState<Capture>({ status: 'listening' });
  const restartCapture = (): void => setCapture({ status: 'listening' });

  function assignKey(keyName: string): void {
    reportSave(saveBinding({ keyName, command }).then(() => navigation.popTo('Keys')));
  }

  useKeyListener((keyName) => {
    if (capture.status === 'conflict' || isNavigationKey(keyName)) return;
    const existingCommand = findAssignedCommand(bindings, keyName) ?? findNumberKeyCommand(keyName);
    if (existingCommand && formatCommandLink(existingCommand) !== formatCommandLink(command)) {
      setCapture({ status: 'conflict', keyName, existingCommand });
    } else {
      assignKey(keyName);
    }
  });

  useEffect(() => {
    if (capture.status !== 'listening') return;
    const timer = setTimeout(() => setCapture({ status: 'timedOut' }), CAPTURE_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [capture.status]);

  return (
    <Page title={formatCommand(command)} takesFocus={false}>
      {capture.status === 'listening' && (
        <StateMessage
          icon="keypad-outline"
          title={t('keys.pressNow')}
          message={t('keys.pressNowMessage')}
          action={{ label: t('common.cancel'), onPress: navigation.goBack }}
        />
      )}
      {capture.status === 'timedOut' && (
        <StateMessage
          icon="help-circle-outline"
          title={t('keys.notHeard')}
          message={`${t('keys.notHeardMessage')} ${Platform.OS === 'ios' ? t('keys.notHeardLink', { link: formatCommandLink(command) }) : t('keys.notHeardActions')}`}
          action={{ label: t('common.retry'), onPress: restartCapture }}
        />
      )}
      {capture.status === 'conflict' && (
        <StateMessage
          icon="swap-horizontal-outline"
          title={t('keys.conflict', { key: formatKeyName(capture.keyName) })}
          message={t('keys.conflictMessage', { command: formatCommand(capture.existingCommand) })}
          action={{ label: t('keys.replace'), onPress: () => assignKey(capture.keyName) }}
          secondaryAction={{ label: t('keys.pressAnother'), onPress: restartCapture }}
        />
      )}
    </Page>
  );
}
