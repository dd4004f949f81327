import type { ReactElement } from 'react';

import { NavigationHeader } from '@/components/common/NavigationHeader';
import { useLocalization } from '@/context/LanguageContext';
import type { Reader } from '@/hooks/useReader';

interface ReaderHeaderProps {
  reader: Reader;
  onOpenMenu: () => void;
  onOpenContents: () => void;
}

export function ReaderHeader({ reader, onOpenMenu, onOpenContents }: ReaderHeaderProps): ReactElement {
  const { t, localizeValue } = useLocalization();
  const section = reader.section.data;
  const title = localizeValue(reader.outline?.ref, reader.outline?.refHe);
  const groupLabel = localizeValue(reader.outline?.groupLabelEn, reader.outline?.groupLabelHe);
  // The reference of a scan's section has the group as one of its comma-separated parts.
  const isGroupInTitle = `, ${title},`.includes(`, ${groupLabel},`);
  return (
    <NavigationHeader
      title={title}
      subtitle={isGroupInTitle ? undefined : groupLabel}
      takesFocus={!section}
      actions={[
        { icon: 'list-outline', label: t('reader.contents'), onPress: onOpenContents },
        {
          icon: 'ellipsis-horizontal',
          label: t('reader.menu'),
          onPress: onOpenMenu,
          isDisabled: !reader.position,
        },
      ]}
    />
  );
}
