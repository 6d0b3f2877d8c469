import { format } from 'node:util';

let errors: string[] = [];

beforeEach(() => {
  errors = [];
  console.error = (...parts) => errors.push(format(...parts));
});

afterEach(() => expect(errors).toEqual([]));
