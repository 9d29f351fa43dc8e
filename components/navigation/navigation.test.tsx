import { screen, waitFor } from '@testing-library/react-native';
import { router, useLocalSearchParams } from 'expo-router';

import { updateProjectState } from '@/db/projectStates';
import { pressButton } from '@/dev/testing/interactions';
import { createScreenContext, renderScreen } from '@/dev/testing/renderScreen';

import { CaptureButton } from './CaptureButton';
import { FirstSyncNotice } from './FirstSyncNotice';
import { ProjectLayout } from './ProjectLayout';
import { ProjectSyncBadge } from './ProjectSyncBadge';

test('Capture opens the field report of the current project', async () => {
  const context = await createScreenContext('field');
  await renderScreen(<CaptureButton />, context);
  await pressButton('Capture');

  await pressButton(/Report/);

  await waitFor(() =>
    expect(router.push).toHaveBeenCalledWith(`/projects/${context.projectId}/report`),
  );
});

test('the sync badge counts items that wait offline', async () => {
  const context = await createScreenContext();
  context.device.controls.setNetwork('none');
  context.user.writer.create('workPackage', context.projectId, { name: 'North' });

  await renderScreen(<ProjectSyncBadge projectId={context.projectId} />, context);

  expect(await screen.findByText('1 waiting')).toBeOnTheScreen();
});

test('an interrupted first sync shows how much is on the phone', async () => {
  const context = await createScreenContext();
  context.device.controls.setNetwork('none');
  updateProjectState(context.user.store, context.projectId, {
    cursor: 40,
    serverCursor: 100,
    lastSyncedAt: null,
  });

  await renderScreen(<FirstSyncNotice />, context);

  const progressBar = await screen.findByRole('progressbar', { name: /^Partly downloaded/ });
  expect(progressBar).toHaveAccessibilityValue({ now: 40 });
});

test('a link to an unknown project says that it is not available', async () => {
  jest.mocked(useLocalSearchParams).mockReturnValue({ projectId: 'unknown' });

  await renderScreen(<ProjectLayout />, await createScreenContext());

  expect(await screen.findByText('This project is no longer available')).toBeOnTheScreen();
});
