import { createContext, useContext } from 'react';
import type { ServiceLookup, Services } from '../app/assembleServices';

export const ServiceContext = createContext<ServiceLookup | null>(null);

/** The one way from a hook to the ports, the stores and each feature's use cases. */
export function useService<Name extends keyof Services>(name: Name): Services[Name] {
  const lookUp = useContext(ServiceContext);
  if (!lookUp) {
    throw new Error('useService needs a ServiceContext above it');
  }
  return lookUp(name);
}
