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
  return (
    <NavigationHeader
      title={localizeValue(reader.outline?.ref, reader.outline?.refHe)}
      subtitle={localizeValue(reader.outline?.groupLabelEn, reader.outline?.groupLabelHe)}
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
