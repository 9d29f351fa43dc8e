import { screen } from '@testing-library/react-native';

import { createScreenContext, renderScreen } from '@/dev/testing/renderScreen';

import { OfflineMapsScreen } from './OfflineMapsScreen';

describe('OfflineMapsScreen', () => {
  it('explains that the server has no tile source', async () => {
    await renderScreen(<OfflineMapsScreen />, await createScreenContext('field'));
    expect(await screen.findByText('Offline maps are not set up')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Choose an area' })).toBeNull();
  });

  it('offers no download without a connection', async () => {
    const context = await createScreenContext('field');
    context.device.controls.setNetwork('none');
    await renderScreen(<OfflineMapsScreen />, context);
    expect(await screen.findByText('You need a connection to save a map.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Choose an area' })).toBeDisabled();
  });
});
