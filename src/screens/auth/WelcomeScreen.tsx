import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusBar } from 'react-native';
import { Button } from '../../components/common/Button';
import { PermissionButtons } from '../../components/onboarding/PermissionButtons';
import { PointList } from '../../components/common/PointList';
import { BackgroundPoints } from '../../components/onboarding/BackgroundPoints';
import { DisclaimerPoints } from '../../components/onboarding/DisclaimerPoints';
import { usePreferences } from '../../hooks/usePreferences';
import { useRequest } from '../../hooks/useRequest';
import {
  askForBackground,
  askForWarnings,
} from '../../store/thunks/permissionThunks';
import { WelcomeStep } from './WelcomeStep';

function LocationPoints() {
  const { t } = useTranslation();
  return (
    <PointList
      points={[
        { icon: 'speed', text: t('welcome.location.use') },
        { icon: 'lock-outline', text: t('welcome.location.privacy') },
        {
          icon: 'notifications-active',
          text: t('welcome.location.notifications'),
        },
      ]}
    />
  );
}

const QUESTIONS = {
  location: { ask: askForWarnings, Points: LocationPoints },
  background: { ask: askForBackground, Points: BackgroundPoints },
};

interface PermissionProps {
  step: keyof typeof QUESTIONS;
  onAnswer: (isGranted: boolean) => void;
}

function PermissionStep({ step, onAnswer }: PermissionProps) {
  const { t } = useTranslation();
  const { busy, send } = useRequest();
  const { ask, Points } = QUESTIONS[step];
  const buttons = (
    <PermissionButtons
      allowLabel={t(`welcome.${step}.allow`)}
      busy={busy}
      onAsk={() => send(dispatch => dispatch(ask()).then(onAnswer))}
      onDecline={() => onAnswer(false)}
    />
  );
  return (
    <WelcomeStep step={step} buttons={buttons}>
      <Points />
    </WelcomeStep>
  );
}

function CurrentStep() {
  const { t } = useTranslation();
  const [{ disclaimerAccepted }, change] = usePreferences();
  const [mayLocate, setMayLocate] = useState(false);
  const finish = (background: boolean) =>
    change({ background, welcomeFinished: true });

  if (!disclaimerAccepted) {
    const accept = () => change({ disclaimerAccepted: true });
    return (
      <WelcomeStep
        step="disclaimer"
        buttons={
          <Button label={t('welcome.disclaimer.accept')} onPress={accept} />
        }
      >
        <DisclaimerPoints />
      </WelcomeStep>
    );
  }
  return mayLocate ? (
    <PermissionStep step="background" onAnswer={finish} />
  ) : (
    <PermissionStep
      step="location"
      onAnswer={isGranted => (isGranted ? setMayLocate(true) : finish(false))}
    />
  );
}

export const WelcomeScreen = () => (
  <>
    <StatusBar barStyle="light-content" />
    <CurrentStep />
  </>
);
