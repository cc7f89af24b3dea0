import { flushSync } from 'react-dom';
import { createRoot } from 'react-dom/client';
import { assembleServices } from '../../src/app/assembleServices';
import { EaselStage } from '../../src/components';
import { ServiceContext } from '../../src/hooks';
import type { AppPorts } from '../../src/infrastructure/AppPorts';
import { SampleClock } from './SampleClock';
import { seedSampleData } from './seedSampleData';

/** Seeds the stores through a second set of services. The page must be reloaded afterwards. */
export async function loadSamples(ports: AppPorts): Promise<void> {
  const clock = new SampleClock(ports.now());
  const services = assembleServices({
    ...ports,
    now: () => clock.getTime(),
    mail: { compose: async () => 'sent' },
  });
  const root = createRoot(document.getElementById('sample-capture')!);
  flushSync(() =>
    root.render(
      <ServiceContext.Provider value={services}>
        <EaselStage />
      </ServiceContext.Provider>,
    ),
  );
  try {
    await seedSampleData(services, clock);
  } finally {
    root.unmount();
  }
}
