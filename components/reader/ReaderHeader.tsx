import type { ReactElement } from 'react';

import { NavigationHeader } from '@/components/common/NavigationHeader';
import { useLocalization } from '@/context/LanguageContext';
import type { Reader } from '@/hooks/useReader';

interface ReaderHeaderProps {
  reader: Reader;
  onOpenAppearance: () => void;
  onOpenContents: () => void;
}

export function ReaderHeader({ reader, onOpenAppearance, onOpenContents }: ReaderHeaderProps): ReactElement {
  const { t, localizeValue } = useLocalization();
  const section = reader.section.data;
  return (
    <NavigationHeader
      title={localizeValue(reader.outline?.ref, reader.outline?.refHe)}
      subtitle={localizeValue(section?.groupLabelEn, section?.groupLabelHe)}
      takesFocus={!section}
      actions={[
        { icon: 'text-outline', label: t('reader.appearance'), onPress: onOpenAppearance },
        { icon: 'list-outline', label: t('reader.contents'), onPress: onOpenContents },
      ]}
    />
  );
}
