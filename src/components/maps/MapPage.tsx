import type { ComponentProps, Key } from 'react';
import { useIsLandscape } from '../common/windowShape';
import { radius } from '../../theme/metrics';
import { Page } from '../common/Page';
import { PlaceMap } from './PlaceMap';

interface Props extends Omit<ComponentProps<typeof Page>, 'hero' | 'aside'> {
  map: ComponentProps<typeof PlaceMap> & { key?: Key };
}

/** A page about one place. In landscape, a map above the content would hide it all. */
export function MapPage({ map: { key, ...map }, ...page }: Props) {
  return useIsLandscape() ? (
    <Page {...page} aside={<PlaceMap key={key} {...map} height="100%" />} />
  ) : (
    <Page
      {...page}
      hero={<PlaceMap key={key} {...map} overlap={radius.hero} />}
    />
  );
}
