// Try again, Send the rest and mistakes, where they meet pairs, money and clients.
import { randomUUID } from 'node:crypto';
import { replacementIdOf } from '@vanward/shared';
import { describe, expect } from 'vitest';
import { addClient } from '../../../../../../test/support/clients';
import { testWithFirm } from '../../../../../../test/support/eachFirm';
import { act, readTask, tap } from '../../../../../../test/support/work';
import { item, visit } from './door';

const chairs = item('Chair', 4);
const only = (quantity, amountCollected?) => ({
  items: [{ id: chairs.id, quantity }],
  amountCollected,
});
const fail = (task, outcome?) => tap(task, 'fail', { reason: 'Shut', outcome });
const mistake = task => tap(task, 'mistake', { reason: 'Wrong stop' });
const replacementOf = task => ({ id: replacementIdOf(task.id) });

const test = testWithFirm().extend({
  retry: ({ admin, ana }, use) =>
    use(async ({ id, date }) => {
      const next = { id: randomUUID(), date, driverId: ana.id };
      await admin.post(`/tasks/${id}/retry`, next).expect(201);
      // As after a lost answer.
      await admin.post(`/tasks/${id}/retry`, next).expect(201);
      return readTask(admin, next);
    }),
  async pair({ firm, admin, ana }, use) {
    const { id } = await firm.addTask({
      type: 'pickup',
      driverId: ana.id,
      reference: 'A-1',
    });
    const drop = await firm.addTask({
      type: 'delivery',
      pickupId: id,
      address: '9 Far Lane',
      reference: 'A-1',
      items: [chairs],
      load: 8,
      amountDue: 400,
    });
    await use({ pickup: await readTask(admin, { id }), drop });
  },
});

describe('the rest of a pickup', () => {
  const lastChair = {
    address: '9 Far Lane',
    state: 'assigned',
    items: [{ quantity: 1 }],
    load: 2,
  };

  test('gets a drop of its own, and the first drop keeps what was collected', async ({
    admin,
    ana,
    pair: { pickup, drop },
    retry,
  }) => {
    await act(ana, ...visit(pickup, only(3)));
    await act(admin, tap(await retry(pickup), 'cancel'));
    expect((await retry(pickup)).otherHalf).toMatchObject({
      ...lastChair,
      amountDue: null,
    });
    expect(await readTask(admin, drop)).toMatchObject({
      items: [{ quantity: 3 }],
      amountDue: 400,
      otherHalf: { id: pickup.id, items: [{ quantity: 4 }] },
    });
  });

  test.for([false, true])(
    'goes to the rest of its drop, which was sent first: %s',
    async (sentFirst, { admin, ana, pair: { pickup, drop }, retry }) => {
      await act(ana, ...visit(pickup, only(3)), ...visit(drop, only(3, 300)));
      if (sentFirst) expect(await retry(drop)).toMatchObject(lastChair);
      const { otherHalf } = await retry(pickup);
      expect(otherHalf).toMatchObject({ ...lastChair, amountDue: 100 });
      expect((await readTask(admin, drop)).retriedAsId).toBe(otherHalf.id);
    }
  );
});

test.for([
  ['pickup', 'drop'],
  ['drop', 'pickup'],
])(
  'mistakes on the %s and then the %s are replaced by a pair',
  async (order, { admin, ana, pair }) => {
    await act(
      ana,
      ...visit(pair.pickup),
      ...visit(pair.drop),
      ...order.map(half => mistake(pair[half]))
    );
    const drop = await readTask(admin, replacementOf(pair.drop));
    expect(drop.otherHalf).toMatchObject({
      ...replacementOf(pair.pickup),
      routeIndex: drop.routeIndex - 1,
    });
  }
);

test('a drop can be marked as a mistake while its rest is under way', async ({
  ana,
  pair: { pickup, drop },
  retry,
}) => {
  await act(ana, ...visit(pickup), ...visit(drop, only(3)));
  expect(
    await act(ana, tap(await retry(drop), 'start'), mistake(drop))
  ).toEqual(['applied', 'applied']);
});

test('no try asks for money that another has collected', async ({
  firm,
  admin,
  ana,
  retry,
}) => {
  const first = await firm.addTask({
    driverId: ana.id,
    items: [chairs],
    amountDue: 1000,
  });
  await act(ana, fail(first, { amountCollected: 100 }));
  const second = await retry(first);
  await act(ana, ...visit(second, only(3, 500)));
  const rest = await retry(second);
  await act(ana, ...visit(rest, only(1, 300)), mistake(second));
  const replacement = await readTask(admin, replacementOf(second));
  expect([second, rest, replacement].map(task => task.amountDue)).toEqual([
    900, 400, 100,
  ]);
});

test("a second try takes its client's corrected details, except where it had its own", async ({
  firm,
  admin,
  ana,
  retry,
}) => {
  const { id: clientId, address, lat, lng } = await addClient(firm);
  const usual = await firm.addTask({
    clientId,
    address,
    lat,
    lng,
    driverId: ana.id,
  });
  const elsewhere = await firm.addTask({
    clientId,
    address: '2 Side Street',
    driverId: ana.id,
  });
  await act(ana, fail(usual), fail(elsewhere));
  const corrected = { address: '14 Market Street', lat: 52.02, lng: -1.02 };
  for (const edit of [corrected, { phone: '07700 900555' }])
    await admin.patch(`/clients/${clientId}`, edit).expect(200);

  const clientPhone = '07700 900555';
  expect(await retry(usual)).toMatchObject({ ...corrected, clientPhone });
  expect(await retry(elsewhere)).toMatchObject({
    address: '2 Side Street',
    clientPhone,
  });
  expect((await readTask(admin, usual)).address).toBe(address);
});
