import { resolveApiUrl } from './apiUrl';

test.each([
  ['the iOS simulator', 'localhost'],
  ['the Android emulator', '10.0.2.2'],
  ['a phone on the local network', '192.168.1.20'],
])('%s uses the API on the machine that runs Metro', (_device, host) => {
  const bundleUrl = `http://${host}:8081/index.bundle?platform=ios`;

  expect(resolveApiUrl({ configuredUrl: undefined, bundleUrl })).toBe(
    `http://${host}:8000`,
  );
});

test('a configured address is used without its trailing slash', () => {
  const apiUrl = resolveApiUrl({
    configuredUrl: 'https://api.example.com/',
    bundleUrl: 'http://localhost:8081/index.bundle',
  });

  expect(apiUrl).toBe('https://api.example.com');
});

test('an embedded bundle needs a configured address', () => {
  const bundleUrl = 'assets://index.android.bundle';

  expect(() => resolveApiUrl({ configuredUrl: '', bundleUrl })).toThrow(
    'VANWARD_API_URL',
  );
});
