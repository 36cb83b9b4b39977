import { createContext, useContext } from 'react';

import type { AppServices } from './createAppServices';

export const AppServicesContext = createContext<AppServices | undefined>(undefined);

export function useAppServices(): AppServices {
  const services = useContext(AppServicesContext);
  if (!services) throw new Error('useAppServices requires an AppServicesContext provider');
  return services;
}
