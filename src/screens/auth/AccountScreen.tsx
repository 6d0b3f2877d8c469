import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { BusyState } from '../../components/common/BlankState';
import { Hero } from '../../components/common/Hero';
import { Page } from '../../components/common/Page';
import { toast } from '../../components/common/Toasts';
import { useStoreDispatch, useStoreValue } from '../../hooks/useStore';
import {
  selectAccount,
  selectIsSessionKnown,
  sessionChanged,
} from '../../store/slices/sessionSlice';
import type { ScreenProps } from '../../types/routes.types';
import { OwnReports } from '../main/report/OwnReports';
import { QueuedCards } from '../main/report/QueuedCard';
import { AccountActions } from './account/AccountActions';
import { LinkSignIn } from './account/LinkSignIn';
import { ProfileHero, ProfileStanding } from './account/ProfileSummary';
import { SignInForm } from './account/SignInForm';

export function AccountScreen({ navigation, route }: ScreenProps<'Account'>) {
  const { t } = useTranslation();
  const dispatch = useStoreDispatch();
  const isKnown = useStoreValue(selectIsSessionKnown);
  const account = useStoreValue(selectAccount);
  const link = useStoreValue(state => state.session.openedLink);
  const frame = { title: t('account.title'), onBack: navigation.goBack };

  const shouldReturn = account !== null && route.params?.thenReturn;
  useEffect(() => {
    if (shouldReturn) {
      navigation.goBack();
    }
  }, [shouldReturn, navigation]);

  useEffect(() => {
    if (account && link) {
      dispatch(sessionChanged({ openedLink: null }));
      toast('info', t('account.link.notNeeded'), account.email);
    }
  }, [account, link, dispatch, t]);

  if (!isKnown || shouldReturn) {
    return (
      <Page {...frame}>
        <BusyState text={t('account.checking')} />
      </Page>
    );
  }
  if (!account) {
    return (
      <Page
        {...frame}
        hero={
          <Hero
            icon="visibility"
            title={t('account.invite.title')}
            text={t('account.invite.text')}
          />
        }
      >
        <QueuedCards />
        {link ? <LinkSignIn key={link} link={link} /> : <SignInForm />}
      </Page>
    );
  }
  return (
    <Page
      key={account.id}
      {...frame}
      hero={<ProfileHero email={account.email} />}
    >
      <ProfileStanding />
      <OwnReports />
      <AccountActions />
    </Page>
  );
}
