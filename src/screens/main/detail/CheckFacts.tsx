import { useTranslation } from 'react-i18next';
import { isOsmId } from '../../../../domain/cameras/sourceIds';
import { directionName } from '../../../../domain/checks/directionName';
import { isLive } from '../../../../domain/checks/liveness';
import { sectionEnd } from '../../../../domain/checks/placement';
import { metresBetween } from '../../../../domain/geo/sphere';
import type { Check } from '../../../../domain/records/check';
import { LimitSign } from '../../../components/checks/LimitSign';
import { AppText } from '../../../components/common/AppText';
import { capitalised, directionText } from '../../../utils/checkWording';
import {
  dateText,
  decimalText,
  distanceText,
  momentText,
} from '../../../utils/formatting';
import { Fact, FactCard } from './FactCard';

interface Props {
  check: Check;
  now: number;
}

function PlaceFacts({ check }: Pick<Props, 'check'>) {
  const { t } = useTranslation();
  const end = sectionEnd(check);
  const direction =
    directionName(check.direction) || capitalised(directionText(check) ?? '');
  return (
    <FactCard icon="place" title={t('detail.place.title')}>
      <Fact label={t('detail.place.road')} value={check.roadNumber} />
      <Fact
        label={t('detail.place.hectometre')}
        value={check.hectometre === null ? null : decimalText(check.hectometre)}
      />
      <Fact label={t('detail.place.direction')} value={direction} />
      <Fact label={t('detail.place.province')} value={check.province} />
      {end && (
        <Fact
          label={t('detail.place.length')}
          value={distanceText(metresBetween(check, end))}
        />
      )}
    </FactCard>
  );
}

function LimitFacts({
  check: { speedLimit, nightSpeedLimit },
}: Pick<Props, 'check'>) {
  const { t } = useTranslation();
  if (speedLimit === null && nightSpeedLimit === null) {
    return null;
  }
  const differsAtNight =
    nightSpeedLimit !== null && nightSpeedLimit !== speedLimit;
  return (
    <FactCard icon="speed" title={t('detail.limit.title')}>
      <Fact
        label={t(differsAtNight ? 'detail.limit.day' : 'detail.limit.always')}
        value={speedLimit && <LimitSign kmh={speedLimit} />}
      />
      {differsAtNight && (
        <Fact
          label={t('detail.limit.night')}
          value={<LimitSign kmh={nightSpeedLimit} />}
        />
      )}
    </FactCard>
  );
}

function OriginFacts({ check, now }: Props) {
  const { t } = useTranslation();
  const { reporterName, reportedAt, lastConfirmedAt, expiresAt, sourceId } =
    check;
  const lastConfirmed = lastConfirmedAt !== null && (
    <Fact
      label={t('detail.origin.confirmedAt')}
      value={momentText(lastConfirmedAt, now)}
    />
  );
  return check.type === 'mobile' ? (
    <FactCard icon="person" title={t('detail.origin.report')}>
      <Fact
        label={t('detail.origin.reporter')}
        value={reporterName ?? t('detail.origin.anonymous')}
      />
      <Fact
        label={t('detail.origin.reportedAt')}
        value={momentText(reportedAt, now)}
      />
      {lastConfirmed}
      {expiresAt !== null && isLive(check, now) && (
        <Fact
          label={t('detail.origin.expiresAt')}
          value={momentText(expiresAt, now)}
        />
      )}
    </FactCard>
  ) : (
    <FactCard icon="info" title={t('detail.origin.camera')}>
      <Fact label={t('detail.origin.addedAt')} value={dateText(reportedAt)} />
      {lastConfirmed}
      {sourceId !== null && isOsmId(sourceId) && (
        <Fact
          label={t('detail.origin.data')}
          value={t('detail.origin.openStreetMap')}
        />
      )}
    </FactCard>
  );
}

export function CheckFacts({ check, now }: Props) {
  const { t } = useTranslation();
  return (
    <>
      {check.note ? (
        <FactCard icon="notes" title={t('detail.description')}>
          <AppText>{check.note}</AppText>
        </FactCard>
      ) : null}
      <LimitFacts check={check} />
      <PlaceFacts check={check} />
      <OriginFacts check={check} now={now} />
    </>
  );
}
