// Initials tell people, and numbered vans, apart.
import { expect, it } from 'vitest';
import { initials } from '../words/initials';

it.each([
  ['ada', 'A'],
  [' Ada van Park ', 'AP'],
  ['Van 1', 'V1'],
  ['Van 12', 'V12'],
  ['Van 107', 'V07'],
])('writes "%s" as %s', (name, letters) => {
  expect(initials(name)).toBe(letters);
});
