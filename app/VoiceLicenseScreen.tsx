import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { Card } from '@/components/common/Card';
import { Note } from '@/components/common/Note';
import { Page } from '@/components/common/Page';
import { ResourceView } from '@/components/common/ResourceView';
import { LicenseText } from '@/components/settings/LicenseText';
import { useLocalization } from '@/context/LanguageContext';
import { useSettings } from '@/context/SettingsContext';
import { useSpeech } from '@/context/SpeechContext';

export function VoiceLicenseScreen(): ReactElement {
  const { t } = useLocalization();
  const { accent } = useSettings().settings;
  const { voices } = useSpeech();
  const { data, error, refetch } = useQuery({
    queryKey: ['voiceLicense', accent],
    queryFn: ({ signal }) => voices.loadLicense(accent, signal),
    staleTime: 0,
  });
  return (
    <Page title={t('speech.license')}>
      <ResourceView resource={{ data, error, retry: () => void refetch() }} skeleton="paragraphs">
        {(license) => (
          <>
            <Note>{t('about.licenseNote')}</Note>
            <Card>
              <LicenseText text={license} />
            </Card>
          </>
        )}
      </ResourceView>
    </Page>
  );
}
