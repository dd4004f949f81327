import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { CardBlock } from '@/components/common/CardBlock';
import { DirectionView } from '@/components/common/DirectionView';
import { Page } from '@/components/common/Page';
import { ResourceView } from '@/components/common/ResourceView';
import { useLocalization } from '@/context/LanguageContext';
import { useSettings } from '@/context/SettingsContext';
import { useSpeech } from '@/context/SpeechContext';

/** The voice's notice word for word, and so in English in both interfaces. */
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
          <DirectionView direction="ltr">
            <Card>
              <CardBlock>
                {license.split(/\n\s*\n/).map((paragraph, index) => (
                  <AppText key={index} variant="caption" selectable style={styles.english}>
                    {paragraph.replace(/\s+/g, ' ').trim()}
                  </AppText>
                ))}
              </CardBlock>
            </Card>
          </DirectionView>
        )}
      </ResourceView>
    </Page>
  );
}

const styles = StyleSheet.create({
  english: { writingDirection: 'ltr' },
});
