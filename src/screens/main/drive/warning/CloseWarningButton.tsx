import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { IconButton } from '../../../../components/common/IconButton';
import { useStoreDispatch } from '../../../../hooks/useStore';
import { warningsClosed } from '../../../../store/slices/driveSlice';
import { instrumentPaint } from '../../../../theme/instruments';

/** In a jam, a warning would otherwise cover the screen for minutes. */
export function CloseWarningButton({
  style,
}: {
  style?: StyleProp<ViewStyle>;
}) {
  const { t } = useTranslation();
  const dispatch = useStoreDispatch();
  return (
    <IconButton
      icon="close"
      label={t('drive.warning.hide')}
      color={instrumentPaint.ink}
      onPress={() => dispatch(warningsClosed())}
      style={style}
    />
  );
}
