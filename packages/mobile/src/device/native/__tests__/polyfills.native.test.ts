// Time zones work through the polyfills alone, as they must on Hermes.
import {
  clockTimeIn,
  formatDate,
  instantAt,
  isTimeZone,
} from '@vanward/shared';

jest.mock('react-native-get-random-values', () => ({}));
jest.mock('../polyfills/phoneZone', () => ({ phoneZone: 'Europe/Madrid' }));

it('knows daylight saving, odd offsets and the zone of the phone', async () => {
  delete Intl.Locale;
  await import('../polyfills');

  expect(Intl.DateTimeFormat.polyfilled).toBe(true);
  expect(new Intl.DateTimeFormat().resolvedOptions().timeZone).toBe(
    'Europe/Madrid'
  );
  expect(instantAt('2027-03-28', '09:00', 'Europe/London')).toBe(
    '2027-03-28T08:00:00.000Z'
  );
  expect(clockTimeIn('2027-01-07T18:15:00Z', 'Asia/Kathmandu')).toBe('00:00');
  expect(formatDate('2027-01-07')).toBe('Thu 7 Jan');
  expect(isTimeZone('Europe/Nowhere')).toBe(false);
});
