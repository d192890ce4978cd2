import '@shopify/flash-list/jestSetup';
import 'react-native-gesture-handler/jestSetup';
import { closeDatabase } from '@/shared/db';
import { camera } from './camera';
import { setClock } from './clock';
import { device } from './device';
import { notifications } from './notifications';
import { transfers } from './transfers';

jest.mock('../../node_modules/expo-sqlite/build/ExpoSQLite', () => jest.requireActual('./sqlite'));
jest.mock('../../node_modules/expo-sqlite/build/SQLiteDevToolsClient', () => ({
  registerDatabaseForDevToolsAsync() {},
  unregisterDatabaseForDevToolsAsync() {},
}));
jest.mock('expo-file-system', () => jest.requireActual('./file-system'));
jest.mock('expo-image-picker', () => jest.requireActual('./camera').imagePicker);
jest.mock('expo-image-manipulator', () => jest.requireActual('./camera').imageManipulator);
jest.mock('expo-sharing', () => jest.requireActual('./transfers'));
jest.mock('expo-document-picker', () => jest.requireActual('./transfers'));
jest.mock('expo-notifications', () => jest.requireActual('./notifications').expoNotifications);
jest.mock('expo-image', () => jest.requireActual('./views').expoImage);
jest.mock(
  '@react-native-community/datetimepicker',
  () => jest.requireActual('./views').dateTimePicker,
);
jest.mock('react-native/Libraries/Modal/Modal', () => jest.requireActual('./views').modal);
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock(
  '../../node_modules/react-native-gesture-handler/lib/module/handlers/gestures/installUIRuntimeBindings',
  () => ({ installUIRuntimeBindings() {} }),
);

// The sheet library prints these when it has no native views to measure.
const SHEET_NOISE = /Dependencies should only be used on the web|scrollable node handle/;
const { warn } = console;
console.warn = (...parts) => SHEET_NOISE.test(parts[0]) || warn(...parts);

// An unexpected error in the console fails the test that caused it.
let consoleErrors;

beforeEach(() => {
  setClock('2026-06-10T12:10:00', 'UTC');
  for (const part of [device, camera, notifications, transfers]) part.reset();
  consoleErrors = jest.spyOn(console, 'error').mockImplementation(() => {});
  consoleErrors.mockClear();
});

afterEach(async () => {
  device.before = null;
  await closeDatabase();
  device.remove();
  // Real timers fire between a test's steps, which React reports.
  const unexpected = consoleErrors.mock.calls.filter(
    ([message]) => !String(message).includes('act('),
  );
  if (unexpected.length > 0) throw new Error(`console.error: ${unexpected[0].join(' ')}`);
});
