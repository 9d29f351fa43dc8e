import { act, fireEvent, screen } from '@testing-library/react-native';

import { createScreenContext, renderScreen } from '@/dev/testing/renderScreen';

import { GisExportScreen } from './GisExportScreen';

test('queues one export for a double tap', async () => {
  const context = await createScreenContext('viewer');
  context.device.controls.setNetwork('none');
  await renderScreen(<GisExportScreen />, context);
  const button = await screen.findByRole('button', { name: 'Export' });

  // Both taps arrive before the screen renders again.
  await act(async () => {
    await fireEvent.press(button);
    await fireEvent.press(button);
  });

  expect(await screen.findAllByText(/^Queued/)).toHaveLength(1);
});
