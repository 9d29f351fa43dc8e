import { act, screen, waitFor } from '@testing-library/react-native';

import { Text } from '@/components/ui';
import { findLocalPath } from '@/db/queries/localFiles';
import type { Document } from '@/db/types';
import { pressButton } from '@/dev/testing/interactions';
import { createRemoteDocument } from '@/dev/testing/remoteDocuments';
import { createScreenContext, renderScreen } from '@/dev/testing/renderScreen';
import { LARGE_FILE_BYTES } from '@/domain/transfers';

import { DownloadGate } from './DownloadGate';

async function setUpDocument(fields?: Partial<Document>) {
  const context = await createScreenContext('viewer');
  const document = await createRemoteDocument(context, fields);
  const gate = <DownloadGate document={document}>{() => <Text>Preview</Text>}</DownloadGate>;
  return { ...context, document, renderGate: () => renderScreen(gate, context) };
}

test('shows progress until the file has arrived', async () => {
  const { server, renderGate } = await setUpDocument();
  const response = Promise.withResolvers<void>();
  server.injectFault('GET /files/', { delayUntil: response.promise });
  await renderGate();
  await screen.findByLabelText('Downloading');

  await act(() => response.resolve());

  expect(await screen.findByText('Preview')).toBeOnTheScreen();
});

test('offers the download again after it was cancelled', async () => {
  const { server, renderGate } = await setUpDocument();
  const response = Promise.withResolvers<void>();
  server.injectFault('GET /files/', { delayUntil: response.promise });
  await renderGate();

  await pressButton('Cancel');
  await act(() => response.resolve());

  expect(await screen.findByRole('button', { name: /^Download/ })).toBeOnTheScreen();
});

test('downloads a large file on mobile data only on request', async () => {
  const { device, server, renderGate } = await setUpDocument({ sizeBytes: LARGE_FILE_BYTES + 1 });
  device.controls.setNetwork('cellular');
  await renderGate();
  await screen.findByText(/mobile data/);
  expect(server.listRequests('GET /files/')).toEqual([]);

  await pressButton(/^Download/);

  expect(await screen.findByText('Preview')).toBeOnTheScreen();
});

test('downloads as soon as the signal returns', async () => {
  const { device, renderGate } = await setUpDocument();
  device.controls.setNetwork('none');
  await renderGate();
  await screen.findByText('Not on this phone yet');

  await act(() => device.controls.setNetwork('wifi'));

  expect(await screen.findByText('Preview')).toBeOnTheScreen();
});

test('downloads a file requested without a signal after its screen was left', async () => {
  const { device, user, document, renderGate } = await setUpDocument();
  device.controls.setNetwork('none');
  await renderGate();
  await pressButton('Download later');
  await screen.findByText(/is then kept offline/);

  await screen.unmount();
  device.controls.setNetwork('wifi');

  await waitFor(() => expect(findLocalPath(user.db, document.fileRef)).not.toBeNull());
});

test("says when the sender's phone has not uploaded the file yet", async () => {
  const { renderGate } = await setUpDocument({ isUploaded: false });

  await renderGate();

  expect(await screen.findByText('Still being uploaded')).toBeOnTheScreen();
});
