// An update in the middle of a shift.
import { expect, test } from 'vitest';
import { SHIFT_PERSISTENCE } from '../shiftPersistence';

test.each([true, false])(
  'keeps unread changes, and shares location only if a shift was started here: %s',
  async batteryExplained => {
    const stored = {
      batteryExplained,
      resting: false,
      news: ['Cancelled: Flour'],
      _persist: { version: 1, rehydrated: true },
    };
    const { migrate, version } = SHIFT_PERSISTENCE;
    expect(await migrate(stored, version)).toMatchObject({
      sharingAgreed: batteryExplained,
      paused: false,
      unreadChanges: [{ text: 'Cancelled: Flour' }],
    });
  }
);
