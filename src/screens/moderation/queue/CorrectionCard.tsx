import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { knownPoleNear } from '../../../../domain/cameras/corrections';
import { valuesOf } from '../../../../domain/cameras/storedCamera';
import { newCamera } from '../../../../domain/checks/newCamera';
import { sectionEnd } from '../../../../domain/checks/placement';
import { bearingDeg, metresBetween } from '../../../../domain/geo/sphere';
import { cameraChanges } from '../../../../domain/moderation/cameraChanges';
import type { Check } from '../../../../domain/records/check';
import type { Correction } from '../../../../domain/records/correction';
import { CheckHeadline } from '../../../components/checks/CheckHeadline';
import { AppText } from '../../../components/common/AppText';
import { Badge } from '../../../components/common/Badge';
import { Banner } from '../../../components/common/Banner';
import { Card, Divider } from '../../../components/common/Card';
import { Chip, ChipRow } from '../../../components/common/Chip';
import { Column, Row } from '../../../components/common/Layout';
import { PlaceMap } from '../../../components/maps/PlaceMap';
import { i18n } from '../../../content/i18n';
import { useStoreValue } from '../../../hooks/useStore';
import { selectCameras } from '../../../store/selectors/checkSelectors';
import { selectNow } from '../../../store/selectors/timeSelectors';
import { useWholeCheckQuery } from '../../../store/slices/moderationData';
import { radius } from '../../../theme/metrics';
import { distanceText, momentText } from '../../../utils/formatting';
import { headingText } from '../../../utils/headingText';
import { changeText } from '../changeText';
import { UserLink } from '../users/UserRow';
import { CorrectionButtons } from './CorrectionButtons';

/** Coordinates tell a moderator nothing, so a move is given in metres. */
function changeLines(before: Check, after: Check): string[] {
  const moves = (
    [
      [before.type === 'section' ? 'start' : 'pole', before, after],
      ['end', sectionEnd(before), sectionEnd(after)],
    ] as const
  ).flatMap(([pin, from, to]) =>
    from && to && metresBetween(from, to) > 0
      ? i18n.t(`moderation.corrections.moved.${pin}`, {
          distance: distanceText(metresBetween(from, to)),
          towards: headingText(bearingDeg(from, to)).toLowerCase(),
        })
      : [],
  );
  const others = cameraChanges(before, after).filter(
    ({ field }) => !/lat$|lng$/i.test(field),
  );
  return [...moves, ...others.map(changeText)];
}

/** Opens on request, as a phone cannot hold a map for each card. */
function ProposedPlace({ camera }: { camera: Check }) {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  const { type, heading } = camera;
  const headings = heading === null || type === 'section' ? [] : [heading];
  return isOpen ? (
    <View style={styles.map}>
      <PlaceMap
        type={type}
        start={camera}
        end={sectionEnd(camera)}
        arrows={{ headings, chosen: heading }}
      />
    </View>
  ) : (
    <ChipRow>
      <Chip
        icon="map"
        label={t('moderation.corrections.showMap')}
        onPress={() => setOpen(true)}
      />
    </ChipRow>
  );
}

/** What has become of a camera since the correction was sent. */
function CameraState({
  camera: { status },
  isUnchanged,
}: {
  camera: Check;
  isUnchanged: boolean;
}) {
  const { t } = useTranslation();
  const state =
    status === 'removed' || status === 'withdrawn'
      ? status
      : isUnchanged && 'unchanged';
  return state ? (
    <Banner
      accent="caution"
      text={t(`moderation.corrections.since.${state}`)}
    />
  ) : null;
}

/** A camera as a spotter says that it should be. */
export function CorrectionCard({ correction }: { correction: Correction }) {
  const { t } = useTranslation();
  const { checkId, number, pole, camera, fields, note } = correction;
  const now = useStoreValue(selectNow);
  const cameras = useStoreValue(selectCameras);
  const cached = cameras.find(({ id }) => id === checkId);
  // The phone drops a camera that is voted gone or retired.
  const fetched = useWholeCheckQuery(checkId, {
    skip: Boolean(pole ?? cached),
  });
  const current = cached ?? fetched.currentData;
  const known = pole && knownPoleNear(cameras, camera);
  const proposed = current
    ? { ...current, ...valuesOf(camera, fields) }
    : newCamera(camera, { id: checkId, number, now });
  const lines = current
    ? changeLines(current, proposed)
    : cameraChanges({}, valuesOf(camera, pole ? ['heading'] : fields)).map(
        changeText,
      );
  return (
    <Card role="article" edge={camera.type}>
      <Row wrap>
        <Badge
          accent="info"
          icon={pole ? 'add-location-alt' : 'edit-location-alt'}
          label={t(`moderation.corrections.kinds.${pole ?? 'camera'}`, {
            number,
          })}
        />
        <AppText variant="secondary" muted>
          {momentText(correction.createdAt, now)}
        </AppText>
      </Row>
      <CheckHeadline check={proposed} now={now} />
      <Divider />
      {(lines.length > 0 || note !== null) && (
        <Column gap="xs">
          {lines.map(line => (
            <AppText key={line} variant="label">
              {line}
            </AppText>
          ))}
          {note ? <AppText>{note}</AppText> : null}
        </Column>
      )}
      {current && (
        <CameraState camera={current} isUnchanged={lines.length === 0} />
      )}
      {known && (
        <Banner
          accent="caution"
          text={t('moderation.corrections.known', {
            number: known.number,
            distance: distanceText(metresBetween(known, camera)),
          })}
        />
      )}
      <ProposedPlace camera={proposed} />
      <UserLink userId={correction.userId} />
      <CorrectionButtons
        correction={correction}
        isRetired={current?.status === 'removed'}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  map: { borderRadius: radius.control, overflow: 'hidden' },
});
