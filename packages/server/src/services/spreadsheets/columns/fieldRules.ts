// How each field is recognised: the headings that name it, and the cells that bear them out.
/* eslint-disable words/untranslated -- These are matched, never shown. */
import type { ImportField, PickupField } from '@vanward/shared';
import {
  isOrderStatus,
  isYesOrNo,
  priorityOf,
  taskTypeOf,
} from '../cells/words';
import {
  areSeconds,
  countsRows,
  hasCents,
  hasDigits,
  hasLetters,
  isCode,
  isCoordinates,
  isDate,
  isDegrees,
  isDuration,
  isEmail,
  isHouseNumber,
  isName,
  isPhone,
  isTime,
  isWindow,
  looksLikeAddress,
  looksLikeDate,
  mostly,
  namesHouse,
  type ValueTest,
} from './values';

interface FieldRule {
  /**
   * Phrases in the words of `vocabulary.ts`, parted by commas, the surest first. Word order is free.
   * One that ends in "?" counts only where the cells bear it out, and one that starts with "=" only on its own.
   */
  headings: string;
  /** Words that may stand beside a phrase. Any other rules the heading out. */
  beside?: string;
  /** Whether a cell makes sense for the field. Where most do not, Import asks. */
  fits?: ValueTest;
  /** Whether cells bear out a phrase with "?". By default, most must fit. */
  shownBy?: (values: string[]) => boolean;
  /** Several columns may feed it: joined, or the first that is filled. */
  repeats?: boolean;
}

const most = (test: ValueTest) => (values: string[]) => mostly(values, test);
const any = (test: ValueTest) => (values: string[]) => values.some(test);

const WORK = 'task stop service delivery';
const PARTY = `${WORK} site shipping recipient pickup sender billing invoice client buyer contact to`;
const PLACE = `${PARTY} address location from company`;
const WHEN = `${WORK} shipping pickup wanted appointment`;
const TIME = `${WHEN} time window timeUnit`;

const mayBeTime = (value: string) =>
  isTime(value) || (hasDigits(value) && !looksLikeAddress(value));

