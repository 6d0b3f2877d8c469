import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { themedStyles } from '../../contexts/PaletteContext';
import { useIsLandscape, useIsSmallWindow } from './windowShape';
import { radius, size, space } from '../../theme/metrics';
import { Column, layout } from './Layout';

interface Props {
  /** A new scene starts scrolled to the top. */
  scene: string;
  ground: string;
  /** On the ground: above the rest, or beside it in landscape. */
  lead: ReactNode;
  /** Puts the children on the ground too, without a sheet. */
  isBare?: boolean;
  isAboveTabs?: boolean;
  /** Always in view. */
  footer: ReactNode;
  children: ReactNode;
}

const Scroller = ({ children }: { children: ReactNode }) => (
  <ScrollView
    tabIndex={0}
    bounces={false}
    overScrollMode="never"
    contentContainerStyle={layout.grow}
  >
    {children}
  </ScrollView>
);

/** A screen without a header: a coloured ground, and a sheet that overlaps it. */
export function Stage({
  scene,
  ground,
  lead,
  isBare,
  isAboveTabs,
  footer,
  children,
}: Props) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isLandscape = useIsLandscape();
  const isSmall = useIsSmallWindow();
  const backdrop = {
    backgroundColor: ground,
    paddingTop: insets.top,
    paddingLeft: insets.left,
  };
  const besideNotch = { paddingRight: insets.right };
  const aboveHomeBar = { paddingBottom: isAboveTabs ? 0 : insets.bottom };
  const sheet = [
    styles.page,
    styles.roundedLeft,
    !isLandscape && styles.roundedRight,
  ];
  const paddedLead = (
    <View style={[styles.column, styles.lead, isSmall && styles.smallLead]}>
      {lead}
    </View>
  );
  return (
    <View style={[styles.stage, backdrop]}>
      {isLandscape && (
        <Column fill>
          <Scroller key={scene}>{paddedLead}</Scroller>
        </Column>
      )}
      <View style={styles.main}>
        <Scroller key={scene}>
          {!isLandscape && paddedLead}
          <View
            style={[besideNotch, !isBare && sheet, isLandscape && layout.grow]}
          >
            <Column
              gap={isSmall ? 'sm' : 'md'}
              style={[
                styles.column,
                isBare ? styles.bare : styles.content,
                isSmall && (isBare ? styles.smallBare : styles.smallContent),
              ]}
            >
              {children}
            </Column>
          </View>
        </Scroller>
        <View style={[besideNotch, aboveHomeBar, isBare ? sheet : styles.page]}>
          <View
            style={[
              styles.column,
              styles.footer,
              isBare && styles.content,
              isSmall && styles.smallFooter,
            ]}
          >
            {footer}
          </View>
        </View>
      </View>
    </View>
  );
}

const useStyles = themedStyles(palette => ({
  stage: { flex: 1, flexDirection: 'row' },
  main: { flex: 1.15 },
  column: {
    width: '100%',
    maxWidth: size.column,
    alignSelf: 'center',
    paddingHorizontal: space.lg,
  },
  lead: { flexGrow: 1, paddingVertical: space.sm },
  page: { backgroundColor: palette.page },
  roundedLeft: { borderTopLeftRadius: radius.hero },
  roundedRight: { borderTopRightRadius: radius.hero },
  content: { paddingTop: space.lg },
  bare: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingTop: space.sm,
    paddingBottom: space.lg,
  },
  footer: { paddingTop: space.md, paddingBottom: space.md },
  smallLead: { paddingVertical: space.xs },
  smallContent: { paddingTop: space.md },
  smallBare: { paddingTop: space.xs, paddingBottom: space.sm },
  smallFooter: { paddingTop: space.sm, paddingBottom: space.xs },
}));
