import { useContext, useEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import ActionSheet, {
  ScrollView,
  type ActionSheetRef,
} from 'react-native-actions-sheet';
import { themedStyles } from '../../contexts/PaletteContext';
import { TopLayerContext } from '../../contexts/TopLayerContext';
import { radius, size, space } from '../../theme/metrics';
import { AppText } from '../common/AppText';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { IconButton } from '../common/IconButton';
import { Column, layout, Row } from '../common/Layout';

interface Props {
  title: string;
  /** Called once the sheet has slid away: unmount it then. */
  onClose: () => void;
  /** Makes the sheet ask before it closes. */
  hasUnsavedInput?: boolean;
  /** Switch off where the content, such as a map, needs the gesture. */
  draggable?: boolean;
  footer?: ReactNode;
  children: ReactNode;
}

/** A bottom sheet that opens when it is mounted. */
export function Sheet({
  title,
  onClose,
  hasUnsavedInput = false,
  draggable = true,
  footer,
  children,
}: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const sheet = useRef<ActionSheetRef>(null);
  const [isAsking, setAsking] = useState(false);
  useEffect(() => sheet.current?.show(), []);

  const close = () => sheet.current?.hide();
  const mayClose = () => {
    setAsking(hasUnsavedInput);
    return !hasUnsavedInput;
  };
  const question = (
    <Banner accent="caution" title={t('common.unsaved.title')}>
      <Row wrap>
        <Button
          label={t('common.unsaved.keep')}
          onPress={() => setAsking(false)}
          style={layout.grow}
        />
        <Button
          label={t('common.discard')}
          look="outlined"
          accent="danger"
          onPress={close}
          style={layout.grow}
        />
      </Row>
    </Banner>
  );

  return (
    <ActionSheet
      ref={sheet}
      gestureEnabled={draggable && !hasUnsavedInput}
      headerAlwaysVisible
      defaultOverlayOpacity={0.5}
      containerStyle={styles.sheet}
      indicatorStyle={styles.handle}
      backdropProps={{ accessible: false, tabIndex: -1 }}
      ExtraOverlayComponent={useContext(TopLayerContext)}
      onRequestClose={mayClose}
      onClose={onClose}
    >
      <Row style={styles.header}>
        <AppText
          id="sheet-title"
          variant="section"
          role="heading"
          style={layout.fill}
        >
          {title}
        </AppText>
        <IconButton
          icon="close"
          label={t('common.close')}
          onPress={() => mayClose() && close()}
        />
      </Row>
      <ScrollView keyboardShouldPersistTaps="handled" style={styles.scroller}>
        <Column gap="lg" style={styles.block}>
          {children}
        </Column>
      </ScrollView>
      {isAsking || footer ? (
        <Column gap="sm" style={styles.block}>
          {isAsking ? question : footer}
        </Column>
      ) : null}
    </ActionSheet>
  );
}

const useStyles = themedStyles(palette => ({
  sheet: {
    maxWidth: size.column,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: palette.card,
  },
  handle: { width: 40, height: 4, backgroundColor: palette.divider },
  header: { paddingLeft: space.lg, paddingRight: space.xs },
  scroller: { flexGrow: 0, flexShrink: 1 },
  block: {
    paddingHorizontal: space.lg,
    paddingTop: space.sm,
    paddingBottom: space.md,
  },
}));
