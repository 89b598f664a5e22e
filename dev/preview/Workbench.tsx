import { useEffect, useRef, useState } from 'react';
import { serializeConfiguration } from '../../src/domain/configuration';
import { IS_LIVE, type FaultName, type PreviewEnvironment } from './environment';

const FAULT_LABELS: [FaultName, string][] = [
  ['none', 'None'],
  ['delay', 'Delay of 4 s'],
  ['timeout', 'Timeout'],
  ['unreachable', 'Connection refused'],
  ['lostResponse', 'Lost response to a write'],
  ['refusal', '400 on writes'],
  ['serverError', '500 on every request'],
  ['metricsError', '500 on metrics'],
  ['changedCertificate', 'Changed certificate'],
  ['oldVersion', 'Old server version (1.7)'],
];

function FakeServerControls({ platform, servers, setFault }: PreviewEnvironment) {
  const [copiedApiUrl, setCopiedApiUrl] = useState('');
  return (
    <>
      <h2>Sample configurations</h2>
      {servers.map(({ state }) => (
        <div key={state.apiUrl} className="configuration">
          <span>{state.name}</span>
          <input
            readOnly
            aria-label={`${state.name} configuration`}
            value={serializeConfiguration(state)}
          />
          <button
            aria-label={`Copy ${state.name}`}
            onClick={() => {
              platform.writeClipboard(serializeConfiguration(state));
              // The frame is not focused, so the browser denies its own clipboard write.
              navigator.clipboard.writeText(serializeConfiguration(state)).catch(console.info);
              setCopiedApiUrl(state.apiUrl);
            }}
          >
            {copiedApiUrl === state.apiUrl ? 'Copied' : 'Copy'}
          </button>
        </div>
      ))}
      <h2>Server fault</h2>
      {FAULT_LABELS.map(([name, label]) => (
        <label key={name}>
          <input
            type="radio"
            name="fault"
            defaultChecked={name === 'none'}
            onChange={() => setFault?.(name)}
          />
          {label}
        </label>
      ))}
    </>
  );
}

/** The app in a phone-sized frame, with the controls of the fake device beside it. */
export function Workbench() {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const [environment, setEnvironment] = useState<PreviewEnvironment>();

  useEffect(() => {
    const readEnvironment = () => setEnvironment(frameRef.current?.contentWindow?.kalitPreview);
    window.addEventListener('kalit-preview-ready', readEnvironment);
    return () => window.removeEventListener('kalit-preview-ready', readEnvironment);
  }, []);

  /** A browser has no pull to refresh, but returning to the foreground reloads too. */
  function refreshApp() {
    environment?.platform.setForeground(false);
    setTimeout(() => environment?.platform.setForeground(true));
  }

  return (
    <div className="workbench">
      <iframe ref={frameRef} title="Kalit" src="/" />
      <aside>
        <h1>Kalit preview</h1>
        <p>
          {IS_LIVE
            ? 'Requests go to real servers on loopback.'
            : 'The servers are simulated in this page.'}
        </p>
        <h2>Reset</h2>
        <nav>
          <a href="/?scenario=fresh">Fresh install</a>
          {!IS_LIVE && <a href="/?scenario=samples">Samples</a>}
          {!IS_LIVE && <a href="/?scenario=large">2,000 keys</a>}
        </nav>
        <h2>Device</h2>
        <label>
          <input
            type="checkbox"
            onChange={event => environment?.platform.setOnline(!event.target.checked)}
          />
          Offline
        </label>
        <button onClick={refreshApp}>Leave the app and return</button>
        {environment && !IS_LIVE && <FakeServerControls {...environment} />}
      </aside>
    </div>
  );
}
