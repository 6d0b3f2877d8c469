import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { signPaint } from '../../theme/palettes';

const RIM = 2;

/** A road sign's white edge, without which a red one is lost on a red ground. */
export const Rimmed = ({
  radius,
  children,
}: {
  radius: number;
  children: ReactNode;
}) => (
  <View style={[styles.rim, { borderRadius: radius + RIM }]}>{children}</View>
);

const styles = StyleSheet.create({
  rim: { padding: RIM, backgroundColor: signPaint.white },
});
