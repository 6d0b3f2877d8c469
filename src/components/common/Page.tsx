import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import {
  SafeAreaView,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import { themedStyles } from '../../contexts/PaletteContext';
import { radius, size, space } from '../../theme/metrics';
import { Column, layout } from './Layout';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';

interface Props extends ScreenHeaderProps {
  /** Edge to edge above the content, which then overlaps it as a sheet. */
  hero?: ReactNode;
  /** To the left of the content and the footer. */
  aside?: ReactNode;
  /** Stays in view below the content and above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

/** A header over scrolling content. */
export function Page({ hero, aside, footer, children, ...header }: Props) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const reachesHomeBar = header.onBack && !footer;
  const clearance = {
    paddingLeft: aside ? 0 : insets.left,
    paddingRight: insets.right,
    paddingBottom: reachesHomeBar ? insets.bottom : 0,
  };
  return (
    // Edge-to-edge Android no longer resizes for the keyboard, so both pad.
    <KeyboardAvoidingView behavior="padding" style={styles.page}>
      <ScreenHeader {...header} />
      <View style={styles.body}>
        {aside ? <View style={styles.aside}>{aside}</View> : null}
        <Column fill>
          <ScrollView
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={layout.grow}
          >
            {hero}
            <View
              style={[layout.grow, clearance, Boolean(hero) && styles.overHero]}
            >
              <Column gap="xl" style={[styles.column, styles.content]}>
                {children}
              </Column>
            </View>
          </ScrollView>
          {footer ? (
            <SafeAreaView
              edges={aside ? ['bottom', 'right'] : ['bottom', 'left', 'right']}
              style={styles.footer}
            >
              <Column gap="sm" style={styles.column}>
                {footer}
              </Column>
            </SafeAreaView>
          ) : null}
        </Column>
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = themedStyles(palette => ({
  page: { flex: 1, backgroundColor: palette.page },
  body: { flex: 1, flexDirection: 'row' },
  aside: { width: '40%' },
  overHero: {
    marginTop: -radius.hero,
    borderTopLeftRadius: radius.hero,
    borderTopRightRadius: radius.hero,
    backgroundColor: palette.page,
  },
  column: {
    width: '100%',
    maxWidth: size.column,
    alignSelf: 'center',
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  content: { flexGrow: 1, paddingVertical: space.xl },
  footer: {
    borderTopWidth: 1,
    borderTopColor: palette.divider,
    backgroundColor: palette.card,
  },
}));
