import { useContext, useEffect, useLayoutEffect, useState } from 'react';
import { createPortal } from 'react-dom';
import type { MapCalloutProps } from 'react-native-maps';
import { MapContext, MarkerContext } from './contexts';
import { emit } from './events';

/** Opens above its marker and brings that to the middle, as Google's does. */
export function Callout({ onPress, children }: MapCalloutProps) {
  const map = useContext(MapContext);
  const marker = useContext(MarkerContext);
  const [content] = useState(() => document.createElement('div'));
  const [isOpen, setOpen] = useState(false);

  useEffect(() => {
    marker
      .bindPopup(content, {
        closeButton: false,
        autoPan: false,
        offset: [0, -42],
      })
      .on({ popupopen: () => setOpen(true), popupclose: () => setOpen(false) });
  }, [marker, content]);

  useLayoutEffect(() => {
    if (isOpen) {
      marker.getPopup()?.update();
      map.panTo(marker.getLatLng());
    }
  }, [map, marker, isOpen]);

  return (
    isOpen &&
    createPortal(
      <button
        className="map-callout"
        onClick={() => emit(onPress, marker.getLatLng())}
      >
        {children}
      </button>,
      content,
    )
  );
}
