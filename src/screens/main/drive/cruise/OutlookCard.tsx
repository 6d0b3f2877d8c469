import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import type { Outlook } from '../../../../../domain/drive/outlook';
import { HORIZON_M } from '../../../../../domain/drive/surroundings';
import { WARNING_TYPES } from '../../../../../domain/records/check';
import { AppText } from '../../../../components/common/AppText';
import { Card } from '../../../../components/common/Card';
import type { IconName } from '../../../../components/common/Icon';
import { IconDisc } from '../../../../components/common/IconDisc';
import { Column } from '../../../../components/common/Layout';
import { useStoreValue } from '../../../../hooks/useStore';
import { selectOutlook } from '../../../../store/selectors/healthSelectors';
import type { Accent } from '../../../../theme/palettes';

const LOOKS: Record<Outlook, { icon: IconName; accent: Accent }> = {
  unknown: { icon: 'explore', accent: 'neutral' },
  noCameras: { icon: 'no-photography', accent: 'caution' },
  oldData: { icon: 'history', accent: 'neutral' },
  typesOff: { icon: 'notifications-off', accent: 'neutral' },
  unconfirmed: { icon: 'help-outline', accent: 'neutral' },
  nearby: { icon: 'alt-route', accent: 'neutral' },
  clear: { icon: 'check', accent: 'good' },
};

/** Stands in for the next check, and is green only when nothing can have been missed. */
export function OutlookCard({ style }: { style: StyleProp<ViewStyle> }) {
  const { t } = useTranslation();
  const outlook = useStoreValue(selectOutlook);
  const warnTypes = useStoreValue(state => state.preferences.warnTypes);
  const types = WARNING_TYPES.filter(type => !warnTypes.includes(type))
    .map(type => t(`preferences.warnings.type.${type}`).toLowerCase())
    .join(', ');
  return (
    <Card edge={LOOKS[outlook].accent} style={style}>
      <IconDisc {...LOOKS[outlook]} size={52} />
      <Column fill>
        <AppText variant="section">{t(`drive.next.${outlook}`)}</AppText>
        <AppText variant="secondary" muted>
          {t(`drive.next.${outlook}Text`, { km: HORIZON_M / 1000, types })}
        </AppText>
      </Column>
    </Card>
  );
}
