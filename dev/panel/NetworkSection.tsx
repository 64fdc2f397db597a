// Sets how the fake servers answer, and lists the requests that the app has made.
import type { ReactElement } from 'react';
import { useDeviceActivity } from '../browser/deviceState';
import { FAKE_AI_KEY } from '../fakeAi';
import { SettingSelect } from './SettingControls';

export function NetworkSection(): ReactElement {
  const requests = useDeviceActivity((activity) => activity.requests);
  return (
    <section>
      <h3>Simulated network</h3>
      <SettingSelect
        name="pageMode"
        label="Web pages"
        optionLabels={{ answer: 'Fixed HTML', timeout: 'Time out' }}
      />
      <SettingSelect
        name="aiMode"
        label="Fake AI"
        optionLabels={{ answer: 'Answer', refuse: 'Refuse', slow: 'Slow', offline: 'Offline' }}
      />
      <label className="dev-field">
        AI test key
        <input readOnly value={FAKE_AI_KEY} onFocus={(event) => event.target.select()} />
      </label>
      <h3>Requests ({requests.length})</h3>
      {requests.length === 0 ? (
        <small>The app has made no request since it started.</small>
      ) : (
        <ol className="dev-requests" aria-label="Requests">
          {requests.map(({ method, url, body }, index) => (
            <li key={index}>
              <details>
                <summary>
                  <b>{method}</b> {url}
                </summary>
                {body ?? 'No body'}
              </details>
            </li>
          ))}
        </ol>
      )}
    </section>
  );
}
