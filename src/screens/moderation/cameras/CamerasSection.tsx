import { useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { sortByRanks } from '../../../../domain/lists/sortByRanks';
import type { Check } from '../../../../domain/records/check';
import { BlankState } from '../../../components/common/BlankState';
import { Button } from '../../../components/common/Button';
import { Column } from '../../../components/common/Layout';
import { SearchField } from '../../../components/common/SearchField';
import { useCheckSearch } from '../../../hooks/useCheckSearch';
import { useStoreValue } from '../../../hooks/useStore';
import { selectCameras } from '../../../store/selectors/checkSelectors';
import { SyncBanner } from '../../main/SyncBanner';
import { CardList } from '../CardList';
import { CameraCard } from './CameraCard';
import { CameraSheet } from './CameraSheet';

/** Searches the catalogue that the phone already holds, so it costs no reads. */
export function CamerasSection() {
  const { t } = useTranslation();
  const cameras = useStoreValue(selectCameras);
  const [typed, setTyped] = useState('');
  const [form, setForm] = useState<{ editing?: Check } | null>(null);
  const newestFirst = useMemo(
    () => sortByRanks(cameras, [camera => -camera.number]),
    [cameras],
  );
  const found = useCheckSearch(newestFirst, useDeferredValue(typed));
  const controls = (
    <Column gap="md">
      <SyncBanner />
      <Button
        icon="add"
        label={t('moderation.cameras.add')}
        onPress={() => setForm({})}
      />
      <SearchField
        label={t('moderation.cameras.search')}
        placeholder={t('list.search.placeholder')}
        value={typed}
        onChangeText={setTyped}
      />
    </Column>
  );
  return (
    <>
      <CardList
        entries={found}
        header={controls}
        renderEntry={camera => (
          <CameraCard
            camera={camera}
            onEdit={() => setForm({ editing: camera })}
          />
        )}
        blank={
          <BlankState
            icon="no-photography"
            {...t('moderation.cameras.empty', { returnObjects: true })}
          />
        }
      />
      {form && <CameraSheet {...form} onClose={() => setForm(null)} />}
    </>
  );
}
