import type { ReactNode } from 'react';
import { themedStyles } from '../../contexts/PaletteContext';
import { space } from '../../theme/metrics';
import { AppText } from './AppText';
import { Card } from './Card';
import { Column } from './Layout';

interface Props {
  stats: { label: string; value: ReactNode }[];
}

/** A few figures side by side; a value is text or a drawing such as a sign. */
export function StatsCard({ stats }: Props) {
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      {stats.map(({ label, value }, index) => (
        <Column
          key={label}
          fill
          gap="xs"
          accessible
          style={[styles.stat, index > 0 && styles.divided]}
        >
          {typeof value === 'object' ? (
            value
          ) : (
            <AppText variant="title" centred maxFontSizeMultiplier={1.15}>
              {value}
            </AppText>
          )}
          <AppText variant="badge" muted centred maxFontSizeMultiplier={1.15}>
            {label}
          </AppText>
        </Column>
      ))}
    </Card>
  );
}

const useStyles = themedStyles(palette => ({
  card: { flexDirection: 'row', gap: 0, paddingHorizontal: 0 },
  stat: { alignItems: 'center', paddingHorizontal: space.xs },
  divided: { borderLeftWidth: 1, borderLeftColor: palette.divider },
}));
