import { createContext, useContext, type ReactElement, type ReactNode } from 'react';

import type { DeviceServices } from './types/DeviceServices';

const DeviceServicesContext = createContext<DeviceServices | null>(null);

interface DeviceServicesProviderProps {
  services: DeviceServices;
  children: ReactNode;
}

export function DeviceServicesProvider({
  services,
  children,
}: DeviceServicesProviderProps): ReactElement {
  return <DeviceServicesContext value={services}>{children}</DeviceServicesContext>;
}

export function useDeviceServices(): DeviceServices {
  const services = useContext(DeviceServicesContext);
  if (services === null) {
    throw new Error('useDeviceServices was called outside DeviceServicesProvider');
  }
  return services;
}
