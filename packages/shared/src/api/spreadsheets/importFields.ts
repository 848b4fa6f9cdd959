// What a spreadsheet's column can hold, and the heading that Vanward gives it.
export const importFieldLabels = () =>
  ({
    reference: 'Reference',
    title: 'Title',
    type: 'Type',
    isPickup: 'Is pickup',
    address: 'Address',
    houseNumber: 'House number',
    addressExtra: 'Address line 2',
    town: 'Town',
    region: 'County or state',
    postcode: 'Postcode',
    country: 'Country',
    lat: 'Latitude',
    lng: 'Longitude',
    coordinates: 'Coordinates',
    date: 'Date',
    window: 'Time window',
    windowStart: 'Window start',
    windowEnd: 'Window end',
    secondWindow: 'Second time window',
    secondWindowStart: 'Second window start',
    secondWindowEnd: 'Second window end',
    readyAt: 'Goods ready',
    durationMin: 'Duration (min)',
    durationSec: 'Duration (seconds)',
    load: 'Load',
    weight: 'Weight',
    skills: 'Skills',
    priority: 'Priority',
    pair: 'Pair',
    driver: 'Driver',
    locked: 'Locked',
    signatureRequired: 'Signature required',
    photoRequired: 'Photo required',
    scanRequired: 'Scan required',
    items: 'Items',
    itemQuantity: 'Item quantity',
    barcode: 'Barcode',
    amountDue: 'Amount due',
    clientName: 'Client name',
    clientNumber: 'Client number',
    clientPhone: 'Client phone',
    clientEmail: 'Client e-mail',
    notes: 'Notes',
    status: 'Order status',
    cancelled: 'Cancelled',
    id: 'Vanward ID',
    pickupAddress: 'Pickup address',
    pickupHouseNumber: 'Pickup house number',
    pickupAddressExtra: 'Pickup address line 2',
    pickupTown: 'Pickup town',
    pickupRegion: 'Pickup county or state',
    pickupPostcode: 'Pickup postcode',
    pickupCountry: 'Pickup country',
    pickupLat: 'Pickup latitude',
    pickupLng: 'Pickup longitude',
    pickupCoordinates: 'Pickup coordinates',
    pickupDate: 'Pickup date',
    pickupWindow: 'Pickup time window',
    pickupWindowStart: 'Pickup window start',
    pickupWindowEnd: 'Pickup window end',
    pickupDurationMin: 'Pickup duration (min)',
    pickupTitle: 'Pickup title',
    pickupClientName: 'Pickup contact name',
    pickupClientPhone: 'Pickup phone',
    pickupClientEmail: 'Pickup e-mail',
    pickupNotes: 'Pickup notes',
  }) as const;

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
