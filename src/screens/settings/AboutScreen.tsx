import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { displayName } from '../../../app.json';
import { LinkRow } from '../../components/common/ActionRow';
import { AppText } from '../../components/common/AppText';
import { Card } from '../../components/common/Card';
import { Hero } from '../../components/common/Hero';
import type { IconName } from '../../components/common/Icon';
import { Column } from '../../components/common/Layout';
import { Page } from '../../components/common/Page';
import { RowGroup } from '../../components/common/RowGroup';
import { DisclaimerPoints } from '../../components/onboarding/DisclaimerPoints';
import { toast } from '../../components/common/Toasts';
import { APP_VERSION } from '../../config/appVersion';
import { PRIVACY_POLICY_URL } from '../../config/privacyPolicyUrl';
import type { ScreenProps } from '../../types/routes.types';

function Topic({
  icon,
  topic,
}: {
  icon: IconName;
  topic: 'privacy' | 'credits';
}) {
  const { t } = useTranslation();
  const points: Record<string, { title: string; text: string }> = t(
    `about.${topic}.points`,
    { returnObjects: true },
  );
  return (
    <RowGroup icon={icon} title={t(`about.${topic}.title`)}>
      {Object.values(points).map(({ title, text }) => (
        <Column key={title}>
          <AppText variant="card">{title}</AppText>
          <AppText variant="secondary" muted>
            {text}
          </AppText>
        </Column>
      ))}
    </RowGroup>
  );
}

function PrivacyPolicyRow({ url }: { url: string }) {
  const { t } = useTranslation();
  return (
    <Card>
      <LinkRow
        title={t('about.policy.title')}
        subtitle={t('about.policy.text')}
        onPress={() =>
          Linking.openURL(url).catch(() =>
            toast('danger', t('about.policy.failed'), url),
          )
        }
      />
    </Card>
  );
}

export function AboutScreen({ navigation }: ScreenProps<'About'>) {
  const { t } = useTranslation();
  return (
    <Page
      title={t('about.title')}
      onBack={navigation.goBack}
      hero={
        <Hero
          icon="visibility"
          title={`${displayName} ${APP_VERSION}`}
          text={t('about.tagline')}
        />
      }
    >
      <RowGroup icon="gavel" title={t('about.disclaimer')}>
        <DisclaimerPoints />
      </RowGroup>
      <Topic icon="lock-outline" topic="privacy" />
      {PRIVACY_POLICY_URL ? (
        <PrivacyPolicyRow url={PRIVACY_POLICY_URL} />
      ) : null}
      <Topic icon="public" topic="credits" />
      <Card>
        <LinkRow
          title={t('about.contact.title')}
          subtitle={t('about.contact.text')}
          onPress={() => navigation.navigate('Suggestion')}
        />
      </Card>
    </Page>
  );
}
