import { createServiceToken } from '../src/application/ServiceToken';

/** Gives sample data, benchmarks and tests the stores and ports, which the app's screens never get. */
export const coreToken = createServiceToken('core', core => core);
