import { useState, type ReactElement } from 'react';

import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { CardBlock } from '@/components/common/CardBlock';
import { FocusedMessage } from '@/components/common/FocusedMessage';
import { Group } from '@/components/common/Group';
import { OptionRow } from '@/components/common/OptionRow';
import { ProgressBar } from '@/components/common/ProgressBar';
import { SegmentedCard } from '@/components/common/SegmentedCard';
import { StepperRow } from '@/components/common/StepperRow';
import { SwitchRow } from '@/components/common/SwitchRow';
import { useSettingsEditor } from '@/components/settings/useSettingsEditor';
import { useLocalization } from '@/context/LanguageContext';
import { EXPORT_FORMATS, PAGE_SIZE_LIMITS, type ExportFormat } from '@/domain/braille/export';
import { createEmptyCycle, isEmptyCycle, type Cycle } from '@/domain/cycles/cycle';
import { selectByLanguage } from '@/domain/language';
import type { BookContents, SectionSummary } from '@/domain/library/types';
import { useBrailleExport } from '@/hooks/useBrailleExport';
import { formatLayerName } from '@/i18n/formatters';
import { RequestError } from '@/services/api/client';

function listIntegers({ min, max }: { min: number; max: number }): number[] {
  return Array.from({ length: max - min + 1 }, (_, index) => min + index);
}

interface ExportFormProps {
  contents: BookContents;
  /** The section offered as "This page". */
  page: SectionSummary | undefined;
  isPageSelected: boolean;
  cycle: Cycle;
}

export function ExportForm({ contents, page, isPageSelected, cycle }: ExportFormProps): ReactElement {
  const { book } = contents;
  const { t, language, localizeValue } = useLocalization();
  const [settings, changeSettings] = useSettingsEditor();
  const { state, startExport, cancelExport } = useBrailleExport();
  const [format, setFormat] = useState<ExportFormat>('brf');
  const [isPageOnly, setIsPageOnly] = useState(isPageSelected);
  const [hasLayers, setHasLayers] = useState(false);
  const selectedPage = isPageOnly ? page : undefined;

  function exportSelection(): void {
    const getHeading = ({ ref, refHe }: SectionSummary): string =>
      selectByLanguage(settings.textLang, ref, refHe);
    startExport({
      format,
      bookId: book.id,
      title: selectedPage
        ? getHeading(selectedPage)
        : selectByLanguage(settings.textLang, book.titleEn, book.titleHe),
      fileTitle: selectedPage
        ? localizeValue(selectedPage.ref, selectedPage.refHe)
        : localizeValue(book.titleEn, book.titleHe),
      identifier: (selectedPage ?? book).id,
      sections: (selectedPage ? [selectedPage] : contents.sections).map((section) => ({
        id: section.id,
        heading: getHeading(section),
      })),
      cycle: hasLayers ? cycle : createEmptyCycle(cycle.slot),
    });
  }

  return (
    <>
      <SegmentedCard
        label={t('brailleExport.format')}
        values={EXPORT_FORMATS}
        selectedValue={format}
        formatValue={(value) => value.toUpperCase()}
        note={t(`brailleExport.formatNotes.${format}`)}
        onSelect={setFormat}
      />
      <Group title={t('brailleExport.content')}>
        <Card>
          {page && (
            <OptionRow
              title={t('brailleExport.page')}
              description={localizeValue(page.ref, page.refHe)}
              isSelected={!!selectedPage}
              onPress={() => setIsPageOnly(true)}
            />
          )}
          <OptionRow
            title={t('brailleExport.book')}
            description={localizeValue(book.titleEn, book.titleHe)}
            isSelected={!selectedPage}
            onPress={() => setIsPageOnly(false)}
          />
          {!isEmptyCycle(cycle) && (
            <SwitchRow
              title={t('brailleExport.layers')}
              description={cycle.layers
                .slice(1)
                .map((layer) => formatLayerName(layer, language))
                .join(', ')}
              isOn={hasLayers}
              onChange={setHasLayers}
            />
          )}
        </Card>
      </Group>
      <Group title={t('brailleExport.paper')}>
        <Card>
          {(['cellsPerLine', 'linesPerPage'] as const).map((name) => (
            <StepperRow
              key={name}
              title={t(`brailleExport.${name}`)}
              values={listIntegers(PAGE_SIZE_LIMITS[name])}
              value={settings[name]}
              formatValue={String}
              onChange={(value) => changeSettings({ [name]: value })}
            />
          ))}
        </Card>
      </Group>
      {state.status === 'running' && (
        <Card>
          <CardBlock>
            <ProgressBar
              title={t('brailleExport.running')}
              detail={t('reader.stepOf', { number: state.finishedCount, total: state.sectionCount })}
              fraction={state.finishedCount / state.sectionCount}
            />
          </CardBlock>
        </Card>
      )}
      {state.status === 'failed' && (
        <FocusedMessage role="alert" variant="label" color="accent">
          {t(state.error instanceof RequestError ? 'brailleExport.fetchFailed' : 'brailleExport.writeFailed')}
        </FocusedMessage>
      )}
      {/* One button in both states, so that the screen reader's cursor stays on it. */}
      <Button
        label={t(state.status === 'running' ? 'common.cancel' : 'brailleExport.start')}
        variant={state.status === 'running' ? 'outlined' : 'filled'}
        onPress={state.status === 'running' ? cancelExport : exportSelection}
      />
    </>
  );
}
