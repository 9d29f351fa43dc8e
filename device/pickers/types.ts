import type { ComponentType } from 'react';

export interface PickedFile {
  /** Temporary file; store it with `files.importFile`. */
  uri: string;
  name: string;
  /** As the platform reports it; null if it reports none. */
  mime: string | null;
  sizeBytes: number | null;
}

/** Read from the photo's own EXIF data; null where it has none. */
export interface PhotoMetadata {
  /** UTC, ISO 8601. */
  capturedAt: string | null;
  lat: number | null;
  lon: number | null;
  accuracyM: number | null;
}

export interface PhotoLibraryAdapter {
  /** Resolves to the original, unconverted files; empty if the user cancels. */
  pickPhotos(options: { limit: number }): Promise<(PickedFile & PhotoMetadata)[]>;
}

export interface DocumentPickerAdapter {
  /** Resolves to an empty array if the user cancels. */
  pickFiles(options: { allowsMultiple: boolean }): Promise<PickedFile[]>;
}

export interface DatePickerProps {
  /** Calendar dates, as `YYYY-MM-DD`. */
  value: string;
  minimumDate?: string;
  maximumDate?: string;
  /** BCP 47 tag. */
  locale: string;
  accessibilityLabel: string;
  onChange(value: string): void;
  /** Only a `dialog` picker calls this. */
  onDismiss(): void;
}

export interface DatePickerAdapter {
  /** `inline`: render `View` in a sheet. `dialog`: mounting `View` opens a system dialog. */
  presentation: 'inline' | 'dialog';
  View: ComponentType<DatePickerProps>;
}

export interface OptionPickerProps {
  value: string;
  options: readonly { value: string; label: string }[];
  accessibilityLabel: string;
  onChange(value: string): void;
}

export interface OptionPickerAdapter {
  /** `wheel`: render `View` in a sheet. `dropdown`: `View` is the field and opens its own list. */
  presentation: 'wheel' | 'dropdown';
  View: ComponentType<OptionPickerProps>;
}
