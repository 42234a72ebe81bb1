import { format } from 'node:util';
import { AppState, type AppStateStatus, DeviceEventEmitter, Platform } from 'react-native';

const APP_STATE_EVENT = 'fakeAppStateChange';

export function setPlatform(platform: 'ios' | 'android') {
  jest.replaceProperty(Platform, 'OS', platform);
}

export function setAndroidApiLevel(apiLevel: number, model = 'Pixel 8') {
  setPlatform('android');
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
  const constants = { ...Platform.constants, Model: model };
  jest.spyOn(Platform, 'constants', 'get').mockReturnValue(constants);
}

/** Returns a list that receives each later entry of the device's log. */
export function captureDeviceLog() {
  const entries: string[] = [];
  jest.spyOn(console, 'error').mockImplementation((...args) => entries.push(format(...args)));
  return entries;
}

/** The preset's AppState mock discards its listeners. This one delivers `setAppState` to them. */
export function installAppState() {
  AppState.currentState = 'active';
  jest
    .mocked(AppState.addEventListener)
    .mockImplementation((_type, listener) =>
      DeviceEventEmitter.addListener(APP_STATE_EVENT, listener),
    );
}

export function setAppState(status: AppStateStatus) {
  AppState.currentState = status;
  DeviceEventEmitter.emit(APP_STATE_EVENT, status);
}

/** Native events never arrive during the call that causes them. */
export function emitNativeEvent(eventName: string, payload: object) {
  Promise.resolve().then(() => DeviceEventEmitter.emit(eventName, payload));
}

/** Delivers pending native events. Requires fake timers. */
export function flushNativeEvents() {
  return jest.advanceTimersByTimeAsync(0);
}

/** Advances fake timers by `durationMs`, then settles like `promise`. */
export async function settleAfter<T>(promise: Promise<T>, durationMs: number) {
  promise.catch(() => {});
  await jest.advanceTimersByTimeAsync(durationMs);
  return promise;
}
