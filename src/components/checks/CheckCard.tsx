import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Check } from '../../../domain/records/check';
import { usePalette } from '../../contexts/PaletteContext';
import { space } from '../../theme/metrics';
import {
  ageText,
  keyFactText,
  locationText,
  nameText,
} from '../../utils/checkWording';
import { distanceText } from '../../utils/formatting';
import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';
import { Card, Divider } from '../common/Card';
import { Icon, type IconName } from '../common/Icon';
import { Row } from '../common/Layout';
import { CheckHeadline } from './CheckHeadline';
import { CHECK_ICONS } from './checkIcons';

interface Props {
  check: Check;
  now: number;
  distanceM?: number;
  /** Makes the card a button; its children must then hold no controls. */
  onOpen?: (checkId: string) => void;
  children?: ReactNode;
}

interface FactProps {
  icon: IconName;
  text: string;
  color?: string;
}

const Fact = ({ icon, text, color }: FactProps) => (
  <Row gap="xs">
    <Icon name={icon} size={16} color={color} />
    <AppText variant={color ? 'label' : 'secondary'} muted color={color}>
      {text}
    </AppText>
  </Row>
);

export const CheckCard = memo(
  ({ check, now, distanceM, onOpen, children }: Props) => {
    const { t } = useTranslation();
    const { accents, primary } = usePalette();
    const { type, number, confirmCount } = check;
    const isUnconfirmed = check.status === 'pending';
    const distance = distanceM === undefined ? null : distanceText(distanceM);
    const spoken = [
      nameText(check),
      locationText(check),
      distance && t('checks.away', { distance }),
      keyFactText(check, now),
      t('checks.number', { number }),
      t('checks.confirms', { count: confirmCount }),
      isUnconfirmed && t('checks.unconfirmed'),
    ];
    return (
      <Card
        edge={type}
        aria-label={onOpen && spoken.filter(Boolean).join(', ')}
        onPress={onOpen && (() => onOpen(check.id))}
        style={styles.card}
      >
        <CheckHeadline check={check} now={now} />
        <Row wrap style={styles.facts}>
          <Badge accent={type} icon={CHECK_ICONS[type]} label={`#${number}`} />
          <Fact icon="schedule" text={ageText(check.reportedAt, now)} />
          <Fact
            icon="thumb-up"
            text={String(confirmCount)}
            color={confirmCount > 0 ? accents.good.ink : undefined}
          />
          {distance ? (
            <Fact icon="near-me" text={distance} color={primary} />
          ) : null}
          {isUnconfirmed && (
            <Badge accent="caution" label={t('checks.unconfirmed')} />
          )}
        </Row>
        {children ? <Divider /> : null}
        {children}
      </Card>
    );
  },
);

const styles = StyleSheet.create({
  card: { gap: space.sm, paddingVertical: space.md },
  facts: { columnGap: space.md, rowGap: space.xs },
});
