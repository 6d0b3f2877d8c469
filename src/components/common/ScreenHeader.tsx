import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SafeAreaView } from 'react-native-safe-area-context';
import { themedStyles, usePalette } from '../../contexts/PaletteContext';
import { space } from '../../theme/metrics';
import { AppText } from './AppText';
import type { IconName } from './Icon';
import { IconButton } from './IconButton';
import { IconDisc } from './IconDisc';
import { Column, Row } from './Layout';

export interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  /** Tabs lead with an icon; stacked screens with a way back. */
  icon?: IconName;
  onBack?: () => void;
  actions?: ReactNode;
}

export function ScreenHeader({
  title,
  subtitle,
  icon,
  onBack,
  actions,
}: ScreenHeaderProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const palette = usePalette();
  return (
    <SafeAreaView edges={['top', 'left', 'right']} style={styles.bar}>
      <Row
        gap={onBack ? 'xs' : 'md'}
        style={[styles.content, onBack && styles.afterBack]}
      >
        {onBack && (
          <IconButton
            icon="arrow-back"
            label={t('common.back')}
            color={palette.text}
            onPress={onBack}
          />
        )}
        {icon && <IconDisc icon={icon} />}
        <Column fill>
          <AppText
            variant={onBack ? 'section' : 'title'}
            role="heading"
            numberOfLines={1}
          >
            {title}
          </AppText>
          {subtitle ? (
            <AppText variant="secondary" muted>
              {subtitle}
            </AppText>
          ) : null}
        </Column>
        {actions}
      </Row>
    </SafeAreaView>
  );
}

const useStyles = themedStyles(palette => ({
  bar: {
    backgroundColor: palette.card,
    borderBottomWidth: 1,
    borderBottomColor: palette.divider,
  },
  content: {
    minHeight: 64,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
  afterBack: { minHeight: 56, paddingHorizontal: space.xs, paddingVertical: 0 },
}));
