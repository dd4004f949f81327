import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useLocalization } from '@/context/LanguageContext';
import { RequestError, type RequestErrorCode } from '@/services/api/client';

import type { IconName } from './Icon';
import { StateMessage } from './StateMessage';

const FAILURES = {
  offline: { icon: 'cloud-offline-outline', canRetry: true },
  timeout: { icon: 'hourglass-outline', canRetry: true },
  rate_limited: { icon: 'hourglass-outline', canRetry: true },
  provider_unavailable: { icon: 'cloud-outline', canRetry: true },
  not_found: { icon: 'help-circle-outline', canRetry: false },
  no_text: { icon: 'book-outline', canRetry: false },
  internal: { icon: 'alert-circle-outline', canRetry: true },
} as const satisfies Partial<Record<RequestErrorCode, { icon: IconName; canRetry: boolean }>>;

type FailureKind = keyof typeof FAILURES;

/** A code with no message of its own, such as one from a newer server, counts as an internal error. */
function getFailureKind(error: Error): FailureKind {
  return error instanceof RequestError && error.code in FAILURES ? (error.code as FailureKind) : 'internal';
}

export function RequestFailure({ error, onRetry }: { error: Error; onRetry: () => void }): ReactElement {
  const navigation = useNavigation();
  const { t } = useLocalization();
  const kind = getFailureKind(error);
  const { icon, canRetry } = FAILURES[kind];
  const action =
    canRetry || !navigation.canGoBack()
      ? { label: t('common.retry'), onPress: onRetry }
      : { label: t('common.back'), onPress: () => navigation.goBack() };
  return (
    <StateMessage
      icon={icon}
      title={t(`errors.${kind}.title`)}
      message={t(`errors.${kind}.message`)}
      action={action}
    />
  );
}
