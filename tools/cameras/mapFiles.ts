import { Option } from 'commander';

/** The files that tell a command where the roads run. */
export interface MapFiles {
  roads?: string;
  hectometres?: string;
}

export const ROADS_OPTION = new Option(
  '--roads <file>',
  'a .osm.pbf file with the roads; a camera file of that kind brings its own',
);
