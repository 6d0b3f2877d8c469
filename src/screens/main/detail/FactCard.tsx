import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { Card } from '../../../components/common/Card';
import { Icon, type IconName } from '../../../components/common/Icon';
import { layout, Row } from '../../../components/common/Layout';
import { usePalette } from '../../../contexts/PaletteContext';

interface Props {
  icon: IconName;
  title: string;
  children: ReactNode;
}

export const FactCard = ({ icon, title, children }: Props) => (
  <Card>
    <Row>
      <Icon name={icon} size={20} color={usePalette().primary} />
      <AppText variant="card" role="heading" style={layout.fill}>
        {title}
      </AppText>
    </Row>
    {children}
  </Card>
);

/** A value is text or a drawing such as a sign. An unknown fact is left out. */
export function Fact({ label, value }: { label: string; value: ReactNode }) {
  if (!value) {
    return null;
  }
  return (
    <Row wrap accessible style={styles.fact}>
      <AppText muted style={layout.shrink}>
        {label}
      </AppText>
      {typeof value === 'object' ? (
        value
      ) : (
        <AppText style={layout.shrink}>{value}</AppText>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  fact: { justifyContent: 'space-between', rowGap: 0 },
});
