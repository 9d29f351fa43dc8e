import type { ComponentType } from 'react';
import type { HostInstance, StyleProp, ViewStyle } from 'react-native';

export interface SharingAdapter {
  /** Opens the share sheet for the stored file at `path`, offered under `name`. */
  shareFile(file: { path: string; name: string; mime: string }): Promise<void>;
}

export interface PrinterAdapter {
  /** Renders self-contained `html` to A4 pages and stores the PDF at `path`. Has a timeout. */
  printToPdf(html: string, path: string): Promise<void>;
}

export interface ViewCaptureAdapter {
  /** Resolves to a PNG data URI. `view` must be mounted with `collapsable={false}`. */
  captureView(view: HostInstance): Promise<string>;
}

export interface PdfViewProps {
  /** From `files.getUri`. */
  uri: string;
  style?: StyleProp<ViewStyle>;
  onLoad(pageCount: number): void;
  /** `pageNumber` starts at 1. */
  onPageChange(pageNumber: number): void;
  onError(error: Error): void;
}

export interface PdfAdapter {
  View: ComponentType<PdfViewProps>;
}
