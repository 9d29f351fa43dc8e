import { act, screen } from '@testing-library/react-native';
import { toast } from 'sonner-native';

import { findRow } from '@/db/rows';
import { fillField, pressButton } from '@/dev/testing/interactions';
import { renderScreen } from '@/dev/testing/renderScreen';
import { createTaskContext } from '@/dev/testing/taskScreens';

import { ReviewScreen } from './ReviewScreen';

async function openReviewList(report = {}) {
  const context = await createTaskContext('manager');
  const { user, projectId, taskId } = context;
  const id = user.writer.create('fieldReport', projectId, { taskId, note: 'Dug', ...report });
  await user.sync.syncNow();
  await renderScreen(<ReviewScreen />, context);
  return { findReport: () => findRow(user.db, 'fieldReport', id) };
}

test('approves a report', async () => {
  const { findReport } = await openReviewList();
  await pressButton('Approve');
  await screen.findByText('Nothing to review');
  expect(findReport()?.reviewState).toBe('approved');
});

test('takes an approval back with Undo', async () => {
  const { findReport } = await openReviewList();
  await pressButton('Approve');
  await screen.findByText('Nothing to review');
  const undo = jest.mocked(toast.success).mock.lastCall?.[1]?.action as { onClick(): void };
  await act(() => undo.onClick());
  expect(await screen.findByText('Dug')).toBeOnTheScreen();
  expect(findReport()?.reviewState).toBe('pending');
});

test('returns a report with its reason', async () => {
  const { findReport } = await openReviewList();
  await pressButton('Return');
  await fillField('What needs correcting?', 'Measure again');
  await pressButton('Return to author');
  await screen.findByText('Nothing to review');
  expect(findReport()).toMatchObject({ reviewState: 'returned', reviewNote: 'Measure again' });
});

test('does not return a report without a reason', async () => {
  const { findReport } = await openReviewList();
  await pressButton('Return');
  await pressButton('Return to author');
  await screen.findByRole('alert');
  expect(findReport()?.reviewState).toBe('pending');
});

test('says when photos of a report are missing', async () => {
  await openReviewList({ photoCount: 2 });
  expect(await screen.findByText(/2 photos are missing/)).toBeOnTheScreen();
});

test('flags a position less accurate than 50 m', async () => {
  await openReviewList({ lat: 52.6, lon: 9.6, accuracyM: 51 });
  expect(await screen.findByText(/Inaccurate position, ±51\sm/)).toBeOnTheScreen();
});
