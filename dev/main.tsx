import './page.css';

import { createRoot } from 'react-dom/client';

import { App } from '@ui/app/App';

import { createBrowserDevice } from './browser/browserDevice';
import { enableSheetKeyboard } from './browser/sheetKeyboard';
import { DeviceFrames } from './frames/DeviceFrames';

const parameters = new URLSearchParams(window.location.search);
const deviceName = parameters.get('device');
const root = createRoot(document.getElementById('root')!);

if (deviceName) {
  const { services, controls } = createBrowserDevice({
    deviceName,
    networkName: parameters.get('network') ?? '',
    firstPasscode: parameters.get('passcode'),
  });
  window.preview = controls;
  enableSheetKeyboard();
  // A phone has its fonts at launch, and the board measures text once.
  Promise.all([...document.fonts].map(font => font.load())).then(() =>
    root.render(<App services={services} />),
  );
} else {
  root.render(<DeviceFrames />);
}
