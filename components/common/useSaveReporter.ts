import { useLocalization } from '@/context/LanguageContext';
import { useAccessibleLabel } from '@/hooks/useAccessibleLabel';

import { showErrorToast } from './ToastHost';

/** Returns a function that tells the user if the given write fails. */
export function useSaveReporter(): (write: Promise<unknown>) => void {
  const { t } = useLocalization();
  const formatLabel = useAccessibleLabel();
  return (write) => {
    write.catch((error: unknown) => {
      console.warn('a change was not written', error);
      showErrorToast(t('common.saveFailed'), formatLabel(t('common.saveFailed')));
    });
  };
}
