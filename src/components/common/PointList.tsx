import type { Accent } from '../../theme/palettes';
import { AppText } from './AppText';
import type { IconName } from './Icon';
import { IconDisc } from './IconDisc';
import { Column, layout, Row } from './Layout';

interface Props {
  points: { icon: IconName; text: string; accent?: Accent }[];
}

/** A few sentences, each behind its symbol. */
export const PointList = ({ points }: Props) => (
  <Column gap="md" role="list">
    {points.map(({ icon, text, accent }) => (
      <Row key={icon} gap="md" role="listitem">
        <IconDisc icon={icon} accent={accent} size={36} />
        <AppText variant="secondary" style={layout.fill}>
          {text}
        </AppText>
      </Row>
    ))}
  </Column>
);
