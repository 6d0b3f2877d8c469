import { useSyncExternalStore } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';

const DOUBLE_TAP_MS = 400;
/** How far a finger strays between the two taps. */
const REACH = 36;

let corner: { left: number; top: number } | null = null;
let timer: ReturnType<typeof setTimeout> | undefined;
const listeners = new Set<() => void>();

function moveShield(to: typeof corner) {
  corner = to;
  listeners.forEach(listener => listener());
}

function subscribe(listener: () => void) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

/** A press by keyboard or screen reader has no place, and needs no shield. */
export function shieldTap(event?: GestureResponderEvent) {
  const { pageX, pageY } = event?.nativeEvent ?? {};
  if (pageX && pageY) {
    moveShield({ left: pageX - REACH, top: pageY - REACH });
    clearTimeout(timer);
    timer = setTimeout(() => moveShield(null), DOUBLE_TAP_MS);
  }
}

/** Catches the second half of a double tap, which would hit whatever the first revealed. */
export function TapShield() {
  const at = useSyncExternalStore(subscribe, () => corner);
  return (
    at && (
      <View
        collapsable={false}
        onStartShouldSetResponder={() => true}
        style={[styles.shield, at]}
      />
    )
  );
}

const styles = StyleSheet.create({
  shield: { position: 'absolute', width: 2 * REACH, height: 2 * REACH },
});
