import { writeFileSync } from 'node:fs';
import { buildCountry, buildProvinces } from './boundaries';
import { buildTowns } from './gazetteer';

const BUILDERS = {
  provinces: buildProvinces,
  country: buildCountry,
  towns: buildTowns,
};

for (const [name, build] of Object.entries(BUILDERS)) {
  const path = `domain/places/data/${name}.json`;
  writeFileSync(path, `${JSON.stringify(build())}\n`);
  console.log(`Wrote ${path}`);
}
