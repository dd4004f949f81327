import type { ReactElement } from 'react';

import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { FocusedMessage } from '@/components/common/FocusedMessage';
import { InfoRow } from '@/components/common/InfoRow';
import { Note } from '@/components/common/Note';
import { useLocalization } from '@/context/LanguageContext';
import type { RecordCounts, RecordKind } from '@/domain/backup/records';
import { formatCivilDate, getCivilDate } from '@/domain/schedules/dates';
import type { BackupSummary } from '@/services/backup/readBackup';

/** Settings are not counted, because their number means nothing to the user. */
const KINDS_BY_CATEGORY = {
  scans: ['scan'],
  pages: ['scanPage'],
  bookmarks: ['bookmark'],
  positions: ['position', 'portionPosition', 'listeningPosition'],
  history: ['visit'],
  cycles: ['cycle'],
  keys: ['keyBinding'],
  arrangement: ['libraryEdit'],
} satisfies Record<string, RecordKind[]>;

type Category = keyof typeof KINDS_BY_CATEGORY;

function countCategory(counts: RecordCounts, category: Category): number {
  return KINDS_BY_CATEGORY[category].reduce((sum, kind) => sum + (counts[kind] ?? 0), 0);
}

interface RestoreQuestionProps {
  backup: BackupSummary;
  phoneCounts: RecordCounts;
}

/** Sets what a backup holds beside what it would replace. */
export function RestoreQuestion({ backup, phoneCounts }: RestoreQuestionProps): ReactElement {
  const { t, language } = useLocalization();
  const date = formatCivilDate(getCivilDate(new Date(backup.createdAt)), language);
  const rows = (Object.keys(KINDS_BY_CATEGORY) as Category[])
    .map((category) => ({
      category,
      backupCount: countCategory(backup.counts, category),
      phoneCount: countCategory(phoneCounts, category),
    }))
    .filter(({ backupCount, phoneCount }) => backupCount > 0 || phoneCount > 0);
  return (
    <>
      <FocusedMessage role="heading" variant="heading">
        {t('backup.question', { date })}
      </FocusedMessage>
      <AppText color="mutedText">{t('backup.questionMessage')}</AppText>
      <Card>
        {!backup.hasPageFiles && (
          <InfoRow title={t('backup.pictures')} description={t('backup.noPictures')} />
        )}
        {rows.map(({ category, backupCount, phoneCount }) => (
          <InfoRow
            key={category}
            title={t(`backup.categories.${category}`)}
            description={t('backup.counts', { backupCount, phoneCount })}
          />
        ))}
        <InfoRow title={t('settings.title')} description={t('backup.settingsReplaced')} />
      </Card>
      <Note>{t('backup.downloadsKept')}</Note>
    </>
  );
}
