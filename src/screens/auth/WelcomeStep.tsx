import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { Icon, type IconName } from '../../components/common/Icon';
import { Column, Row } from '../../components/common/Layout';
import { Stage } from '../../components/common/Stage';
import { themedStyles, usePalette } from '../../contexts/PaletteContext';
import { radius, space } from '../../theme/metrics';

const STEPS = ['disclaimer', 'location', 'background'] as const;
type Step = (typeof STEPS)[number];

const ICONS: Record<Step, IconName> = {
  disclaimer: 'visibility',
  location: 'near-me',
  background: 'screen-lock-portrait',
};

/** On a lower screen the disc shrinks, so that the text needs no scrolling. */
const TALL_SCREEN = 720;

function Dots({ step }: { step: Step }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const label = t('welcome.step', {
    step: STEPS.indexOf(step) + 1,
    steps: STEPS.length,
  });
  return (
    <Row accessible role="img" aria-label={label} style={styles.dots}>
      {STEPS.map(each => (
        <View
          key={each}
          style={[styles.dot, each === step && styles.activeDot]}
        />
      ))}
    </Row>
  );
}

interface Props {
  step: Step;
  buttons: ReactNode;
  children: ReactNode;
}

export function WelcomeStep({ step, buttons, children }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { hero, onHero, onHeroMuted } = usePalette();
  const { height, fontScale } = useWindowDimensions();
  const disc = height / fontScale >= TALL_SCREEN ? 120 : 72;
  const lead = (
    <Column gap="sm" style={styles.lead}>
      <View style={[styles.disc, { width: disc, height: disc }]}>
        <Icon name={ICONS[step]} size={disc * 0.55} color={onHero} />
      </View>
      <AppText variant="title" role="heading" color={onHero} centred>
        {t(`welcome.${step}.title`)}
      </AppText>
      <AppText color={onHeroMuted} centred style={styles.text}>
        {t(`welcome.${step}.text`)}
      </AppText>
    </Column>
  );
  const footer = (
    <>
      <Dots step={step} />
      {buttons}
    </>
  );
  return (
    <Stage scene={step} ground={hero} lead={lead} footer={footer}>
      <View style={styles.points}>{children}</View>
    </Stage>
  );
}

const useStyles = themedStyles(palette => ({
  lead: { flexGrow: 1, justifyContent: 'center', paddingBottom: space.sm },
  disc: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: space.xs,
    borderRadius: radius.pill,
    backgroundColor: palette.heroWash,
  },
  text: { alignSelf: 'center', maxWidth: 300 },
  points: { paddingHorizontal: space.xs, paddingVertical: space.sm },
  dots: { justifyContent: 'center', paddingBottom: space.md },
  dot: {
    width: 8,
    height: 8,
    borderRadius: radius.pill,
    backgroundColor: palette.divider,
  },
  activeDot: { width: 24, backgroundColor: palette.primary },
}));
