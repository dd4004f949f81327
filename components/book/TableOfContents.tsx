import { Fragment, useState, type ReactElement } from 'react';

import { Card } from '@/components/common/Card';
import { Group } from '@/components/common/Group';
import { Icon } from '@/components/common/Icon';
import { Row } from '@/components/common/Row';
import { useLocalization } from '@/context/LanguageContext';
import {
  isCollapsedContents,
  listAddressableSections,
  listSectionRanges,
  type SectionRange,
} from '@/domain/library/contents';
import type { BookContents } from '@/domain/library/types';

import { SectionGrid, type SectionListProps } from './SectionGrid';
import { SectionNumberField } from './SectionNumberField';

export function TableOfContents({
  contents,
  ...listProps
}: SectionListProps & { contents: BookContents }): ReactElement {
  const { t, localizeValue } = useLocalization();
  const ranges = listSectionRanges(contents);
  const addressableSections = listAddressableSections(contents);
  return (
    <>
      {addressableSections.length > 0 && (
        <SectionNumberField
          sections={addressableSections}
          unitName={localizeValue(contents.sectionNameEn, contents.sectionNameHe)}
          onOpenSection={listProps.onOpenSection}
        />
      )}
      {isCollapsedContents(contents) ? (
        <Group title={t('book.contents')}>
          {ranges.map((range) => (
            <CollapsibleRange key={range.sections[0].id} range={range} {...listProps} />
          ))}
        </Group>
      ) : (
        ranges.map(({ group, sections }, rangeIndex) => {
          const grid = <SectionGrid sections={sections} {...listProps} />;
          const title = group
            ? localizeValue(group.labelEn, group.labelHe)
            : rangeIndex === 0 && t('book.contents');
          return (
            <Fragment key={sections[0].id}>{title ? <Group title={title}>{grid}</Group> : grid}</Fragment>
          );
        })
      )}
    </>
  );
}

/** One range of a long book. It starts expanded if it holds the reading position. */
function CollapsibleRange({ range, ...listProps }: SectionListProps & { range: SectionRange }): ReactElement {
  const { t, localizeValue } = useLocalization();
  const { group, sections } = range;
  const [expansionOverride, setExpansionOverride] = useState<boolean>();
  const isExpanded =
    expansionOverride ?? sections.some((section) => section.id === listProps.currentSectionId);
  const endLabels = [sections[0], sections.at(-1)].map((section) =>
    localizeValue(section?.labelEn, section?.labelHe),
  );
  const extent = [...new Set(endLabels)].join(' – ');
  return (
    <>
      <Card isEmphasized={isExpanded}>
        <Row
          title={group ? localizeValue(group.labelEn, group.labelHe) : extent}
          description={group && extent}
          stateLabel={t(isExpanded ? 'common.expanded' : 'common.collapsed')}
          accessory={<Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color="mutedText" size={20} />}
          onPress={() => setExpansionOverride(!isExpanded)}
        />
      </Card>
      {isExpanded && <SectionGrid sections={sections} {...listProps} />}
    </>
  );
}
