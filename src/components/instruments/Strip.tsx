import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { instrumentPaint, signSize } from '../../theme/instruments';
import { radius, space } from '../../theme/metrics';
import { AppText } from '../common/AppText';
import { Icon, type IconName } from '../common/Icon';
import { Column, Row } from '../common/Layout';
import { LimitSigns } from './LimitSigns';

interface Props {
  ground: string;
  icon: IconName;
  title: string;
  limitsKmh: readonly number[];
  action?: ReactNode;
  /** The figure below the title. */
  children: ReactNode;
}

/** One reading in a coloured band: symbol, title, figure and limit. */
export const Strip = ({
  ground,
  icon,
  title,
  limitsKmh,
  action,
  children,
}: Props) => (
  <Row
    gap="md"
    style={[
      styles.strip,
      Boolean(action) && styles.withAction,
      { backgroundColor: ground },
    ]}
  >
    <Icon name={icon} size={32} color={instrumentPaint.ink} />
    <Column fill accessible>
      <AppText
        variant="card"
        color={instrumentPaint.ink}
        maxFontSizeMultiplier={1.4}
      >
        {title}
      </AppText>
      <Row wrap gap="xs">
        {children}
      </Row>
    </Column>
    <Row gap="xs">
      <LimitSigns limitsKmh={limitsKmh} size={signSize.strip} />
      {action}
    </Row>
  </Row>
);

const styles = StyleSheet.create({
  strip: {
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.card,
  },
  withAction: { paddingRight: 0 },
});
