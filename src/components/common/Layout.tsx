import { StyleSheet, View, type ViewProps } from 'react-native';
import { space } from '../../theme/metrics';

interface Props extends ViewProps {
  gap?: keyof typeof space;
  /** Takes the room that its neighbours leave. */
  fill?: boolean;
}

export function Column({ gap, fill, style, ...rest }: Props) {
  return (
    <View
      {...rest}
      style={[gap && { gap: space[gap] }, fill && layout.fill, style]}
    />
  );
}

export function Row({ wrap, style, ...rest }: Props & { wrap?: boolean }) {
  return (
    <Column
      gap="sm"
      {...rest}
      style={[layout.row, wrap && layout.wrap, style]}
    />
  );
}

export const layout = StyleSheet.create({
  fill: { flex: 1, minWidth: 0 },
  grow: { flexGrow: 1 },
  shrink: { flexShrink: 1, minWidth: 0 },
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
});
