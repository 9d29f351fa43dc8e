import { fireEvent, screen } from '@testing-library/react-native';

import { findRow } from '@/db/rows';
import type { ExportJob } from '@/db/types';
import { createScreenContext, renderScreen } from '@/dev/testing/renderScreen';
import { i18n } from '@/i18n';

import { ExportJobStatus } from './ExportJobStatus';

const { t } = i18n;

async function renderSentJob(serverFields: Partial<ExportJob>) {
  const context = await createScreenContext();
  const { user, projectId } = context;
  const jobId = user.writer.create('export', projectId, { kind: 'geojson' });
  await user.sync.syncNow();
  const job = { ...findRow(user.db, 'export', jobId)!, ...serverFields };
  const onRetry = jest.fn();
  await renderScreen(<ExportJobStatus job={job} title="GeoJSON" onRetry={onRetry} />, context);
  return { onRetry };
}

it('shows the progress of a running job', async () => {
  await renderSentJob({ state: 'running', progress: 40 });

  expect(await screen.findByRole('progressbar')).toHaveAccessibilityValue({ now: 40 });
});

it('names the cause of a failed job', async () => {
  await renderSentJob({ state: 'failed', errorCode: 'interrupted' });

  expect(await screen.findByText(t('errors.interrupted'))).toBeOnTheScreen();
});

it('offers another attempt for a failed job', async () => {
  const { onRetry } = await renderSentJob({ state: 'failed', errorCode: 'interrupted' });

  await fireEvent.press(await screen.findByRole('button', { name: t('common.retry') }));

  expect(onRetry).toHaveBeenCalled();
});
