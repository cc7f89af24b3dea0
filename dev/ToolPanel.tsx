import { useState, type ReactElement } from 'react';
import type { AppPorts } from '../src/infrastructure/AppPorts';
import { eraseEverything } from './browserPorts';
import { loadSamples } from './samples/loadSamples';
import { switches, switchLabels, type SwitchName } from './switches';

/** The panel beside the phone. */
export function ToolPanel({ ports }: { ports: AppPorts }): ReactElement {
  const [busy, setBusy] = useState(false);
  const [failure, setFailure] = useState('');
  const thenRestart = (job: Promise<void>): void => {
    setBusy(true);
    job.then(
      () => location.reload(),
      (error: Error) => {
        setBusy(false);
        setFailure(error.message);
      },
    );
  };
  return (
    <aside aria-label="Development tools">
      <h2>Development tools</h2>
      <button disabled={busy} onClick={() => thenRestart(loadSamples(ports))}>
        Load sample data
      </button>
      <button disabled={busy} onClick={() => thenRestart(eraseEverything())}>
        Erase everything
      </button>
      {(Object.keys(switchLabels) as SwitchName[]).map(name => (
        <label key={name}>
          <input
            id={name}
            type="checkbox"
            onChange={({ target }) => (switches[name] = target.checked)}
          />
          {switchLabels[name]}
        </label>
      ))}
      {failure && <p role="alert">{failure}</p>}
    </aside>
  );
}
