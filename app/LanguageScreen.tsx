import type { ReactElement } from 'react';

import { Card } from '@/components/common/Card';
import { CardBlock } from '@/components/common/CardBlock';
import { Group } from '@/components/common/Group';
import { Note } from '@/components/common/Note';
import { Page } from '@/components/common/Page';
import { SegmentedControl } from '@/components/common/SegmentedControl';
import { TextPreview } from '@/components/settings/TextPreview';
import { useSettingsEditor } from '@/components/settings/useSettingsEditor';
import { useLocalization } from '@/context/LanguageContext';
import { getOtherLanguage, LANGUAGES } from '@/domain/language';
import { getTranslator } from '@/i18n/translator';

export function LanguageScreen(): ReactElement {
  const { t } = useLocalization();
  const [{ uiLang, textLang }, changeSettings] = useSettingsEditor();
  return (
    <Page title={t('settings.language')} top={<TextPreview />}>
      <Group title={t('settings.interfaceLanguage')}>
        <Card>
          <CardBlock>
            <SegmentedControl
              label={t('settings.interfaceLanguage')}
              values={LANGUAGES}
              selectedValue={uiLang}
              // Hebrew is always named in Hebrew, so that its speakers find it in the English interface.
              formatValue={(language) =>
                getTranslator(language === 'he' ? 'he' : uiLang)(`settings.languages.${language}`)
              }
              onSelect={(language) => changeSettings({ uiLang: language })}
            />
          </CardBlock>
        </Card>
      </Group>
      <Group title={t('settings.textLanguage')}>
        <Card>
          <CardBlock>
            <SegmentedControl
              label={t('settings.textLanguage')}
              values={LANGUAGES}
              selectedValue={textLang}
              formatValue={(language) => t(`settings.languages.${language}`)}
              onSelect={(language) => changeSettings({ textLang: language })}
            />
          </CardBlock>
        </Card>
        <Note>
          {t('settings.translationNote', { language: t(`settings.languages.${getOtherLanguage(textLang)}`) })}
        </Note>
      </Group>
    </Page>
  );
}
