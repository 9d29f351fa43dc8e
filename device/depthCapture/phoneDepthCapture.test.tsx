import { render } from '@testing-library/react-native';
import { createRef, useImperativeHandle as mockUseImperativeHandle, type Ref } from 'react';

import type { NativeDepthViewHandle } from '@/modules/depth-capture';

import { phoneDepthCapture } from './phoneDepthCapture';
import type { DepthViewHandle } from './types';

interface NativeViewProps {
  ref: Ref<NativeDepthViewHandle>;
  onSessionError(event: { nativeEvent: { isUnsupported: boolean; message: string } }): void;
}

let mockIsLinked = true;
const mockNativeView = jest.fn(({ ref }: NativeViewProps) => {
  mockUseImperativeHandle(ref, () => ({
    acquireFrameAsync: async () => Float64Array.of(1).buffer,
  }));
  return null;
});

jest.mock('@/modules/depth-capture', () => ({
  get depthCaptureModule() {
    const functions = { getSupportAsync: async () => 'installRequired' };
    return mockIsLinked ? { functions, View: mockNativeView } : null;
  },
}));

async function renderDepthView() {
  const props = { ref: createRef<DepthViewHandle>(), onUnsupported: jest.fn(), onError: jest.fn() };
  await render(<phoneDepthCapture.View style={null} {...props} />);
  return { ...props, nativeProps: mockNativeView.mock.lastCall![0] };
}

beforeEach(() => {
  mockIsLinked = true;
});

it('passes on the support that the module reports', async () => {
  expect(await phoneDepthCapture.getSupport()).toBe('installRequired');
});

it('reports a build without the module as unsupported', async () => {
  mockIsLinked = false;

  expect(await phoneDepthCapture.getSupport()).toBe('unsupported');
});

it('decodes the packet of the native view', async () => {
  const { ref } = await renderDepthView();

  expect(await ref.current?.acquireReading()).toEqual({
    trackingState: 'initializing',
    frame: null,
  });
});

it.each([
  [true, 'onUnsupported'],
  [false, 'onError'],
] as const)('routes a session error with isUnsupported=%s to %s', async (isUnsupported, name) => {
  const view = await renderDepthView();

  view.nativeProps.onSessionError({ nativeEvent: { isUnsupported, message: 'failed' } });

  expect(view[name]).toHaveBeenCalledTimes(1);
});
