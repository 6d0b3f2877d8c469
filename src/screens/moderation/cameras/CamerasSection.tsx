import { useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { searchCameras } from '../../../../domain/moderation/searchCameras';
import type { Check } from '../../../../domain/records/check';
import { BlankState } from '../../../components/common/BlankState';
import { Button } from '../../../components/common/Button';
import { Column } from '../../../components/common/Layout';
import { TextField } from '../../../components/common/TextField';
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
  const query = useDeferredValue(typed);
  const found = useMemo(() => searchCameras(cameras, query), [cameras, query]);
  const controls = (
    <Column gap="md">
      <SyncBanner />
      <Button
        icon="add"
        label={t('moderation.cameras.add')}
        onPress={() => setForm({})}
      />
      <TextField
        label={t('moderation.cameras.search')}
        placeholder={t('moderation.cameras.searchHint')}
        value={typed}
        onChangeText={setTyped}
        autoCorrect={false}
        enterKeyHint="search"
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
