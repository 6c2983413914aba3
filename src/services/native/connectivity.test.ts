import { createConnectivity } from './connectivity';

const setUpConnectivity = () => {
  const netInfo = { configure: jest.fn(), addEventListener: jest.fn() };
  const connectivity = createConnectivity(netInfo, 'https://api.example.com');
  return { netInfo, connectivity };
};

test('reachability is checked against our own server', () => {
  const { netInfo } = setUpConnectivity();

  expect(netInfo.configure.mock.lastCall[0]).toMatchObject({
    reachabilityUrl: 'https://api.example.com/health',
    useNativeReachability: false,
  });
});

test.each([
  [{ isConnected: true, isInternetReachable: true }, true],
  [{ isConnected: null, isInternetReachable: null }, true],
  [{ isConnected: true, isInternetReachable: false }, false],
  [{ isConnected: false, isInternetReachable: null }, false],
])('the state %j is reported as connected=%s', (state, expected) => {
  const { netInfo, connectivity } = setUpConnectivity();
  const listener = jest.fn();
  connectivity.subscribe(listener);

  netInfo.addEventListener.mock.lastCall[0](state);

  expect(listener).toHaveBeenCalledWith(expected);
});
