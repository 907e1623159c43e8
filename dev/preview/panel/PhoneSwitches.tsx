import { useEffect } from 'react';
import { BIOMETRIC_KEY } from '../switches';
import { useSwitch } from '../useSwitch';
import Choice from './Choice';

const PhoneSwitches = () => {
  const offline = useSwitch('offline');
  const delayMs = useSwitch('delayMs');
  const error = useSwitch('error');

  useEffect(() => {
    void fetch('/conditions', {
      method: 'PUT',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify({ offline, delayMs, error }),
    });
  }, [offline, delayMs, error]);

  return (
    <section>
      <h2>Phone and network</h2>
      <Choice
        name="offline"
        label="Network"
        options={{ Online: false, Offline: true }}
      />
      <Choice
        name="delayMs"
        label="Delay"
        options={{ None: 0, '1 s': 1000, '5 s': 5000, '20 s': 20_000 }}
      />
      <Choice
        name="error"
        label="Server error"
        options={{
          None: null,
          'HTTP 401': 'unauthenticated',
          'HTTP 429': 'tooManyRequests',
          'HTTP 500': 'internalError',
        }}
      />
      <Choice
        name="camera"
        label="Camera"
        options={{
          Webcam: 'webcam',
          Pictures: 'pictures',
          Denied: 'denied',
          Broken: 'broken',
        }}
      />
      <Choice
        name="textScale"
        label="Text size"
        options={{ '100%': 1, '130%': 1.3, '160%': 1.6, '200%': 2 }}
      />
      <Choice
        name="sensor"
        label="Biometrics"
        options={{ Fingerprint: 'fingerprint', Face: 'face', None: null }}
      />
      <button
        className="action"
        onClick={() => localStorage.removeItem(BIOMETRIC_KEY)}
      >
        Add a new finger, which voids the key
      </button>
    </section>
  );
};

export default PhoneSwitches;
