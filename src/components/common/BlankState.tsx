import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { usePalette } from '../../contexts/PaletteContext';
import { space } from '../../theme/metrics';
import type { Accent } from '../../theme/palettes';
import { AppText } from './AppText';
import type { IconName } from './Icon';
import { IconDisc } from './IconDisc';
import { Column } from './Layout';

interface Props {
  icon: IconName;
  accent?: Accent;
  title: string;
  text?: string;
  /** What to do next. */
  children?: ReactNode;
}

/** Fills the place of content that is empty, has failed or is done. */
export function BlankState({ icon, accent, title, text, children }: Props) {
  return (
    <Column gap="md" style={styles.centre}>
      <IconDisc icon={icon} accent={accent} size={80} />
      <AppText variant="section" role="heading" centred>
        {title}
      </AppText>
      {text ? (
        <AppText muted centred>
          {text}
        </AppText>
      ) : null}
      {children}
    </Column>
  );
}

export function BusyState({ text }: { text?: string }) {
  const { t } = useTranslation();
  return (
    <Column gap="md" role="status" style={styles.centre}>
      <ActivityIndicator
        aria-hidden
        size="large"
        color={usePalette().primary}
      />
      <AppText muted centred>
        {text ?? t('common.loading')}
      </AppText>
    </Column>
  );
}

const styles = StyleSheet.create({
  centre: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: space.xl,
  },
});
