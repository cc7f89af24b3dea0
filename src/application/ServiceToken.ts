import type { Core } from './Core';

export type ServiceResolver = <Service>(token: ServiceToken<Service>) => Service;

/** Identifies a service and carries its type. Each app creates the service once, on first use. */
export interface ServiceToken<Service> {
  key: symbol;
  /** Absent if the app's wiring provides the service. */
  create?(core: Core, resolve: ServiceResolver): Service;
}

export const createServiceToken = <Service>(
  name: string,
  create?: ServiceToken<Service>['create'],
): ServiceToken<Service> => ({ key: Symbol(name), create });
