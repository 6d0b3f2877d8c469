import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { LinkRow } from '../../components/common/ActionRow';
import { AppText } from '../../components/common/AppText';
import { RowGroup } from '../../components/common/RowGroup';
import { usePreferences } from '../../hooks/usePreferences';
import { FilterSheet } from '../main/list/FilterSheet';

export function FiltersGroup() {
  const { t } = useTranslation();
  const [{ provinces, roadFilter, hiddenReporterIds }, change] =
    usePreferences();
  const [editing, setEditing] = useState<'provinces' | 'roads' | null>(null);
  return (
    <>
      <RowGroup icon="filter-list" title={t('preferences.filters.title')}>
        <LinkRow
          title={t('preferences.filters.provinces')}
          subtitle={
            provinces.join(', ') || t('preferences.filters.allProvinces')
          }
          onPress={() => setEditing('provinces')}
        />
        <LinkRow
          title={t('preferences.filters.roads')}
          subtitle={roadFilter.join(', ') || t('preferences.filters.allRoads')}
          onPress={() => setEditing('roads')}
        />
        {hiddenReporterIds.length > 0 && (
          <LinkRow
            title={t('preferences.filters.unhide')}
            subtitle={t('preferences.filters.hidden', {
              count: hiddenReporterIds.length,
            })}
            onPress={() => change({ hiddenReporterIds: [] })}
          />
        )}
        <AppText variant="secondary" muted>
          {t('preferences.filters.hint')}
        </AppText>
      </RowGroup>
      {editing && (
        <FilterSheet parts={[editing]} onClose={() => setEditing(null)} />
      )}
    </>
  );
}
