import { useRef, useState, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { Button } from '@/components/common/Button';
import { ButtonBar } from '@/components/common/ButtonBar';
import { Group } from '@/components/common/Group';
import { NavigationHeader } from '@/components/common/NavigationHeader';
import { Note } from '@/components/common/Note';
import { Screen, ScreenBody } from '@/components/common/Screen';
import { SegmentedControl } from '@/components/common/SegmentedControl';
import { TextField } from '@/components/common/TextField';
import { useSaveReporter } from '@/components/common/useSaveReporter';
import { MAX_NAME_LENGTH } from '@/constants/limits';
import { useLocalization } from '@/context/LanguageContext';
import { useScanLibrary } from '@/context/ScansContext';
import { useTheme } from '@/context/ThemeContext';
import { hasUnsavedPages, isSavedScan, SCAN_LANGUAGES, type Scan } from '@/domain/scans/scan';
import type { PageSummary } from '@/services/storage/scanPages';

import { PageSelector } from './PageSelector';
import { ReviewPage } from './ReviewPage';
import { ReviewShortcuts } from './ReviewShortcuts';
import { useScanFormatter } from './useScanFormatter';

/** A new title reindexes the book, so it is stored only when the user stops typing. */
const TITLE_DEBOUNCE_MS = 1000;
/** In a shorter window, a pinned bar would leave too little room for the text. */
const MIN_HEIGHT_FOR_BUTTON_BAR = 480;

interface ReviewFormProps {
  scan: Scan;
  pages: PageSummary[];
  /** Undefined selects the first page that is not saved yet. */
  selectedIndex: number | undefined;
  onSelectPage: (pageIndex: number) => void;
  onEditBlock: (pageId: number, blockId: number) => void;
  onRetakePage: (pageId: number) => void;
  onDeletePage: (pageId: number, pageNumber: number) => void;
  onAddPages: () => void;
  onDiscard: () => void;
  onSaved: () => void;
}

function countHeadingLevels(pages: readonly PageSummary[]): 0 | 1 | 2 {
  const hasLevel1 = pages.some(({ heading1Count }) => heading1Count > 0);
  const hasLevel2 = pages.some(({ heading2Count }) => heading2Count > 0);
  if (hasLevel1 && hasLevel2) return 2;
  return hasLevel1 || hasLevel2 ? 1 : 0;
}

/** The review of a scan. It shows one page at a time, so that its cost does not grow with the book. */
export function ReviewForm({
  scan,
  pages,
  selectedIndex,
  onSelectPage,
  onEditBlock,
  onRetakePage,
  onDeletePage,
  onAddPages,
  onDiscard,
  onSaved,
}: ReviewFormProps): ReactElement {
  const { t } = useLocalization();
  const { isLargeText } = useTheme();
  const hasButtonBar = useWindowDimensions().height >= MIN_HEIGHT_FOR_BUTTON_BAR && !isLargeText;
  const { editor } = useScanLibrary();
  const { formatPageCount } = useScanFormatter();
  const reportSave = useSaveReporter();
  const [titleText, setTitleText] = useState(scan.title);
  const titleTimerRef = useRef<ReturnType<typeof setTimeout>>(undefined);
  const firstUnsavedIndex = Math.max(
    0,
    pages.findIndex(({ state }) => state !== 'saved'),
  );
  const pageIndex = Math.min(selectedIndex ?? firstUnsavedIndex, pages.length - 1);
  const page = pages[pageIndex];
  const levelCount = countHeadingLevels(pages);
  const isTitleTooLong = titleText.length > MAX_NAME_LENGTH;

  function changeTitle(text: string): void {
    setTitleText(text);
    const title = normalizeTitle(text);
    clearTimeout(titleTimerRef.current);
    if (title === '' || text.length > MAX_NAME_LENGTH) return;
    titleTimerRef.current = setTimeout(() => reportSave(editor.setTitle(scan.id, title)), TITLE_DEBOUNCE_MS);
  }

  function saveScan(): void {
    clearTimeout(titleTimerRef.current);
    // The field may be scrolled out of view, so a missing or overlong title does not block the save.
    const title = normalizeTitle(titleText).slice(0, MAX_NAME_LENGTH) || t('scans.untitled');
    reportSave(editor.saveScan(scan.id, title).then(onSaved));
  }

  const addButton = { label: t('scans.addPages'), variant: 'outlined', onPress: onAddPages } as const;
  const saveButton = {
    label: t(hasUnsavedPages(scan) ? 'scans.review.save' : 'common.done'),
    onPress: saveScan,
  };

  return (
    <Screen>
      <NavigationHeader
        takesFocusOnMount
        title={t('scans.review.title')}
        subtitle={t('scans.review.subtitle', { pages: formatPageCount(pages.length) })}
      />
      <ScreenBody>
        <TextField
          label={t('scans.review.bookTitle')}
          value={titleText}
          placeholder={t('scans.untitled')}
          returnKeyType="done"
          error={isTitleTooLong ? t('common.tooLong', { limit: MAX_NAME_LENGTH }) : undefined}
          onChangeText={changeTitle}
        />
        <SegmentedControl
          label={t('scans.review.language')}
          values={SCAN_LANGUAGES}
          selectedValue={scan.language}
          formatValue={(language) => t(`scans.languages.${language}`)}
          onSelect={(language) => reportSave(editor.setLanguage(scan.id, language))}
        />
        {!hasButtonBar && <Button {...saveButton} />}
        {!hasButtonBar && <Button {...addButton} />}
        <ReviewShortcuts pages={pages} pageIndex={pageIndex} onSelect={onSelectPage} />
        <Group title={t(`scans.review.headingLevels${levelCount}`)}>
          {levelCount === 0 && <Note>{t('scans.review.byPage')}</Note>}
          <PageSelector pageIndex={pageIndex} pageCount={pages.length} onSelect={onSelectPage} />
          {page && (
            <ReviewPage
              key={page.id}
              scanId={scan.id}
              summary={page}
              number={pageIndex + 1}
              onEditBlock={(blockId) => onEditBlock(page.id, blockId)}
              onRetake={() => onRetakePage(page.id)}
              onDelete={() => onDeletePage(page.id, pageIndex + 1)}
            />
          )}
        </Group>
        {hasUnsavedPages(scan) && (
          <Button
            label={t(isSavedScan(scan) ? 'scans.review.discardNew' : 'scans.review.discard')}
            icon="trash-outline"
            variant="outlined"
            onPress={onDiscard}
          />
        )}
      </ScreenBody>
      {hasButtonBar && <ButtonBar buttons={[addButton, saveButton]} />}
    </Screen>
  );
}

function normalizeTitle(text: string): string {
  return text.replace(/\s+/g, ' ').trim();
}
