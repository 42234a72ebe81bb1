import { flushSync } from 'react-dom';
import { createRoot } from 'react-dom/client';

import { createAppContext } from '@state/context';
import { rootReducer } from '@state/rootReducer';
import { createAppStore } from '@state/store';
import { AppView } from '@ui/app/AppView';
import { createI18n } from '@ui/shared/i18n/createI18n';

import { createBrowserDevice } from '../../../dev/browser/browserDevice';
import { createKeyValueFileSystem } from '../../../dev/standIns/keyValueFileSystem';
import { createMemoryKeyValueStore } from '../../../dev/standIns/memoryKeyValueStore';

/** The slices that follow from storage and taps. The others come from peers and the system. */
const OWN_SLICES = ['app', 'settings', 'scoring'];
const PHOTO_BASE64 = document.createElement('canvas').toDataURL('image/jpeg').split(',')[1];

const preview = createBrowserDevice({ deviceName: '', networkName: '', firstPasscode: null });
const waitForever = () => new Promise(() => {});
const subscribeToNothing = () => () => {};

function createManualTime(startMs) {
  const timers = new Set();
  let elapsedMs = 0;
  return {
    getWallTimeMs: () => startMs + elapsedMs,
    getMonotonicTimeMs: () => elapsedMs,
    startTimer(callback, delayMs) {
      const timer = { callback, dueAt: elapsedMs + delayMs };
      timers.add(timer);
      return () => timers.delete(timer);
    },
    advance(durationMs) {
      elapsedMs += durationMs;
      const dueTimers = [...timers].filter(({ dueAt }) => dueAt <= elapsedMs);
      flushSync(() => dueTimers.forEach(timer => timers.delete(timer) && timer.callback()));
    },
  };
}

/** Returns the entries of the preview's localStorage that belong to one of its stores. */
function readEntries(storage, storeName) {
  const prefix = new RegExp(`^scorelark/[^/]+/${storeName}`);
  return new Map(
    Object.entries(storage)
      .filter(([key]) => prefix.test(key))
      .map(([key, value]) => [key.replace(prefix, ''), value]),
  );
}

/** Starts the app on a recording's storage, in memory, with no network and with time stopped. */
export function startApp({ storage, nowMs, languageTags, deviceName }) {
  const entryMaps = ['store/', 'deviceOnly/', 'files'].map(name => readEntries(storage, name));
  const [keyValueStore, deviceOnlyStore, documents] = entryMaps.map(createMemoryKeyValueStore);
  const time = createManualTime(nowMs);
  const systemCalls = [];
  const recordCall = (name, result) => async () => systemCalls.push(name) && result;
  const context = createAppContext({
    ...preview.services,
    keyValueStore,
    deviceOnlyStore,
    time,
    files: createKeyValueFileSystem(documents, createMemoryKeyValueStore()),
    sockets: { listen: waitForever, connect: waitForever },
    discovery: { advertise: waitForever, checkAccess: waitForever, browse: subscribeToNothing },
    network: { subscribe: subscribeToNothing },
    sound: { playSound() {} },
    photoPicker: { pickPhoto: recordCall('pickPhoto', { status: 'picked', base64: PHOTO_BASE64 }) },
    pdf: { renderPdf: recordCall('renderPdf', waitForever()) },
    share: { shareFile: recordCall('shareFile') },
    system: {
      ...preview.services.system,
      getLanguageTags: () => languageTags,
      getDefaultDeviceName: () => deviceName,
      openSettings: recordCall('openSettings'),
    },
  });
  const store = createAppStore(context);
  store.replaceReducer((state, action) =>
    action.type === 'replay/slicesSet'
      ? { ...state, ...action.slices }
      : rootReducer(state, action),
  );
  const root = createRoot(document.getElementById('root'));
  const translator = createI18n(languageTags);
  flushSync(() => root.render(<AppView runtime={{ context, store, translator }} />));

  return {
    time,
    getMatch: () => store.getState().scoring.snapshot?.match,
    /** Everything that the app has stored or asked of the system, as a list of strings. */
    listEffects: () => [...entryMaps.flatMap(entries => [...entries.values()]), ...systemCalls],
    /** Gives the app the link and system state that the recorded device had. */
    setExternalState(state) {
      // An equal slice keeps its identity, since screens react to a new one.
      const entries = Object.entries(state)
        .filter(([name]) => !OWN_SLICES.includes(name))
        .filter(
          ([name, slice]) => JSON.stringify(slice) !== JSON.stringify(store.getState()[name]),
        );
      flushSync(() =>
        store.dispatch({ type: 'replay/slicesSet', slices: Object.fromEntries(entries) }),
      );
    },
    stop() {
      root.unmount();
      store.stop();
    },
  };
}
