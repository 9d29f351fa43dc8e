import { parse as parseExif } from 'exifr/dist/lite.umd.js';
import type { CSSProperties } from 'react';

import { colors, fontFamilies } from '@/constants/theme';
import { parsePhotoMetadata } from '@/device/pickers/exif';
import type {
  DatePickerAdapter,
  DatePickerProps,
  DocumentPickerAdapter,
  OptionPickerAdapter,
  OptionPickerProps,
  PhotoLibraryAdapter,
  PickedFile,
} from '@/device/pickers/types';

const INPUT_STYLE: CSSProperties = {
  boxSizing: 'border-box',
  width: '100%',
  height: 50,
  padding: '0 14px',
  border: 0,
  // Keeps a select's arrow away from the edge; it ignores padding.
  borderRight: '12px solid transparent',
  background: 'transparent',
  color: colors.ink,
  font: `16px ${fontFamilies.normal}`,
};

function chooseFiles(accept: string, multiple: boolean): Promise<File[]> {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
      accept,
      multiple,
    });
    input.addEventListener('change', () => resolve([...(input.files ?? [])]));
    input.addEventListener('cancel', () => resolve([]));
    input.click();
  });
}

function toPickedFile(file: File): PickedFile {
  const { name, type, size } = file;
  return { uri: URL.createObjectURL(file), name, mime: type || null, sizeBytes: size };
}

/** Returns the tags in the shape of the phone's picker, which has decimal coordinates. */
async function readExifTags(file: File): Promise<Record<string, unknown>> {
  // exifr rejects formats that cannot carry EXIF data.
  const tags = await parseExif(file, { reviveValues: false }).catch(() => undefined);
  return { ...tags, GPSLatitude: tags?.latitude, GPSLongitude: tags?.longitude };
}

export const browserPhotoLibrary: PhotoLibraryAdapter = {
  async pickPhotos({ limit }) {
    const files = await chooseFiles('image/*', true);
    return Promise.all(
      files.slice(0, limit).map(async (file) => ({
        ...toPickedFile(file),
        ...parsePhotoMetadata(await readExifTags(file)),
      })),
    );
  },
};

export const browserDocumentPicker: DocumentPickerAdapter = {
  pickFiles: async ({ allowsMultiple }) =>
    (await chooseFiles('', allowsMultiple)).map(toPickedFile),
};

function BrowserDatePicker(props: DatePickerProps) {
  return (
    <input
      type="date"
      data-testid="date-picker"
      aria-label={props.accessibilityLabel}
      defaultValue={props.value}
      min={props.minimumDate}
      max={props.maximumDate}
      style={INPUT_STYLE}
      onChange={({ target }) => {
        if (target.value && target.validity.valid) props.onChange(target.value);
      }}
    />
  );
}

function BrowserOptionPicker({ value, options, accessibilityLabel, onChange }: OptionPickerProps) {
  return (
    <select
      aria-label={accessibilityLabel}
      value={value}
      style={INPUT_STYLE}
      onChange={({ target }) => onChange(target.value)}
    >
      {options.map((option) => (
        <option key={option.value} value={option.value}>
          {option.label}
        </option>
      ))}
    </select>
  );
}

export const browserDatePicker: DatePickerAdapter = {
  presentation: 'inline',
  View: BrowserDatePicker,
};

export const browserOptionPicker: OptionPickerAdapter = {
  presentation: 'dropdown',
  View: BrowserOptionPicker,
};
