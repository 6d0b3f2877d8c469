import { useTranslation } from 'react-i18next';
import { SPEED_MARGINS } from '../../../domain/preferences/preferences';
import { SwitchRow } from '../../components/common/ActionRow';
import { Choice } from '../../components/common/Choice';
import { RowGroup } from '../../components/common/RowGroup';
import { usePreferences } from '../../hooks/usePreferences';

export function SpeedingGroup() {
  const { t } = useTranslation();
  const [{ speedMarginKmh, roadSpeedAlert }, change] = usePreferences();
  return (
    <RowGroup icon="speed" title={t('preferences.speeding.title')}>
      <Choice
        label={t('preferences.speeding.margin')}
        hint={t('preferences.speeding.marginHint')}
        options={SPEED_MARGINS}
        value={speedMarginKmh}
        labelOf={String}
        onChange={kmh => change({ speedMarginKmh: kmh })}
      />
      <SwitchRow
        title={t('preferences.speeding.anyRoad')}
        subtitle={t('preferences.speeding.anyRoadHint')}
        value={roadSpeedAlert}
        onChange={isOn => change({ roadSpeedAlert: isOn })}
      />
    </RowGroup>
  );
}