/** Fields choose in this order, so a lone "Name" is the client's and a spare one the title. */
const FIELD_RULES = {
  address: {
    headings: `address first, address first second, street first, line first, address, street, street name, street no?, street house no?,
      location?, delivery?, shipping?, recipient?, pickup?, sender?, billing?, to?, from?, stop?, site?`,
    beside: `${PLACE} line`,
    fits: value =>
      (hasLetters(value) && !isEmail(value)) || isCoordinates(value),
    shownBy: most(looksLikeAddress),
  },
  id: { headings: 'vanward id' },
  reference: {
    headings: `reference, order no, order id, order code, order cod, task no, task id, delivery no, delivery id,
      consignment no, consignment id, invoice no, invoice id, order?, invoice?, id?`,
    beside: 'task stop delivery order consignment invoice no',
    shownBy: values => mostly(values, isCode) && !countsRows(values),
  },
  status: {
    headings: 'status, order state, state?',
    beside: `${WORK} order shipping office`,
    shownBy: most(isOrderStatus),
    repeats: true,
  },
  cancelled: { headings: 'cancelled', beside: 'order date' },
  houseNumber: {
    headings: 'house no, street no, house?',
    beside: `${PLACE} name`,
    fits: value => isHouseNumber(value) || hasLetters(value),
    shownBy: most(isHouseNumber),
  },
  addressExtra: {
    headings: `address second, street second, line second, address third, street third, line third, flat, unit no, unit?`,
    beside: `${PLACE} line unit no house`,
    fits: value => !namesHouse(value),
    shownBy: most(hasDigits),
    repeats: true,
  },
  town: {
    headings: 'city, town, suburb, city postcode',
    beside: `${PLACE} town suburb name`,
    fits: isName,
  },
  region: {
    headings: 'province, state, county, province name, state name, st?',
    beside: `${PLACE} state county code cod`,
    shownBy: most(value => /^[A-Z]{2,3}$/.test(value)),
  },
  postcode: {
    headings: 'postcode',
    beside: `${PLACE} code cod`,
    fits: value => hasDigits(value) && value.length <= 10,
  },
  country: {
    headings: 'country, country code, country cod, country name',
    beside: `${PLACE} county`,
    fits: hasLetters,
  },
  lat: { headings: 'lat', beside: `${PLACE} coordinates`, fits: isDegrees },
  lng: { headings: 'lng', beside: `${PLACE} coordinates`, fits: isDegrees },
  coordinates: {
    headings: 'lat lng, coordinates?, location?',
    beside: `${PLACE} coordinates`,
    fits: isCoordinates,
  },
  date: {
    headings:
      'date, date time, date from, day?, wanted?, appointment?, delivery?',
    beside: `${WHEN} day`,
    fits: isDate,
    shownBy: most(looksLikeDate),
  },
  durationSec: {
    headings: 'duration?, time?, service?',
    beside: `${WORK} site time`,
    shownBy: areSeconds,
  },
  durationMin: {
    headings:
      'duration, service time, site time, stop time?, minutes, service?',
    beside: `${WORK} pickup site time minutes timeUnit wanted`,
    fits: isDuration,
  },
  windowStart: {
    headings: 'window from, time from, date time from, from?',
    beside: TIME,
    fits: isTime,
    shownBy: most(mayBeTime),
  },
  windowEnd: {
    headings: 'window to, time to, date time to, to?',
    beside: TIME,
    fits: isTime,
    shownBy: most(mayBeTime),
  },
  window: {
    headings: 'window, time, from to?, appointment?',
    beside: TIME,
    fits: isWindow,
  },
  secondWindowStart: {
    headings: 'second window from, second time from, second from?',
    beside: TIME,
    fits: isTime,
  },
  secondWindowEnd: {
    headings: 'second window to, second time to, second to?',
    beside: TIME,
    fits: isTime,
  },
  secondWindow: {
    headings: 'second window, second time?',
    beside: TIME,
    fits: isWindow,
  },
  readyAt: {
    headings: 'ready time, ready?',
    beside: 'item order parcels shipping pickup time timeUnit from to',
    fits: isTime,
    shownBy: values => mostly(values, isTime) && !values.every(isYesOrNo),
  },
  load: {
    headings: 'load, quantity, parcels, items?',
    beside: `${WORK} shipping order item sku items line total parcels to`,
    shownBy: most(value => /^\d{1,3}$/.test(value)),
  },
  items: {
    headings: 'item name?, item?, items?, item description?, item title?, sku',
    beside: `${WORK} order line`,
    shownBy: most(hasLetters),
  },
  itemQuantity: { headings: 'quantity', beside: 'order item sku items line' },
  barcode: {
    headings: 'barcode',
    beside: `${WORK} item parcels consignment no code`,
  },
  amountDue: {
    headings: 'cashOnDelivery, cod amount, amount pickup, amount wanted, =cod?',
    beside: 'amount to total delivery',
    shownBy: any(hasCents),
  },
  weight: {
    headings: 'weight',
    beside: `${WORK} shipping consignment order item sku items line total parcels load`,
  },
  skills: { headings: 'skills', beside: `${WORK} wanted driver` },
  priority: {
    headings: 'urgent, priority?',
    beside: `${WORK} order`,
    // Systems disagree on whether 1 is the highest priority or the lowest.
    shownBy: most(value => !hasDigits(value) && priorityOf(value)),
  },
  pair: { headings: 'pair', beside: 'id no' },
  type: {
    headings: 'type?, delivery pickup?, task?, service?',
    beside: 'task stop service order',
    shownBy: any(taskTypeOf),
  },
  isPickup: { headings: 'pickup?', beside: 'task', shownBy: any(isYesOrNo) },
  driver: {
    headings: 'driver email, driver, driver name',
    beside: `${WORK} to`,
    repeats: true,
  },
  locked: { headings: 'locked' },
  signatureRequired: {
    headings: 'signature?, firma?',
    beside: `${WORK} wanted client`,
    shownBy: any(isYesOrNo),
  },
  photoRequired: {
    headings: 'photo wanted?',
    beside: WORK,
    shownBy: any(isYesOrNo),
  },
  scanRequired: {
    headings: 'scan wanted?',
    beside: `${WORK} barcode`,
    shownBy: any(isYesOrNo),
  },
  clientName: {
    headings: `recipient name, recipient?, client name, client?, contact name, address contact name, contact?, site contact?, fullName, givenName surname,
      givenName name, surname name, givenName, surname, name, buyer?, =delivery to?, =shipping to?, =sender?`,
    beside:
      'delivery shipping recipient pickup sender billing invoice client buyer contact to',
    fits: value => !isEmail(value) && !isPhone(value) && !namesHouse(value),
    shownBy: most(isName),
  },
  clientPhone: {
    headings: 'phone, contact no, contact?, =no?',
    beside: `${PARTY} address no second third`,
    fits: value => /(\d\D{0,2}){4}/.test(value),
    shownBy: most(isPhone),
    repeats: true,
  },
  clientNumber: {
    headings: 'client no, client id, client code',
    beside: 'no',
  },
  clientEmail: {
    headings: 'email, contact?',
    beside: `${PARTY} address second`,
    shownBy: most(isEmail),
    repeats: true,
  },
  title: {
    headings:
      'title, task name, stop name, task?, address name, location name, company, firma, name, stop?',
    beside: `${WORK} site shipping recipient client pickup name to`,
    fits: value => !/^(mrs?|ms|miss|dr|herr|frau|mme|m|sra?)\.?$/i.test(value),
    shownBy: most(hasLetters),
  },
  notes: {
    headings: 'task description, notes, description, remarks?',
    beside: `${WORK} site shipping recipient pickup client buyer address order driver from second third`,
    repeats: true,
  },
} satisfies Record<Exclude<ImportField, PickupField>, FieldRule>;

/** A field that has a rule. The pickup's fields share the rules of the drop's. */
export type RuledField = keyof typeof FIELD_RULES;
export const RULED_FIELDS = Object.keys(FIELD_RULES) as RuledField[];

export const ruleOf = (field: RuledField): FieldRule => FIELD_RULES[field];
