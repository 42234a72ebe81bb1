import './frames.css';

import { useRef, useState, type ReactElement } from 'react';

import type { PreviewControls } from '../browser/browserDevice';

const SCREEN_SIZES = { phone: [390, 844], tablet: [820, 1180] } as const;
const MAX_FRAME_WIDTH = 640;

/** The preview's front page: two devices, each in a frame with its own storage. */
export function DeviceFrames(): ReactElement {
  return (
    <main className="preview">
      <h1>Scorelark preview</h1>
      <p>
        On one phone choose <b>Be the display</b>. On the other choose <b>Be the controller</b>,
        start a match and type the passcode.
      </p>
      <div className="devices">
        <DeviceFrame name="Gym display" />
        <DeviceFrame name="Referee phone" />
      </div>
    </main>
  );
}

function DeviceFrame({ name }: { name: string }): ReactElement {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const [toggles, setToggles] = useState({
    Rotate: false,
    Tablet: false,
    'Wi-Fi off': false,
    'Deny permissions': false,
    'Storage full': false,
  });
  const getControls = (): PreviewControls | undefined => frameRef.current?.contentWindow?.preview;

  function applyToggles(nextToggles: typeof toggles): void {
    setToggles(nextToggles);
    getControls()?.setWifi(!nextToggles['Wi-Fi off']);
    getControls()?.setStorageFull(nextToggles['Storage full']);
    if (nextToggles['Deny permissions'] || toggles['Deny permissions']) {
      getControls()?.setPermissionsDenied(nextToggles['Deny permissions']);
    }
  }

  const [shortSide, longSide] = SCREEN_SIZES[toggles.Tablet ? 'tablet' : 'phone'];
  const [width, height] = toggles.Rotate ? [longSide, shortSide] : [shortSide, longSide];
  const scale = Math.min(
    1,
    MAX_FRAME_WIDTH / width,
    Math.max(480, window.innerHeight - 220) / height,
  );
  return (
    <section aria-label={name}>
      <div className="controls">
        {Object.entries(toggles).map(([label, isOn]) => (
          <button
            key={label}
            aria-pressed={isOn}
            onClick={() => applyToggles({ ...toggles, [label]: !isOn })}
          >
            {label}
          </button>
        ))}
        <button onClick={() => getControls()?.restart()}>Restart app</button>
        <button onClick={() => getControls()?.loadSampleMatches()}>Load sample matches</button>
        <button onClick={() => getControls()?.wipe()}>Wipe</button>
      </div>
      <div className="frame" style={{ width: width * scale, height: height * scale }}>
        <iframe
          ref={frameRef}
          title={name}
          src={`/?${new URLSearchParams({ device: name })}`}
          style={{ width, height, transform: `scale(${scale})` }}
          onLoad={() => applyToggles(toggles)}
        />
      </div>
    </section>
  );
}
