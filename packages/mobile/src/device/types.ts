// Everything that the app asks of the phone or browser that it runs on.
import type { Catalogue, Locale, TranslatedLanguage } from '@vanward/shared';
import type { ComponentType } from 'react';
import type { Files, Pickers } from './abilities/files';
import type { LocationService } from './abilities/location';
import type { MapViewProps } from './abilities/map';
import type { Notices, PushChannel } from './abilities/notices';
import type {
  Connectivity,
  DeviceInfo,
  KeyValueStore,
  Links,
  ListableStore,
  UncaughtErrors,
} from './abilities/system';
import type {
  CodeInputProps,
  PdfViewProps,
  ScannerProps,
  SignaturePadProps,
  TimePickerProps,
} from './abilities/views';

export type * from './abilities/files';
export type * from './abilities/location';
export type * from './abilities/map';
export type * from './abilities/notices';
export type * from './abilities/system';
export type * from './abilities/views';

export interface Device {
  /** The page's origin. Null on a phone, where the driver supplies it. */
  serverUrl: string | null;
  /** Language tags, most wanted first. */
  languages(): string[];
  /** Rejects if they cannot be had just now. */
  readCatalogues(language: TranslatedLanguage): Promise<Catalogue[]>;
  /** Readies a locale's dates and lists, where `Intl` does not have them built in. */
  loadFormats?(locale: Locale): Promise<void>;

  MapView: ComponentType<MapViewProps>;
  PdfView: ComponentType<PdfViewProps>;
  /** Fetches the viewer ahead of need, where it does not come with the app. */
  loadPdfView?(): Promise<unknown>;
  SignaturePad: ComponentType<SignaturePadProps>;
  Scanner: ComponentType<ScannerProps>;
  DatePicker: ComponentType<TimePickerProps>;
  TimePicker: ComponentType<TimePickerProps>;
  CodeInput: ComponentType<CodeInputProps>;

  location: LocationService;
  files: Files;
  pickers: Pickers;
  connectivity: Connectivity;
  notices: Notices;
  links: Links;
  storage: ListableStore;
  /** For the session token: the keychain on a phone. */
  secrets: KeyValueStore;
  uncaughtErrors: UncaughtErrors;
  readInfo(): Promise<DeviceInfo>;

  push?: PushChannel;
}
