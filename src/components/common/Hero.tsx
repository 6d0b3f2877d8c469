import type { ReactNode } from 'react';
import { View } from 'react-native';
import { themedStyles, usePalette } from '../../contexts/PaletteContext';
import { radius, space } from '../../theme/metrics';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Column } from './Layout';

interface Props {
  icon: IconName;
  /** Shown in place of the icon. */
  initials?: string;
  title: string;
  text?: string;
  children?: ReactNode;
}

/** The navy opening of a `Page`. */
export function Hero({ icon, initials, title, text, children }: Props) {
  const styles = useStyles();
  const { onHero, onHeroMuted } = usePalette();
  return (
    <Column gap="sm" style={styles.hero}>
      <View aria-hidden style={styles.disc}>
        {initials ? (
          <AppText variant="hero" color={onHero} allowFontScaling={false}>
            {initials}
          </AppText>
        ) : (
          <Icon name={icon} size={44} color={onHero} />
        )}
      </View>
      <AppText variant="title" color={onHero} centred>
        {title}
      </AppText>
      {text ? (
        <AppText variant="secondary" color={onHeroMuted} centred>
          {text}
        </AppText>
      ) : null}
      {children ? <View style={styles.below}>{children}</View> : null}
    </Column>
  );
}

const useStyles = themedStyles(palette => ({
  hero: {
    padding: space.xl,
    paddingBottom: space.lg + radius.hero,
    backgroundColor: palette.hero,
  },
  disc: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    width: 80,
    height: 80,
    borderRadius: radius.pill,
    backgroundColor: palette.heroWash,
  },
  below: { alignItems: 'center' },
}));
