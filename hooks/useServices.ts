import { createContext, use } from 'react';
import { useStore } from 'zustand';

import type { Device } from '@/device/types';
import type { Services } from '@/services/createServices';
import type { UserServices } from '@/services/createUserServices';

import { useLastDefined } from './useLastDefined';

export const ServicesContext = createContext<{ device: Device; services: Services } | null>(null);

function useServicesContext() {
  const value = use(ServicesContext);
  if (!value) throw new Error('ServicesContext has no provider');
  return value;
}

export function useDevice(): Device {
  return useServicesContext().device;
}

export function useServices(): Services {
  return useServicesContext().services;
}

/** For signed-in screens. The value stays available while a screen unmounts after sign-out. */
export function useUserServices(): UserServices {
  const { auth } = useServices();
  const userServices = useLastDefined(useStore(auth.state, (state) => state.userServices));
  if (!userServices) throw new Error('useUserServices requires a signed-in user');
  return userServices;
}
