// Must be the first import, or Fast Refresh does not start.
import '@expo/metro-runtime';

import { createBrowserDevice } from '@/dev/fakes/browserDevice';
import { installNetworkSwitch } from '@/dev/fakes/networkSwitch';
import { installPreviewApi } from '@/dev/preview/previewApi';
import { renderShell, renderSystemBars, shouldShowShell } from '@/dev/preview/renderPreview';
import { registerApp } from '@/registerApp';

async function startApp(): Promise<void> {
  const device = await createBrowserDevice();
  installNetworkSwitch(device.config.apiUrl);
  installPreviewApi();
  renderSystemBars();
  registerApp(device);
}

if (shouldShowShell()) {
  renderShell();
} else {
  void startApp();
}
