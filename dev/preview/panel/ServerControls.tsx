import axios from 'axios';
import { useState, type ReactElement } from 'react';

const PROVIDER_MODES = { Succeed: 'succeed', Slow: 'slow', Refuse: 'refuse' };
const CLOCK_STEP_SECONDS = { '10 min': 600, '1 hour': 3600, '24 hours': 86_400 };

export function ServerControls({ apiUrl }: { apiUrl: string }): ReactElement {
  const [statusText, setStatusText] = useState('These two apply to every tab.');

  function reportResult(request: Promise<unknown>, successText: string): void {
    request.then(
      () => setStatusText(successText),
      (error: Error) => setStatusText(`Request to ${apiUrl} failed: ${error.message}`),
    );
  }

  const setProviderMode = (mode: string): void =>
    reportResult(
      axios.put(`${apiUrl}/dev/mobile-money`, { mode }),
      `Provider mode is now "${mode}".`,
    );

  const advanceClock = (label: string, seconds: number): void =>
    reportResult(
      axios.post(`${apiUrl}/dev/clock/advance`, { seconds }),
      `Clock advanced by ${label}.`,
    );

  return (
    <>
      <section>
        <h2>Mobile money</h2>
        <div className="actions">
          {Object.entries(PROVIDER_MODES).map(([label, mode]) => (
            <button key={mode} className="control" onClick={() => setProviderMode(mode)}>
              {label}
            </button>
          ))}
        </div>
      </section>
      <section>
        <h2>Server clock</h2>
        <div className="actions">
          {Object.entries(CLOCK_STEP_SECONDS).map(([label, seconds]) => (
            <button key={label} className="control" onClick={() => advanceClock(label, seconds)}>
              +{label}
            </button>
          ))}
        </div>
        <p role="status">{statusText}</p>
      </section>
    </>
  );
}
