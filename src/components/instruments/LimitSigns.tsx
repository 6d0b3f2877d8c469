import { signSize } from '../../theme/instruments';
import { LimitSign } from '../checks/LimitSign';
import { Column, Row } from '../common/Layout';
import { Rimmed } from './Rimmed';

const SIDE_BY_SIDE_SCALE = 0.68;

/** No sign, one, or two where roads with different limits run side by side. */
export function LimitSigns({
  limitsKmh,
  size,
  stacked,
}: {
  limitsKmh: readonly number[];
  size: number;
  stacked?: boolean;
}) {
  const each =
    limitsKmh.length > 1
      ? Math.max(signSize.aside, size * SIDE_BY_SIDE_SCALE)
      : size;
  const Group = stacked ? Column : Row;
  return limitsKmh.length === 0 ? null : (
    <Group gap="xs">
      {limitsKmh.map(kmh => (
        <Rimmed key={kmh} radius={each}>
          <LimitSign kmh={kmh} size={each} />
        </Rimmed>
      ))}
    </Group>
  );
}
