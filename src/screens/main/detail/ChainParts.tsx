import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { partNumber, type Chain } from '../../../../domain/checks/chains';
import { limitAt } from '../../../../domain/checks/limitAt';
import { lineOf } from '../../../../domain/checks/sectionLine';
import { nearestTown } from '../../../../domain/places/towns';
import type { Check } from '../../../../domain/records/check';
import { LimitSign } from '../../../components/checks/LimitSign';
import { AppText } from '../../../components/common/AppText';
import { Icon } from '../../../components/common/Icon';
import { Column, layout } from '../../../components/common/Layout';
import { Tappable } from '../../../components/common/Tappable';
import { usePalette } from '../../../contexts/PaletteContext';
import { useOpenCheck } from '../../../hooks/useOpenCheck';
import { radius, size, space } from '../../../theme/metrics';
import { distanceText } from '../../../utils/formatting';
import { chainText } from '../../../utils/sectionWording';
import { FactCard } from './FactCard';

interface RowProps {
  part: Check;
  number: number;
  isShown: boolean;
  now: number;
}

function PartRow({ part, number, isShown, now }: RowProps) {
  const { t } = useTranslation();
  const { ink, tint } = usePalette().accents.section;
  const open = useOpenCheck();
  const limitKmh = limitAt(part, now);
  return (
    <Tappable
      onPress={() => open(part.id)}
      style={[layout.row, styles.row, isShown && { backgroundColor: tint }]}
    >
      <Column fill>
        <AppText variant="card">
          {t(isShown ? 'checks.chain.thisPart' : 'checks.chain.part', {
            number,
          })}
        </AppText>
        <AppText variant="secondary" muted={!isShown}>
          {t('checks.chain.stretch', {
            length: distanceText(lineOf(part).lengthM),
            town: nearestTown(part).name,
          })}
        </AppText>
      </Column>
      {limitKmh !== null && <LimitSign kmh={limitKmh} />}
      {isShown ? (
        <Icon name="check" color={ink} />
      ) : (
        <Icon name="chevron-right" />
      )}
    </Tappable>
  );
}

interface Props {
  chain: Chain;
  check: Check;
  now: number;
}

/** Each part has its own facts and votes, so each can be opened. */
export function ChainParts({ chain, check, now }: Props) {
  const { t } = useTranslation();
  const shownNumber = partNumber(chain, check);
  return (
    <FactCard icon="linear-scale" title={chainText(chain)}>
      <AppText variant="secondary" muted>
        {t('checks.chain.explained')}
      </AppText>
      <Column>
        {chain.parts.map((part, index) => (
          <PartRow
            key={part.id}
            part={part}
            number={index + 1}
            isShown={index + 1 === shownNumber}
            now={now}
          />
        ))}
      </Column>
    </FactCard>
  );
}

const styles = StyleSheet.create({
  row: {
    gap: space.sm,
    minHeight: size.target,
    marginHorizontal: -space.sm,
    padding: space.sm,
    borderRadius: radius.control,
  },
});
