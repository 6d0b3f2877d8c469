import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../components/common/Button';

/** For a banned user, whose complaint reaches the moderators as an appeal. */
export function AppealButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Button
      accent="danger"
      label={t('suggestion.appeal.open')}
      onPress={() => navigation.navigate('Suggestion')}
    />
  );
}
