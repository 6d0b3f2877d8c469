import { useImperativeHandle } from 'react';
import { View } from 'react-native';

export const PROVIDER_GOOGLE = 'google';
export const [Callout, Marker, Polyline] = [View, View, View];

export default function MapView({ ref, ...props }) {
  useImperativeHandle(ref, () => ({
    animateToRegion: props.onRegionChangeComplete,
  }));
  return <View {...props} />;
}
