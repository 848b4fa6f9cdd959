// Made-up orders.
import { randomInt, randomUUID } from 'node:crypto';
import {
  HOUR_MS,
  toIso,
  type Item,
  type Member,
  type Place,
  type TaskDraft,
} from '@vanward/shared';

const JOBS = [
  { title: 'Two parcels', type: 'delivery', durationMin: 3, load: 2 },
  { title: 'Grocery boxes', type: 'delivery', durationMin: 5, load: 4 },
  { title: 'Flowers', type: 'delivery', durationMin: 3, load: 1 },
  { title: 'Printer paper', type: 'delivery', durationMin: 5, load: 6 },
  {
    title: 'Office chairs',
    type: 'delivery',
    durationMin: 10,
    load: 8,
    weight: 56,
  },
  { title: 'Coffee beans', type: 'delivery', durationMin: 4, load: 3 },
  {
    title: 'Prescription',
    type: 'delivery',
    durationMin: 4,
    load: 1,
    signatureRequired: true,
  },
  {
    title: 'Laptop',
    type: 'delivery',
    durationMin: 5,
    load: 1,
    signatureRequired: true,
  },
  { title: 'Collect returns', type: 'pickup', durationMin: 5, load: 3 },
  { title: 'Collect empty crates', type: 'pickup', durationMin: 6, load: 5 },
  { title: 'Service the water cooler', type: 'service', durationMin: 15 },
  {
    title: 'Fit a card reader',
    type: 'service',
    durationMin: 12,
    signatureRequired: true,
  },
] as const;

/** What some of those jobs carry, and charge for. */
const GOODS: Record<
  string,
  { items: Omit<Item, 'id'>[]; amountDue?: number; scanRequired?: true }
> = {
  'Office chairs': {
    items: [
      { name: 'Office chair', quantity: 4, barcode: 'CHAIR-4' },
      { name: 'Floor mat', quantity: 1 },
    ],
    amountDue: 24_000,
  },
  'Coffee beans': {
    items: [{ name: 'House blend, 1 kg', quantity: 6 }],
    amountDue: 8940,
  },
  Prescription: {
    items: [{ name: 'Sealed bag', quantity: 1 }],
    scanRequired: true,
  },
};

type Job = (typeof JOBS)[number];

const SKILLS: Partial<Record<Job['title'], string[]>> = {
  'Office chairs': ['Tail lift'],
  'Fit a card reader': ['Electrician'],
};

/** A vehicle with a capacity gets only jobs of which it can carry this many. */
const STOPS_A_TRIP = 5;

const suits = (job: Job, { skills, capacity }: Member) =>
  (SKILLS[job.title] ?? []).every(skill => skills.includes(skill)) &&
  ('load' in job ? job.load : 0) * STOPS_A_TRIP <= (capacity ?? Infinity);

const NOTES = [
  '',
  '',
  '',
  'Ring twice.',
  'Use the side door.',
  'Second floor, no lift.',
  'Call five minutes ahead.',
];
const CLIENTS = [
  'Bakery',
  'Bookshop',
  'Café',
  'Clinic',
  'Florist',
  'Garage',
  'Hotel',
  'Household',
  'School',
  'Studio',
];

export const anyOf = <Item>(items: readonly Item[]) =>
  items[randomInt(items.length)]!;

export const makeOrder = (
  place: Place,
  date: string,
  title: Job['title']
): TaskDraft => ({
  id: randomUUID(),
  ...place,
  ...JOBS.find(job => job.title === title)!,
  ...GOODS[title],
  items: GOODS[title]?.items.map(item => ({ ...item, id: randomUUID() })),
  skills: SKILLS[title],
  date,
  notes: anyOf(NOTES),
  clientName: `Sample ${anyOf(CLIENTS)}`,
  // Ofcom keeps this range for fiction.
  clientPhone: `07700 900${randomInt(100, 1000)}`,
  // The others get their messages by text.
  clientEmail: anyOf([`client${randomInt(1000)}@example.com`, null]),
});

export function makeOrders(
  count: number,
  places: Place[],
  date: string,
  driver?: Member
) {
  const jobs = JOBS.filter(job => !driver || suits(job, driver));
  return Array.from({ length: count }, () =>
    makeOrder(anyOf(places), date, anyOf(jobs).title)
  );
}

export function makePair(from: Place, to: Place, date: string): TaskDraft[] {
  const half = (place: Place) => ({
    ...makeOrder(place, date, 'Flowers'),
    title: 'Wedding cake',
  });
  const pickup = half(from);
  return [
    { ...pickup, type: 'pickup' },
    { ...half(to), pickupId: pickup.id },
  ];
}

/** Two whole hours that hold the given moment. */
export function windowAround(ms: number) {
  const start = Math.floor((ms - HOUR_MS / 4) / HOUR_MS) * HOUR_MS;
  return { windowStart: toIso(start), windowEnd: toIso(start + 2 * HOUR_MS) };
}
