import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { LinkRow } from '../../components/common/ActionRow';
import { Card, Divider } from '../../components/common/Card';
import { IconDisc } from '../../components/common/IconDisc';
import { Page } from '../../components/common/Page';
import { RowGroup } from '../../components/common/RowGroup';
import { useStoreValue } from '../../hooks/useStore';
import {
  selectAccount,
  selectIsModerator,
} from '../../store/slices/sessionSlice';
import { DisplayGroup } from './DisplayGroup';
import { FiltersGroup } from './FiltersGroup';
import { SpeedingGroup } from './SpeedingGroup';
import { ModerationRow } from './ModerationRow';
import { WarningsGroup } from './WarningsGroup';

export function PreferencesScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const account = useStoreValue(selectAccount);
  const isModerator = useStoreValue(selectIsModerator);
  return (
    <Page icon="settings" title={t('common.tabs.Preferences')}>
      <Card>
        <LinkRow
          leading={<IconDisc icon="person" />}
          title={account ? t('account.title') : t('common.signIn')}
          subtitle={account?.email ?? t('preferences.account.signedOut')}
          onPress={() => navigation.navigate('Account')}
        />
        {isModerator && (
          <>
            <Divider />
            <ModerationRow />
          </>
        )}
      </Card>
      <WarningsGroup />
      <SpeedingGroup />
      <FiltersGroup />
      <DisplayGroup />
      <RowGroup icon="visibility" title={t('preferences.app.title')}>
        <LinkRow
          title={t('suggestion.title')}
          subtitle={t('preferences.app.suggestions')}
          onPress={() => navigation.navigate('Suggestion')}
        />
        <LinkRow
          title={t('about.title')}
          subtitle={t('preferences.app.about')}
          onPress={() => navigation.navigate('About')}
        />
      </RowGroup>
    </Page>
  );
}
