import type { ReactElement } from 'react';

import { Card } from '@/components/common/Card';
import { Page } from '@/components/common/Page';
import { TypefaceRow } from '@/components/settings/TypefaceRow';
import { useSettingsEditor } from '@/components/settings/useSettingsEditor';
import { useLocalization } from '@/context/LanguageContext';
import { TYPEFACE_NAMES } from '@/domain/settings/settings';

export function TypefaceScreen(): ReactElement {
  const { t } = useLocalization();
  const [, changeSettings] = useSettingsEditor();
  return (
    <Page title={t('settings.typeface')}>
      <Card>
        {TYPEFACE_NAMES.map((font) => (
          <TypefaceRow key={font} name={font} onSelect={() => changeSettings({ font })} />
        ))}
      </Card>
    </Page>
  );
}
