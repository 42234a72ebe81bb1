import { captureDeviceLog } from '../../../test/nativeFakes/reactNative';
import { logger } from './logger';

const ENTRY = 'saveMatch failed: Error ENOSPC';

const logEntries = captureDeviceLog();
const reportException = jest.fn();

// Sets up the console as React Native does in a release build.
beforeAll(() => {
  jest.doMock('react-native/Libraries/Core/NativeExceptionsManager', () => ({
    default: { reportException },
  }));
  jest.replaceProperty(globalThis, '__DEV__', false);
  jest
    .requireActual('react-native/Libraries/Core/ExceptionsManager')
    .default.installConsoleErrorReporter();
  logger.writeEntry(ENTRY);
});

it("writes the entry to the device's log", () => {
  expect(logEntries).toEqual([ENTRY]);
});

it('reports the entry to React Native as non-fatal', () => {
  expect(reportException.mock.calls).toMatchObject([[{ isFatal: false }]]);
});
