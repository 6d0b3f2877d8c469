import { useEffect, useRef } from 'react';
import type { StatusBarProps } from 'react-native';
import { statusBarData } from '../statusBar';

const mounted = new Set<{ current: StatusBarProps['barStyle'] }>();

/** As on a phone, the one mounted last decides. */
function paint() {
  statusBarData().barStyle = [...mounted].at(-1)?.current ?? 'default';
}

export function StatusBar({ barStyle }: StatusBarProps) {
  const entry = useRef(barStyle);
  useEffect(() => {
    mounted.add(entry);
    return () => {
      mounted.delete(entry);
      paint();
    };
  }, []);
  useEffect(() => {
    entry.current = barStyle;
    paint();
  }, [barStyle]);
  return null;
}
