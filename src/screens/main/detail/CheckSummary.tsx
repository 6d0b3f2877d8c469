import { useTranslation } from 'react-i18next';
import { statusAt } from '../../../../domain/checks/liveness';
import { metresToCheck } from '../../../../domain/checks/placement';
import type { Check } from '../../../../domain/records/check';
import { CHECK_ICONS } from '../../../components/checks/checkIcons';
import { RoadShield } from '../../../components/checks/RoadShield';
import { AppText } from '../../../components/common/AppText';
import { Banner } from '../../../components/common/Banner';
import { Icon } from '../../../components/common/Icon';
import { Column, layout, Row } from '../../../components/common/Layout';
import { StatsCard } from '../../../components/common/StatsCard';
import { usePalette } from '../../../contexts/PaletteContext';
import { useStoreValue } from '../../../hooks/useStore';
import { selectMotion } from '../../../store/selectors/driveSelectors';
import { headlineOf } from '../../../utils/checkWording';
import { distanceText } from '../../../utils/formatting';

const LONG_TITLE = 30;

/** What and where a check is, and how it stands. */
export function CheckSummary({ check, now }: { check: Check; now: number }) {
  const { t } = useTranslation();
  const { ink } = usePalette().accents[check.type];
  const { title, subtitle } = headlineOf(check);
  const distance = useStoreValue(state => {
    const motion = selectMotion(state);
    return motion ? distanceText(metresToCheck(motion, check)) : '–';
  });
  return (
    <>
      <Column gap="xs">
        <Row>
          <Icon name={CHECK_ICONS[check.type]} size={18} color={ink} />
          <AppText variant="label" color={ink} style={layout.fill}>
            {t('detail.numbered', {
              type: t(`common.type.${check.type}`),
              number: check.number,
            })}
          </AppText>
        </Row>
        <Row gap="md">
          {check.roadNumber ? (
            <RoadShield road={check.roadNumber} large />
          ) : null}
          <Column fill>
            <AppText
              variant={title.length > LONG_TITLE ? 'section' : 'title'}
              role="heading"
            >
              {title}
            </AppText>
          </Column>
        </Row>
        {subtitle ? <AppText muted>{subtitle}</AppText> : null}
      </Column>
      {statusAt(check, now) === 'pending' && (
        <Banner
          accent="caution"
          icon="help-outline"
          title={t('detail.status.pending.title')}
          text={t('detail.status.pending.text')}
        />
      )}
      <StatsCard
        stats={[
          { label: t('detail.confirms'), value: check.confirmCount },
          { label: t('detail.goneVotes'), value: check.goneCount },
          { label: t('detail.distance'), value: distance },
        ]}
      />
    </>
  );
}
