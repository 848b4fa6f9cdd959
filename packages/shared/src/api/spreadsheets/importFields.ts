// What a spreadsheet's column can hold, and the heading that Vanward gives it.
export const IMPORT_FIELD_LABELS = {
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
  durationMin: 'Duration (min)',
  load: 'Load',
  driver: 'Driver',
  locked: 'Locked',
  signatureRequired: 'Signature required',
  clientName: 'Client name',
  clientPhone: 'Client phone',
  clientEmail: 'Client e-mail',
  notes: 'Notes',
  cancelled: 'Cancelled',
  id: 'Vanward ID',
} as const;

export type ImportField = keyof typeof IMPORT_FIELD_LABELS;
export const IMPORT_FIELDS = Object.keys(IMPORT_FIELD_LABELS) as ImportField[];

/** The fields that several columns may fill, and what stands between their texts. */
export const IMPORT_JOINERS = new Map<ImportField | null, string>([
  ['title', ' '],
  ['address', ', '],
  ['addressExtra', ', '],
  ['notes', '\n'],
]);

/** A row's text for each field that the sheet has a column for. */
export type ImportCells = Partial<Record<ImportField, string>>;
