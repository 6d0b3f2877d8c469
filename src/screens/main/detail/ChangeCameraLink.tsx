import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { Check } from '../../../../domain/records/check';
import { LinkRow } from '../../../components/common/ActionRow';
import { Card } from '../../../components/common/Card';
import { IconDisc } from '../../../components/common/IconDisc';
import { useStoreValue } from '../../../hooks/useStore';
import { selectIsModerator } from '../../../store/slices/sessionSlice';

/** A moderator edits a camera; anyone else suggests a correction. */
export function ChangeCameraLink({ check }: { check: Check }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isModerator = useStoreValue(selectIsModerator);
  const params = { camera: check };
  return check.type === 'mobile' || check.status === 'removed' ? null : (
    <Card>
      {isModerator ? (
        <LinkRow
          leading={<IconDisc icon="edit" />}
          title={t('moderation.cameras.edit')}
          onPress={() => navigation.navigate('EditCamera', params)}
        />
      ) : (
        <LinkRow
          leading={<IconDisc icon="edit-location-alt" />}
          title={t('camera.correction.open')}
          subtitle={t('camera.correction.openHint')}
          onPress={() => navigation.navigate('CorrectCamera', params)}
        />
      )}
    </Card>
  );
}
