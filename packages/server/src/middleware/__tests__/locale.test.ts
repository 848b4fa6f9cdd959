import { expect } from 'vitest';
import { testWithFirm } from '../../../../../test/support/eachFirm';

const test = testWithFirm();

test('a tag is stored as the nearest locale, and an unspoken one is refused', async ({
  admin,
}) => {
  const choose = (locale: string | null) => admin.patch('/me', { locale });
  expect((await choose('fr-BE').expect(200)).body.locale).toBe('fr-FR');
  const { body } = await choose('ja').expect(400);
  expect(Object.keys(body.error.fields)).toEqual(['locale']);
  await admin.patch('/organisation', { locale: 'de' }).expect(200);
  await admin.patch('/organisation', { name: 'Brot' }).expect(200);
  expect((await choose(null).expect(200)).body).toMatchObject({
    locale: null,
    organisation: { locale: 'de-DE' },
  });
});
