import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { CardBlock } from '@/components/common/CardBlock';
import { DirectionView } from '@/components/common/DirectionView';
import { Page } from '@/components/common/Page';
import { listLicenseNotices } from '@/domain/licenses';

import type { ScreenProps } from './routes';

/** The notices that the licences require, word for word, and so in English in both interfaces. */
export function LicenseScreen({ route }: ScreenProps<'License'>): ReactElement {
  const { kind, license } = route.params;
  return (
    <Page title={license}>
      <DirectionView direction="ltr">
        <Card>
          {listLicenseNotices(kind, license).map(({ names, text }) => (
            <CardBlock key={names.join()}>
              <AppText role="heading" variant="label" style={styles.english}>
                {names.join(', ')}
              </AppText>
              {text !== '' && (
                <AppText variant="caption" color="mutedText" style={styles.english}>
                  {text}
                </AppText>
              )}
            </CardBlock>
          ))}
        </Card>
      </DirectionView>
    </Page>
  );
}

const styles = StyleSheet.create({
  english: { writingDirection: 'ltr' },
});
