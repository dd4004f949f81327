import type { ReactElement } from 'react';

import appConfig from '@/app.json';
import { AppText } from '@/components/common/AppText';
import { BrailleLogo } from '@/components/common/BrailleLogo';
import { Card } from '@/components/common/Card';
import { CardBlock } from '@/components/common/CardBlock';
import { Group } from '@/components/common/Group';
import { Page } from '@/components/common/Page';
import { Row } from '@/components/common/Row';
import { useLocalization } from '@/context/LanguageContext';
import { countWorksByLicense } from '@/domain/licenses';

import type { ScreenProps } from './routes';

const COUNT_MESSAGE_KEYS = { fonts: 'about.fontCount', libraries: 'about.libraryCount' } as const;

export function AboutScreen({ navigation }: ScreenProps<'About'>): ReactElement {
  const { t } = useLocalization();
  const statements = [
    { title: t('about.privacy'), text: t('about.privacyPromise') },
    { title: t('about.texts'), text: t('about.textsCredit') },
  ];
  return (
    <Page title={t('about.title')}>
      <BrailleLogo />
      <AppText variant="heading" isCentered>
        {t('common.appName')}
      </AppText>
      <AppText variant="caption" color="mutedText" isCentered>
        {t('about.version', { version: appConfig.expo.version })}
      </AppText>
      {statements.map(({ title, text }) => (
        <Group key={title} title={title}>
          <Card>
            <CardBlock>
              <AppText>{text}</AppText>
            </CardBlock>
          </Card>
        </Group>
      ))}
      {(['fonts', 'libraries'] as const).map((kind) => (
        <Group key={kind} title={t(`about.${kind}`)}>
          <Card>
            {countWorksByLicense(kind).map(([license, count]) => (
              <Row
                key={license}
                title={license}
                description={t(COUNT_MESSAGE_KEYS[kind], { count })}
                onPress={() => navigation.navigate('License', { kind, license })}
              />
            ))}
          </Card>
        </Group>
      ))}
    </Page>
  );
}
