import type { ReactElement } from 'react';

import { Card } from '@/components/common/Card';
import { Note } from '@/components/common/Note';
import { Page } from '@/components/common/Page';
import { LicenseText } from '@/components/settings/LicenseText';
import { useLocalization } from '@/context/LanguageContext';
import { listLicenseNotices } from '@/domain/licenses';

import type { ScreenProps } from './routes';

export function LicenseScreen({ route }: ScreenProps<'License'>): ReactElement {
  const { t } = useLocalization();
  const { kind, license } = route.params;
  return (
    <Page title={t('about.licenseTitle', { license })}>
      <Note>{t('about.licenseNote')}</Note>
      <Card>
        {listLicenseNotices(kind, license).map(({ names, text }) => (
          <LicenseText key={names.join()} title={names.join(', ')} text={text} />
        ))}
      </Card>
    </Page>
  );
}
