import { registerRootComponent } from 'expo';

import type { Device } from '@/device/types';
import { ServicesContext } from '@/hooks/useServices';
import { Routes } from '@/Routes';
import { createServices } from '@/services/createServices';

/** Creates the services outside React, because a background launch renders no component. */
export function registerApp(device: Device): void {
  const contextValue = { device, services: createServices(device) };

  registerRootComponent(function App() {
    return (
      <ServicesContext value={contextValue}>
        <Routes />
      </ServicesContext>
    );
  });
}
