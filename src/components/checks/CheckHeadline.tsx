import { StyleSheet } from 'react-native';
import { limitAt } from '../../../domain/checks/limitAt';
import type { Check } from '../../../domain/records/check';
import { headlineOf } from '../../utils/checkWording';
import { AppText } from '../common/AppText';
import { Column, Row } from '../common/Layout';
import { LimitSign } from './LimitSign';
import { RoadShield } from './RoadShield';

/** Road, direction and place, beside the limit in force. */
export function CheckHeadline({ check, now }: { check: Check; now: number }) {
  const { title, subtitle } = headlineOf(check);
  const kmh = limitAt(check, now);
  return (
    <Row>
      <Column fill gap="xs">
        <Row>
          {check.roadNumber ? <RoadShield road={check.roadNumber} /> : null}
          <AppText variant="card" numberOfLines={2} style={styles.title}>
            {title}
          </AppText>
        </Row>
        <AppText variant="secondary" muted numberOfLines={2}>
          {subtitle}
        </AppText>
      </Column>
      {kmh !== null && <LimitSign kmh={kmh} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  title: { flex: 1, minWidth: 0 },
});
