import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { LinkRow } from '../../../components/common/ActionRow';
import { Card } from '../../../components/common/Card';
import { IconDisc } from '../../../components/common/IconDisc';
import { useStoreValue } from '../../../hooks/useStore';
import { selectIsModerator } from '../../../store/slices/sessionSlice';

/** For moderators; nothing for anyone else. */
export function VotersLink({ checkId }: { checkId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    useStoreValue(selectIsModerator) && (
      <Card>
        <LinkRow
          leading={<IconDisc icon="shield" />}
          title={t('moderation.check.open')}
          onPress={() => navigation.navigate('ModeratedCheck', { checkId })}
        />
      </Card>
    )
  );
}
