import { NativeModules } from 'react-native';

const DSN = 'https://0123abcd@sentry.example.com/1';

const nativeSdk = {
  initNativeSdk: jest.fn(async (_options: object) => true),
  captureEnvelope: jest.fn(async (_base64Envelope: string) => true),
  fetchNativeRelease: async () => ({ id: 'app.zwara.guide', version: '1.0.0', build: '1' }),
  fetchNativeSdkInfo: async () => null,
  fetchModules: async () => null,
  fetchNativeDeviceContexts: async () => ({
    user: { id: 'installation-id' },
    contexts: { device: { id: 'installation-id' }, app: { device_app_hash: 'installation-id' } },
    breadcrumbs: [{ category: 'http', data: { url: 'https://photos.example.com/sidra.jpg' } }],
  }),
  addBreadcrumb: jest.fn(),
  disableNativeFramesTracking: jest.fn(),
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  setContext: jest.fn(),
  setTag: jest.fn(),
};

// Only the native SDK is replaced. The JavaScript SDK reads it on import.
NativeModules.RNSentry = nativeSdk;
// Outside Hermes, the SDK would replace the global Promise with a polyfill.
Object.assign(globalThis, {
  HermesInternal: { hasPromise: () => true, enablePromiseRejectionTracker: jest.fn() },
});
jest.useFakeTimers();
const Sentry: typeof import('@sentry/react-native') = require('@sentry/react-native');
const {
  reportCrash,
  startCrashReports,
}: typeof import('@/services/crash-reports') = require('@/services/crash-reports');

/** Returns the text of everything that reporting `error` hands to the native SDK. */
async function captureReport(error: unknown): Promise<string> {
  reportCrash(error);
  await jest.advanceTimersByTimeAsync(1000);
  return nativeSdk.captureEnvelope.mock.calls
    .map(([envelope]) => Buffer.from(envelope, 'base64').toString())
    .join('\n');
}

beforeEach(() => {
  jest.clearAllMocks();
  // A development build would ask Metro to symbolicate each stack trace.
  jest.replaceProperty(globalThis as typeof globalThis & { __DEV__: boolean }, '__DEV__', false);
  Sentry.getCurrentScope().setClient(undefined);
});

test.each([undefined, ''])('nothing is sent when the DSN is %p', async (dsn) => {
  startCrashReports(dsn);

  expect(await captureReport(new Error('Render failed'))).toBe('');
  expect(nativeSdk.initNativeSdk).not.toHaveBeenCalled();
});

describe('with a DSN', () => {
  beforeEach(() => startCrashReports(DSN));

  test('a crash is sent with its message', async () => {
    const report = await captureReport(new TypeError("Cannot read property 'hours' of undefined"));

    expect(report).toContain(`"value":"Cannot read property 'hours' of undefined"`);
  });

  test('the native SDK is told to send only crashes', () => {
    expect(nativeSdk.initNativeSdk.mock.lastCall?.[0]).toMatchObject({
      enableAutoSessionTracking: false,
      enableAppHangTracking: false,
      enableWatchdogTerminationTracking: false,
      enableAutoPerformanceTracing: false,
      sendClientReports: false,
      sendDefaultPii: false,
      maxBreadcrumbs: 0,
    });
  });

  test('a report has no user or device id', async () => {
    const report = await captureReport(new Error('Render failed'));

    expect(report).toContain('Render failed');
    expect(report).not.toContain('installation-id');
  });

  test('a report has no breadcrumb from JavaScript or from the native SDK', async () => {
    Sentry.addBreadcrumb({ message: 'Searched for machboos' });

    const report = await captureReport(new Error('Render failed'));

    expect(report).toContain('Render failed');
    expect(report).not.toMatch(/machboos|sidra/);
  });

  test('a thrown object is reported without its values', async () => {
    const report = await captureReport({ savedPlaceId: 'sidra' });

    expect(report).toContain('savedPlaceId');
    expect(report).not.toContain('sidra');
  });

  test('the cause of an error is redacted too', async () => {
    const cause = new Error('Could not open tel:+96522223333');

    const report = await captureReport(new Error('Call failed', { cause }));

    expect(report).toContain('Could not open [redacted]');
    expect(report).not.toContain('96522223333');
  });

  test.each([
    ['a position', 'No district at 29.3331,48.0762', 'No district at [redacted],[redacted]'],
    ['a maps URL', 'Could not open geo:0,0?q=29.3,48.1(Sidra Cafe)', 'Could not open [redacted]'],
    ['a web URL', 'Could not open https://wa.me/96522223333', 'Could not open [redacted]'],
    ['an app link', 'Could not open zwara://place/sidra', 'Could not open [redacted]'],
    ['a place route', 'No route for /place/sidra', 'No route for [redacted]'],
    ['a query', 'No route for /results?query=lamb machboos', 'No route for [redacted]'],
    ['saved places', 'Could not store [{"placeId":"sidra"}]', 'Could not store [redacted]'],
  ])('%s in a message is redacted', async (_description, message, expectedMessage) => {
    const report = await captureReport(new Error(message));

    expect(report).toContain(`"value":"${expectedMessage}"`);
  });
});
