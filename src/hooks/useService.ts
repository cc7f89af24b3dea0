import { createContext, useContext } from 'react';
import type { ServiceResolver, ServiceToken } from '../application/ServiceToken';

export const ServiceContext = createContext<ServiceResolver | null>(null);

/** The one way from a hook to a use case or another service. */
export function useService<Service>(token: ServiceToken<Service>): Service {
  const resolveService = useContext(ServiceContext);
  if (!resolveService) {
    throw new Error('useService needs a ServiceContext above it');
  }
  return resolveService(token);
}
