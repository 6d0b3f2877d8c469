import path from 'node:path';
import { read } from './projectFiles';

test("the debug build swaps one of the entry's imports, and nothing else", () => {
  const { resolveRequest } =
    require('../../../dev/phone/metro.config').resolver;
  const resolveFrom = (file: string) => (name: string) =>
    resolveRequest(
      {
        originModulePath: path.resolve(file),
        resolveRequest: (_, found) => found,
      },
      name,
    );
  const imports = read('index.js').match(/(?<=from ').+(?=')/g)!;

  expect(
    imports
      .map(resolveFrom('index.js'))
      .filter(name => !imports.includes(name)),
  ).toEqual(['./dev/phone/firebaseClients']);
  expect(imports.map(resolveFrom('other.js'))).toEqual(imports);
});
