import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { DecoratedTouchable } from '@/components/common/DecoratedTouchable';
import { Group } from '@/components/common/Group';
import { ReadingText } from '@/components/reader/ReadingText';
import { useLocalization } from '@/context/LanguageContext';
import { useSettings } from '@/context/SettingsContext';
import { restoreGershayim } from '@/domain/hebrew/gershayim';
import { stripRichTextMarks } from '@/domain/hebrew/marks';
import { formatPunctuatedNumeral } from '@/domain/hebrew/numerals';
import { getBookMarkOptions } from '@/domain/settings/settings';
import { useColumnWidth } from '@/hooks/useColumnWidth';
import { useRefFormatter } from '@/hooks/useRefFormatter';
import { useWordHits } from '@/hooks/useWordHits';
import type { WordHit } from '@/services/wordSearch/types';
import { SIZE, SPACING } from '@/theme/layout';

import { SearchNote } from './SearchNote';

interface WordResultsProps {
  query: string;
  bookId: string | undefined;
  onOpen: (hit: WordHit) => void;
}

export function WordResults({ query, bookId, onOpen }: WordResultsProps): ReactElement {
  const { t } = useLocalization();
  const { hits, hasDownloads, isIndexing, hasFailed, showMore } = useWordHits(query, bookId);
  return (
    <Group title={t('search.inText')}>
      {!hasDownloads && (
        <SearchNote icon="cloud-download-outline">
          {t(bookId ? 'search.downloadBook' : 'search.downloadBooks')}
        </SearchNote>
      )}
      {hasDownloads && hasFailed && <SearchNote icon="alert-circle-outline">{t('search.failed')}</SearchNote>}
      {hasDownloads && !hasFailed && isIndexing && (
        <SearchNote icon="hourglass-outline">{t('search.indexing')}</SearchNote>
      )}
      {hasDownloads && !isIndexing && hits?.length === 0 && (
        <SearchNote icon="search-outline">{t(bookId ? 'search.noWordsInBook' : 'search.noWords')}</SearchNote>
      )}
      {hasDownloads && !!hits?.length && (
        <Card>
          {hits.map((hit) => (
            <WordHitRow
              key={`${hit.sectionId}:${hit.paragraphIndex}:${JSON.stringify(hit.source)}`}
              hit={hit}
              onPress={() => onOpen(hit)}
            />
          ))}
        </Card>
      )}
      {showMore && <Button label={t('search.more')} variant="outlined" onPress={showMore} />}
    </Group>
  );
}

function WordHitRow({ hit, onPress }: { hit: WordHit; onPress: () => void }): ReactElement {
  const { localizeValue } = useLocalization();
  const { settings } = useSettings();
  const formatRef = useRefFormatter();
  const lineWidth = useColumnWidth() - 2 * (SIZE.screenMargin + SPACING.md);
  const context = stripRichTextMarks(hit.context, getBookMarkOptions(settings, hit.bookId));
  const commentator =
    hit.source.kind === 'commentary' && localizeValue(hit.source.nameEn, restoreGershayim(hit.source.nameHe));
  const reference = [
    `${formatRef(hit)}:${localizeValue(String(hit.paragraphNumber), formatPunctuatedNumeral(hit.paragraphNumber))}`,
    commentator,
  ]
    .filter(Boolean)
    .join(' · ');
  return (
    <DecoratedTouchable label={`${reference}, ${context.text}`} onPress={onPress} style={styles.row}>
      <AppText variant="label" color="accent">
        {reference}
      </AppText>
      <ReadingText richText={context} variant="excerpt" lineWidth={lineWidth} />
    </DecoratedTouchable>
  );
}

const styles = StyleSheet.create({
  row: { gap: SPACING.xxs, paddingVertical: SPACING.sm },
});
