import { useTranslation } from 'react-i18next';
import { WARN_DISTANCES } from '../../../domain/preferences/preferences';
import { WARNING_TYPES, type WarningType } from '../../../domain/records/check';
import { CHECK_ICONS } from '../../components/checks/checkIcons';
import { SwitchRow } from '../../components/common/ActionRow';
import { Button } from '../../components/common/Button';
import { Choice } from '../../components/common/Choice';
import { IconDisc } from '../../components/common/IconDisc';
import { Column } from '../../components/common/Layout';
import { RowGroup } from '../../components/common/RowGroup';
import { usePreferences } from '../../hooks/usePreferences';
import { useStoreDispatch } from '../../hooks/useStore';
import { sampleRequested } from '../../store/slices/driveSlice';
import { BackgroundSwitch } from '../main/drive/BackgroundSwitch';

export function WarningsGroup() {
  const { t } = useTranslation();
  const dispatch = useStoreDispatch();
  const [{ warnTypes, warnDistanceM, voice }, change] = usePreferences();

  function switchType(type: WarningType, isOn: boolean) {
    const others = warnTypes.filter(other => other !== type);
    change({ warnTypes: isOn ? [...others, type] : others });
  }

  return (
    <RowGroup
      icon="notifications-active"
      title={t('preferences.warnings.title')}
    >
      {WARNING_TYPES.map(type => (
        <SwitchRow
          key={type}
          leading={
            <IconDisc icon={CHECK_ICONS[type]} accent={type} size={32} />
          }
          title={t(`preferences.warnings.type.${type}`)}
          value={warnTypes.includes(type)}
          onChange={isOn => switchType(type, isOn)}
        />
      ))}
      <Choice
        label={t('preferences.warnings.distance')}
        hint={t('preferences.warnings.automaticHint')}
        options={WARN_DISTANCES}
        value={warnDistanceM}
        labelOf={distance =>
          distance === 'auto'
            ? t('preferences.warnings.automatic')
            : `${distance} m`
        }
        onChange={distance => change({ warnDistanceM: distance })}
      />
      <Column>
        <Choice
          label={t('preferences.warnings.output')}
          options={['voice', 'sound']}
          value={voice ? 'voice' : 'sound'}
          labelOf={output => t(`preferences.warnings.${output}`)}
          onChange={output => change({ voice: output === 'voice' })}
        />
        <Button
          look="plain"
          icon="volume-up"
          label={t('preferences.warnings.sample')}
          onPress={() => dispatch(sampleRequested())}
        />
      </Column>
      <BackgroundSwitch />
    </RowGroup>
  );
}
