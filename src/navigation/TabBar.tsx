import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../components/common/AppText';
import { Icon, type IconName } from '../components/common/Icon';
import { Tappable } from '../components/common/Tappable';
import {
  useIsLandscape,
  useIsSmallWindow,
} from '../components/common/windowShape';
import { themedStyles, usePalette } from '../contexts/PaletteContext';
import { radius, size, space } from '../theme/metrics';
import type { TabRoutes } from '../types/routes.types';

const ICONS: Record<keyof TabRoutes, IconName> = {
  Drive: 'speed',
  CheckList: 'format-list-bulleted',
  CheckMap: 'map',
  Preferences: 'settings',
};

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const palette = usePalette();
  const isLandscape = useIsLandscape();
  const isSmallWindow = useIsSmallWindow();
  const clearance = {
    paddingBottom: insets.bottom,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };
  return (
    <View role="tablist" style={[styles.bar, clearance]}>
      {state.routes.map((route, index) => {
        const name = route.name as keyof TabRoutes;
        const isActive = index === state.index;
        const colour = isActive ? palette.primary : palette.caption;
        const open = () => {
          navigation.emit({
            type: 'tabPress',
            target: route.key,
            canPreventDefault: true,
          });
          navigation.navigate(name);
        };
        return (
          <Tappable
            key={name}
            role="tab"
            aria-selected={isActive}
            onPress={open}
            style={[
              styles.tab,
              isLandscape && styles.lowTab,
              isSmallWindow && styles.tightTab,
            ]}
          >
            <Icon name={ICONS[name]} color={colour} />
            <AppText
              variant="caption"
              color={colour}
              numberOfLines={1}
              maxFontSizeMultiplier={1.15}
              style={styles.label}
            >
              {t(`common.tabs.${name}`)}
            </AppText>
            {isActive && <View style={styles.underline} />}
          </Tappable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles(palette => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: palette.divider,
    backgroundColor: palette.card,
  },
  tab: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    minHeight: size.target,
    paddingVertical: space.sm,
  },
  lowTab: { flexDirection: 'row', gap: space.sm },
  tightTab: { gap: 0, paddingVertical: space.xs },
  label: { fontWeight: '600' },
  underline: {
    position: 'absolute',
    bottom: 0,
    width: 40,
    height: 3,
    borderRadius: radius.pill,
    backgroundColor: palette.primary,
  },
}));
