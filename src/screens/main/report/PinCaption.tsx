import { useTranslation } from 'react-i18next';
import type { Point } from '../../../../domain/geo/sphere';
import { provinceAt } from '../../../../domain/places/provinceAt';
import { AppText } from '../../../components/common/AppText';
import { Banner } from '../../../components/common/Banner';
import { IconDisc } from '../../../components/common/IconDisc';
import { Column, Row } from '../../../components/common/Layout';
import { capitalised, locationText } from '../../../utils/checkWording';
import { obstacleText } from '../../../utils/obstacleText';

interface Props {
  pin: Point | null;
  street: string | null;
}

/** Says in words where the pin is, or what is wrong with it. */
export function PinCaption({ pin, street }: Props) {
  const { t } = useTranslation();
  if (!pin) {
    return (
      <Banner accent="info" icon="touch-app" text={t('report.pin.place')} />
    );
  }
  if (!provinceAt(pin)) {
    return (
      <Banner
        accent="caution"
        {...obstacleText({ reason: 'outsideCountry' })}
      />
    );
  }
  return (
    <Row gap="md">
      <IconDisc icon="place" accent="mobile" />
      <Column fill>
        <AppText variant="card">
          {capitalised(locationText({ ...pin, street, hectometre: null }))}
        </AppText>
        <AppText variant="secondary" muted>
          {t('report.pin.adjust')}
        </AppText>
      </Column>
    </Row>
  );
}
