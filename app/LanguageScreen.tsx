import type { ReactElement } from 'react';

import { SegmentedCard } from '@/components/common/SegmentedCard';
import { PreviewPage } from '@/components/settings/PreviewPage';
import { useSettingsEditor } from '@/components/settings/useSettingsEditor';
import { useLocalization } from '@/context/LanguageContext';
import { getOtherLanguage, LANGUAGES } from '@/domain/language';
import { getTranslator } from '@/i18n/translator';

export function LanguageScreen(): ReactElement {
  const { t } = useLocalization();
  const [{ uiLang, textLang }, changeSettings] = useSettingsEditor();
  return (
    <PreviewPage title={t('settings.language')}>
      <SegmentedCard
        label={t('settings.interfaceLanguage')}
        values={LANGUAGES}
        selectedValue={uiLang}
        // Hebrew is always named in Hebrew, so that its speakers find it in the English interface.
        formatValue={(language) =>
          getTranslator(language === 'he' ? 'he' : uiLang)(`settings.languages.${language}`)
        }
        onSelect={(language) => changeSettings({ uiLang: language })}
      />
      <SegmentedCard
        label={t('settings.textLanguage')}
        values={LANGUAGES}
        selectedValue={textLang}
        formatValue={(language) => t(`settings.languages.${language}`)}
        onSelect={(language) => changeSettings({ textLang: language })}
        note={t('settings.translationNote', {
          language: t(`settings.languages.${getOtherLanguage(textLang)}`),
        })}
      />
    </PreviewPage>
  );
}
