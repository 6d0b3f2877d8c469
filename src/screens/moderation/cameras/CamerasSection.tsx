import { useNavigation } from '@react-navigation/native';
import { useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { sortByRanks } from '../../../../domain/lists/sortByRanks';
import { BlankState } from '../../../components/common/BlankState';
import { Button } from '../../../components/common/Button';
import { Column } from '../../../components/common/Layout';
import { SearchField } from '../../../components/common/SearchField';
import { useCheckSearch } from '../../../hooks/useCheckSearch';
import { useStoreValue } from '../../../hooks/useStore';
import { selectCameras } from '../../../store/selectors/checkSelectors';
import { useVotedGoneCamerasQuery } from '../../../store/slices/moderationData';
import { SyncBanner } from '../../main/SyncBanner';
import { CardList } from '../CardList';
import { CameraCard } from './CameraCard';

/** Searches the catalogue that the phone already holds, and what was voted out of it. */
export function CamerasSection() {
  const { t } = useTranslation();
  const cameras = useStoreValue(selectCameras);
  const [typed, setTyped] = useState('');
  const navigation = useNavigation();
  const { data: votedGone } = useVotedGoneCamerasQuery();
  const newestFirst = useMemo(() => {
    const byId = new Map(
      [...(votedGone ?? []), ...cameras].map(camera => [camera.id, camera]),
    );
    return sortByRanks([...byId.values()], [camera => -camera.number]);
  }, [cameras, votedGone]);
  const found = useCheckSearch(newestFirst, useDeferredValue(typed));
  const controls = (
    <Column gap="md">
      <SyncBanner />
      <Button
        icon="add"
        label={t('moderation.cameras.add')}
        onPress={() => navigation.navigate('EditCamera')}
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
    <CardList
      entries={found}
      header={controls}
      renderEntry={camera => <CameraCard camera={camera} />}
      blank={
        <BlankState
          icon="no-photography"
          {...t('moderation.cameras.empty', { returnObjects: true })}
        />
      }
    />
  );
}
