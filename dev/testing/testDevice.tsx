import { useEffect, useImperativeHandle, type PropsWithChildren } from 'react';
import { Pressable, Text, TextInput, View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import type { CameraPhoto, CameraViewProps } from '@/device/camera/types';
import type { PermissionAdapter, PermissionState } from '@/device/common';
import type { LocationFix } from '@/device/location/types';
import type { PdfViewProps } from '@/device/output/types';
import type { DatePickerProps, OptionPickerProps } from '@/device/pickers/types';
import type { Device } from '@/device/types';

import {
  createHeadlessDevice,
  type HeadlessControls,
  type HeadlessDeviceOptions,
} from './headlessDevice';
import { createJpegBytes } from './jpegBytes';
import { createTestDepthCapture } from './testDepthCapture';
import { TestMapView } from './TestMapView';

export interface TestControls extends HeadlessControls {
  /** Requesting an `undetermined` permission grants it. */
  permissions: Record<'camera' | 'location', PermissionState>;
  emitFix(fix: LocationFix): void;
  isWatchingPosition(): boolean;
}

export type TestDevice = Device & { controls: TestControls };

const SAFE_AREA_METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, right: 0, bottom: 34, left: 0 },
};

function TestSafeAreaProvider({ children }: PropsWithChildren) {
  return <SafeAreaProvider initialMetrics={SAFE_AREA_METRICS}>{children}</SafeAreaProvider>;
}

function TestDatePicker({ value, accessibilityLabel, onChange }: DatePickerProps) {
  return (
    <TextInput testID="date-picker" {...{ value, accessibilityLabel }} onChangeText={onChange} />
  );
}

function TestOptionPicker({ options, onChange }: OptionPickerProps) {
  return options.map(({ value, label }) => (
    <Pressable key={value} role="option" onPress={() => onChange(value)}>
      <Text>{label}</Text>
    </Pressable>
  ));
}

function TestPdfView({ uri }: PdfViewProps) {
  return <View testID="pdf-view" accessibilityValue={{ text: uri }} />;
}

function createCameraView(takePhoto: () => Promise<CameraPhoto>) {
  return function TestCameraView({ ref, onReady }: CameraViewProps) {
    useImperativeHandle(ref, () => ({ takePhoto }));
    useEffect(() => onReady(), [onReady]);
    return <View testID="camera-view" />;
  };
}

/** A device for screen tests. Pickers and outputs are `jest.fn`s that a test can program. */
export function createTestDevice(options?: HeadlessDeviceOptions): TestDevice {
  const headlessDevice = createHeadlessDevice(options);
  const { files, ids } = headlessDevice;
  const permissions: TestControls['permissions'] = { camera: 'granted', location: 'granted' };
  const fixListeners = new Set<(fix: LocationFix) => void>();

  function createPermissionAdapter(name: keyof typeof permissions): PermissionAdapter {
    return {
      getPermission: async () => permissions[name],
      async requestPermission() {
        if (permissions[name] === 'undetermined') permissions[name] = 'granted';
        return permissions[name];
      },
    };
  }

  async function takePhoto(): Promise<CameraPhoto> {
    const path = `camera/${ids.createUuid()}.jpg`;
    await files.writeBytes(path, createJpegBytes(path));
    return { uri: files.getUri(path), width: 1600, height: 1200 };
  }

  return {
    ...headlessDevice,
    safeArea: { Provider: TestSafeAreaProvider },
    camera: { ...createPermissionAdapter('camera'), View: createCameraView(takePhoto) },
    depthCapture: createTestDepthCapture(),
    gl: { View: () => <View testID="gl-view" /> },
    photoLibrary: { pickPhotos: jest.fn(async () => []) },
    documentPicker: { pickFiles: jest.fn(async () => []) },
    location: {
      ...createPermissionAdapter('location'),
      watchPosition(onFix) {
        fixListeners.add(onFix);
        return () => void fixListeners.delete(onFix);
      },
    },
    map: { View: TestMapView },
    systemSettings: { open: jest.fn(async () => {}) },
    haptics: { notifySelection: jest.fn(), notifySuccess: jest.fn(), notifyError: jest.fn() },
    keepAwake: { activate: jest.fn(() => () => {}) },
    sharing: { shareFile: jest.fn(async () => {}) },
    viewCapture: { captureView: jest.fn(async () => 'data:image/png;base64,') },
    pdf: { View: TestPdfView },
    datePicker: { presentation: 'inline', View: TestDatePicker },
    optionPicker: { presentation: 'wheel', View: TestOptionPicker },
    controls: {
      ...headlessDevice.controls,
      permissions,
      emitFix: (fix) => fixListeners.forEach((listener) => listener(fix)),
      isWatchingPosition: () => fixListeners.size > 0,
    },
  };
}
