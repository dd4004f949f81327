import { useCycles } from '@/context/CyclesContext';
import { useLocalization } from '@/context/LanguageContext';
import type { AppCommand } from '@/domain/keys/keyBinding';
import { useBookTitleFormatter } from '@/hooks/useBookTitleFormatter';
import { formatCycleName } from '@/i18n/formatters';

/** Returns a function that describes what a key or link does. */
export function useCommandFormatter(): (command: AppCommand) => string {
  const { t, language } = useLocalization();
  const { cycles } = useCycles();
  const formatBookTitle = useBookTitleFormatter();
  return (command) => {
    if (command.type === 'selectSlot') {
      return t('keys.selectCycle', {
        slot: command.slot,
        name: formatCycleName(cycles[command.slot], language),
      });
    }
    if (command.type !== 'openBook') return t(`reader.actions.${command.type}`);
    return t('keys.openBook', { title: formatBookTitle(command.bookId) });
  };
}
