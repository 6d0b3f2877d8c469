import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { LinkRow } from '../../components/common/ActionRow';
import { IconDisc } from '../../components/common/IconDisc';
import { useWaitingQuery } from '../../store/slices/moderationData';

/** Counts afresh whenever Settings comes into view. */
export function ModerationRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: waiting } = useWaitingQuery(undefined, {
    skip: !useIsFocused(),
  });
  return (
    <LinkRow
      leading={<IconDisc icon="shield" accent="section" />}
      title={t('preferences.moderation.title')}
      subtitle={
        waiting
          ? t('moderation.summary', waiting)
          : t('preferences.moderation.summary')
      }
      onPress={() => navigation.navigate('Moderation')}
    />
  );
}
