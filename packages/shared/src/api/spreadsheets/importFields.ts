// What a spreadsheet's column can hold, and the heading that Vanward gives it.
import { perLocale } from '../../i18n/currentLocale';
import { t } from '../../i18n/translate';

export const importFieldLabels = perLocale(() => ({
  reference: t('Reference'),
  title: t('Title'),
  type: t('Type'),
  isPickup: t('Is pickup'),
  address: t('Address'),
  houseNumber: t('House number'),
  addressExtra: t('Address line 2'),
  town: t('Town'),
  region: t('County or state'),
  postcode: t('Postcode'),
  country: t('Country'),
  lat: t('Latitude'),
  lng: t('Longitude'),
  coordinates: t('Coordinates'),
  date: t('Date'),
  window: t('Time window'),
  windowStart: t('Window start'),
  windowEnd: t('Window end'),
  secondWindow: t('Second time window'),
  secondWindowStart: t('Second window start'),
  secondWindowEnd: t('Second window end'),
  readyAt: t('Goods ready'),
  durationMin: t('Duration (min)'),
  durationSec: t('Duration (seconds)'),
  load: t('Load'),
  weight: t('Weight'),
  skills: t('Skills'),
  priority: t('Priority'),
  pair: t('Pair'),
  driver: t('Driver'),
  locked: t('Locked'),
  signatureRequired: t('Signature required'),
  photoRequired: t('Photo required'),
  scanRequired: t('Scan required'),
  items: t('Items'),
  itemQuantity: t('Item quantity'),
  barcode: t('Barcode'),
  amountDue: t('Amount due'),
  clientName: t('Client name'),
  clientNumber: t('Client number'),
  clientPhone: t('Client phone'),
  clientEmail: t('Client e-mail'),
  notes: t('Notes'),
  status: t('Order status'),
  cancelled: t('Cancelled'),
  id: t('Vanward ID'),
  pickupAddress: t('Pickup address'),
  pickupHouseNumber: t('Pickup house number'),
  pickupAddressExtra: t('Pickup address line 2'),
  pickupTown: t('Pickup town'),
  pickupRegion: t('Pickup county or state'),
  pickupPostcode: t('Pickup postcode'),
  pickupCountry: t('Pickup country'),
  pickupLat: t('Pickup latitude'),
  pickupLng: t('Pickup longitude'),
  pickupCoordinates: t('Pickup coordinates'),
  pickupDate: t('Pickup date'),
  pickupWindow: t('Pickup time window'),
  pickupWindowStart: t('Pickup window start'),
  pickupWindowEnd: t('Pickup window end'),
  pickupDurationMin: t('Pickup duration (min)'),
  pickupTitle: t('Pickup title'),
  pickupClientName: t('Pickup contact name'),
  pickupClientPhone: t('Pickup phone'),
  pickupClientEmail: t('Pickup e-mail'),
  pickupNotes: t('Pickup notes'),
}));

export type ImportField = keyof ReturnType<typeof importFieldLabels>;
export const IMPORT_FIELDS = Object.keys(importFieldLabels()) as ImportField[];

/** The same field for the other end of a trip, such as `pickupTown` for `town`. */
export type PickupField = Extract<ImportField, `pickup${string}`>;
type DropField = Exclude<ImportField, PickupField>;

export const isPickupField = (field: ImportField): field is PickupField =>
  field.startsWith('pickup');

export const dropFieldOf = (field: ImportField) =>
  field.replace(/^pickup(.)/, (_, letter: string) =>
    letter.toLowerCase()
  ) as DropField;

/** The twin of each field that has one. */
export const PICKUP_FIELDS = new Map(
  IMPORT_FIELDS.filter(isPickupField).map(twin => [dropFieldOf(twin), twin])
);

/** Together these say where a stop is. */
export const PLACE_FIELDS: readonly ImportField[] = [
  'address',
  'houseNumber',
  'addressExtra',
  'town',
  'region',
  'postcode',
  'country',
  'lat',
  'lng',
  'coordinates',
];

/** The fields that several columns may fill, and what stands between their texts. With null, the first that is filled is taken. */
export const IMPORT_JOINERS = new Map<DropField, string | null>([
  ['title', ' '],
  ['address', ', '],
  ['addressExtra', ', '],
  ['clientName', ' '],
  ['clientPhone', null],
  ['clientEmail', null],
  ['driver', null],
  ['notes', '\n'],
  ['status', ', '],
]);

/** A row's text for each field that the sheet has a column for. */
export type ImportCells = Partial<Record<ImportField, string>>;
