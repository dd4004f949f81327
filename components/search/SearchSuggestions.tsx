import type { ReactElement } from 'react';

import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { Group } from '@/components/common/Group';
import { Note } from '@/components/common/Note';
import { Row } from '@/components/common/Row';
import { useSettingsEditor } from '@/components/settings/useSettingsEditor';
import { useLocalization } from '@/context/LanguageContext';

const EXAMPLE_KEYS = ['daf', 'parasha', 'siman'] as const;

/** What Search shows before anything is typed: recent searches, and examples of what it understands. */
export function SearchSuggestions({ onSelect }: { onSelect: (query: string) => void }): ReactElement {
  const { t } = useLocalization();
  const [{ recentSearches }, changeSettings] = useSettingsEditor();
  return (
    <>
      {recentSearches.length > 0 && (
        <Group title={t('search.recent')}>
          <Card>
            {recentSearches.map((query) => (
              <Row key={query} icon="time-outline" title={query} onPress={() => onSelect(query)} />
            ))}
          </Card>
          <Button
            label={t('search.clearRecent')}
            variant="outlined"
            onPress={() => changeSettings({ recentSearches: [] })}
          />
        </Group>
      )}
      <Group title={t('search.examplesTitle')}>
        <Card>
          {EXAMPLE_KEYS.map((key) => (
            <Row
              key={key}
              icon="search-outline"
              title={t(`search.examples.${key}`)}
              description={t(`search.exampleDescriptions.${key}`)}
              onPress={() => onSelect(t(`search.examples.${key}`))}
            />
          ))}
        </Card>
        <Note>{t('search.examplesNote')}</Note>
      </Group>
    </>
  );
}
