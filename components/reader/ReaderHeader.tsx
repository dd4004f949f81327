import type { ReactElement } from 'react';

import { IconButton } from '@/components/common/IconButton';
import { NavigationHeader } from '@/components/common/NavigationHeader';
import { useLocalization } from '@/context/LanguageContext';
import { useBookContents } from '@/hooks/useBookContents';
import type { Reader } from '@/hooks/useReader';

export function ReaderHeader({
  reader,
  onOpenContents,
}: {
  reader: Reader;
  onOpenContents: () => void;
}): ReactElement {
  const { t, localize } = useLocalization();
  const { bookId, sectionId } = reader.state;
  const section = reader.section.data;
  // The contents can name a section that is still loading or is not on the phone.
  const contents = useBookContents(bookId).data;
  const namedSection = section ?? contents?.sections.find(({ id }) => id === sectionId);
  return (
    <NavigationHeader
      title={localize(namedSection?.ref, namedSection?.refHe)}
      subtitle={localize(section?.groupLabelEn, section?.groupLabelHe)}
      takesFocus={!section}
      action={<IconButton icon="list-outline" label={t('reader.contents')} onPress={onOpenContents} />}
    />
  );
}
