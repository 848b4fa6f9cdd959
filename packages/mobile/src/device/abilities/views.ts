// The views that each platform draws in its own way.
import type { Ref } from 'react';

/** Fills its parent, and scrolls through every page. */
export interface PdfViewProps {
  /** A stored file's name. */
  name: string;
  accessibilityLabel: string;
  onError: () => void;
}

/** What is on a signature pad. */
export type Ink = 'none' | 'dots' | 'signature';

export interface SignaturePadHandle {
  clear(): void;
  /** Base64 of a PNG on white, for `files.savePng`. Null without strokes. */
  exportPng(): Promise<string | null>;
}

/** Fills its parent. Always dark ink on white. */
export interface SignaturePadProps {
  ref: Ref<SignaturePadHandle>;
  accessibilityLabel: string;
  onInkChange: (ink: Ink) => void;
}

/** The input box alone: the caller draws its label and error. */
export interface TimePickerProps {
  /** Lets a form bring a typed field with an error into view. */
  inputRef?: (input: { focus(): void } | null) => void;
  /** 'HH:mm' for a time and 'YYYY-MM-DD' for a date, in no time zone. */
  value: string | null;
  /** Null when emptied, which needs `clearable`. Text that is no time comes as typed, for the form to refuse. */
  onChange: (value: string | null) => void;
  accessibilityLabel: string;
  clearable?: boolean;
  invalid?: boolean;
  disabled?: boolean;
}

export interface CodeInputProps {
  length: number;
  /** Digits only, whatever was typed or pasted. */
  value: string;
  onChange: (code: string) => void;
  accessibilityLabel: string;
  invalid?: boolean;
  autoFocus?: boolean;
}

export type CameraState =
  { status: 'ready'; hasTorch: boolean } | { status: 'denied' | 'unavailable' };

/** Fills its parent with the rear camera's picture, and asks for permission itself. It needs no connection. */
export interface ScannerProps {
  /** Called several times a second for as long as a barcode is in view. */
  onScan: (code: string) => void;
  onStateChange: (state: CameraState) => void;
  torch: boolean;
  accessibilityLabel: string;
}
