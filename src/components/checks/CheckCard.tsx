import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Chain } from '../../../domain/checks/chains';
import { hasKnownAge } from '../../../domain/checks/liveness';
import type { Check } from '../../../domain/records/check';
import { usePalette } from '../../contexts/PaletteContext';
import { size, space } from '../../theme/metrics';
import { ageText } from '../../utils/checkWording';
import { distanceText } from '../../utils/formatting';
import { chainText } from '../../utils/sectionWording';
import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';
import { Card, Divider } from '../common/Card';
import { Icon, type IconName } from '../common/Icon';
import { Row } from '../common/Layout';
import { CheckHeadline } from './CheckHeadline';
import { CHECK_ICONS } from './checkIcons';

interface Props {
  check: Check;
  /** The whole control, where the card stands for that. */
  chain?: Chain;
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
  /** For a figure that means nothing without its icon. */
  spoken?: string;
}

const Fact = ({ icon, text, color, spoken }: FactProps) => (
  <Row gap="xs" role={spoken ? 'img' : undefined} aria-label={spoken}>
    <Icon name={icon} size={16} color={color} />
    <AppText variant={color ? 'label' : 'secondary'} muted color={color}>
      {text}
    </AppText>
  </Row>
);

export const CheckCard = memo(
  ({ check, chain, now, distanceM, onOpen, children }: Props) => {
    const { t } = useTranslation();
    const { accents, primary } = usePalette();
    const { type, number, confirmCount } = check;
    return (
      <Card
        edge={type}
        onPress={onOpen && (() => onOpen(check.id))}
        style={styles.card}
      >
        {/* Tells a screen reader what the coloured edge shows. */}
        <View
          role="img"
          aria-label={t(`common.type.${type}`)}
          style={styles.edge}
        />
        <CheckHeadline check={check} now={now} />
        <Row wrap style={styles.facts}>
          <Badge accent={type} icon={CHECK_ICONS[type]} label={`#${number}`} />
          {chain && <Fact icon="straighten" text={chainText(chain)} />}
          {hasKnownAge(check) && (
            <Fact icon="schedule" text={ageText(check.reportedAt, now)} />
          )}
          <Fact
            icon="thumb-up"
            text={String(confirmCount)}
            spoken={t('checks.confirms', { count: confirmCount })}
            color={confirmCount > 0 ? accents.good.ink : undefined}
          />
          {distanceM !== undefined && (
            <Fact
              icon="near-me"
              text={distanceText(distanceM)}
              color={primary}
            />
          )}
          {check.status === 'pending' && (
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
  edge: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: 0,
    width: size.cardEdge,
  },
  facts: { columnGap: space.md, rowGap: space.xs },
});
