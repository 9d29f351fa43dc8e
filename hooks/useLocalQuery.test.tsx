import { act, screen } from '@testing-library/react-native';
import { useIsFocused } from 'expo-router';
import { Text } from 'react-native';

import { listWorkPackages } from '@/db/queries/work';
import type { Database } from '@/db/types';
import { createScreenContext, renderScreen } from '@/dev/testing/renderScreen';

import { useScreenQuery } from './useLocalQuery';

it('reads the changes made while its screen was hidden once, on return', async () => {
  const context = await createScreenContext();
  const { device, user, projectId } = context;
  device.controls.setNetwork('none');
  const queryFn = jest.fn((db: Database) => listWorkPackages(db, projectId).length);
  function Count() {
    const { data } = useScreenQuery({ queryKey: ['count'], tables: ['workPackages'], queryFn });
    return <Text>{data}</Text>;
  }
  await renderScreen(<Count />, context);
  await screen.findByText('0');
  jest.mocked(useIsFocused).mockReturnValue(false);
  await screen.rerender(<Count />);
  await act(async () => user.writer.create('workPackage', projectId, { name: 'North' }));
  await act(async () => user.writer.create('workPackage', projectId, { name: 'South' }));

  jest.mocked(useIsFocused).mockReturnValue(true);
  await screen.rerender(<Count />);

  await screen.findByText('2');
  expect(queryFn).toHaveBeenCalledTimes(2);
});
