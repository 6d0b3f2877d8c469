import { useTranslation } from 'react-i18next';
import { isOsmId } from '../../../../domain/cameras/sourceIds';
import type { Chain } from '../../../../domain/checks/chains';
import { hasKnownAge, isLive } from '../../../../domain/checks/liveness';
import { nearestTown } from '../../../../domain/places/towns';
import type { Check } from '../../../../domain/records/check';
import { LimitSign } from '../../../components/checks/LimitSign';
import { AppText } from '../../../components/common/AppText';
import {
  capitalised,
  destinationText,
  directionText,
} from '../../../utils/checkWording';
import {
  dateText,
  decimalText,
  distanceText,
  momentText,
} from '../../../utils/formatting';
import { ChainParts } from './ChainParts';
import { Fact, FactCard } from './FactCard';

interface Props {
  check: Check;
  /** Only a section has one. */
  chain?: Chain;
  now: number;
}

function PlaceFacts({ check, chain }: Omit<Props, 'now'>) {
  const { t } = useTranslation();
  const direction =
    destinationText(check) ?? capitalised(directionText(check) ?? '');
  return (
    <FactCard icon="place" title={t('detail.place.title')}>
      <Fact label={t('detail.place.road')} value={check.roadNumber} />
      <Fact label={t('detail.place.street')} value={check.street} />
      <Fact
        label={t('detail.place.hectometre')}
        value={check.hectometre === null ? null : decimalText(check.hectometre)}
      />
      <Fact label={t('detail.place.direction')} value={direction} />
      <Fact label={t('detail.place.town')} value={nearestTown(check).name} />
      {check.type !== 'mobile' && check.expiresAt !== null && (
        <Fact label={t('camera.lastDay')} value={dateText(check.expiresAt)} />
      )}
      <Fact label={t('detail.place.province')} value={check.province} />
      {chain && (
        <Fact
          label={t('detail.place.length')}
          value={distanceText(chain.lengthM)}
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

function LastConfirmed({ check: { lastConfirmedAt }, now }: Props) {
  const { t } = useTranslation();
  return (
    <Fact
      label={t('detail.origin.confirmedAt')}
      value={lastConfirmedAt !== null && momentText(lastConfirmedAt, now)}
    />
  );
}

function ReportFacts({ check, now }: Props) {
  const { t } = useTranslation();
  const { reporterName, reportedAt, expiresAt } = check;
  return (
    <FactCard icon="person" title={t('detail.origin.report')}>
      <Fact
        label={t('detail.origin.reporter')}
        value={reporterName ?? t('detail.origin.anonymous')}
      />
      <Fact
        label={t('detail.origin.reportedAt')}
        value={momentText(reportedAt, now)}
      />
      <LastConfirmed check={check} now={now} />
      {expiresAt !== null && isLive(check, now) && (
        <Fact
          label={t('detail.origin.expiresAt')}
          value={momentText(expiresAt, now)}
        />
      )}
    </FactCard>
  );
}

function SourceFacts({ check, now }: Props) {
  const { t } = useTranslation();
  const addedOn = hasKnownAge(check) && dateText(check.reportedAt);
  const credit =
    isOsmId(check.sourceId ?? '') && t('detail.origin.openStreetMap');
  return addedOn || credit || check.lastConfirmedAt !== null ? (
    <FactCard icon="info" title={t('detail.origin.camera')}>
      <Fact label={t('detail.origin.addedAt')} value={addedOn} />
      <LastConfirmed check={check} now={now} />
      <Fact label={t('detail.origin.data')} value={credit} />
    </FactCard>
  ) : null;
}

export function CheckFacts({ check, chain, now }: Props) {
  const { t } = useTranslation();
  const OriginFacts = check.type === 'mobile' ? ReportFacts : SourceFacts;
  return (
    <>
      {chain && chain.parts.length > 1 && (
        <ChainParts chain={chain} check={check} now={now} />
      )}
      {check.note ? (
        <FactCard icon="notes" title={t('detail.description')}>
          <AppText>{check.note}</AppText>
        </FactCard>
      ) : null}
      <LimitFacts check={check} />
      <PlaceFacts check={check} chain={chain} />
      <OriginFacts check={check} now={now} />
    </>
  );
}
