import { expect, test } from 'vitest';
import { organisationReceived, sessionSlice, signedIn } from '../sessionSlice';

test('saved settings change only their own organisation, and nothing else of the account', () => {
  const account = {
    email: 'ana@example.com',
    locale: 'es-ES',
    organisation: { id: 'bakery', name: 'Bakery' },
  };
  const session = sessionSlice.reducer(
    undefined,
    signedIn({ ...account, token: 'token' } as any)
  );
  const accountAfter = (organisation: any) =>
    sessionSlice.reducer(session, organisationReceived(organisation)).account;

  const organisation = { id: 'bakery', name: 'Best Bakery' };
  expect(accountAfter(organisation)).toEqual({ ...account, organisation });
  expect(accountAfter({ id: 'florist', name: 'Florist' })).toEqual(account);
});
