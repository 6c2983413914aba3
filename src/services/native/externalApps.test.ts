import { createExternalApps } from './externalApps';

const createLibraries = () => ({
  linking: { openURL: jest.fn(), openSettings: jest.fn() },
  share: { share: jest.fn() },
});

test.each([
  ['ios', 'https://maps.apple.com/?daddr=-34.9,-56.15&dirflg=d'],
  ['android', 'geo:-34.9,-56.15?q=-34.9,-56.15'],
] as const)('directions on %s open %s', async (platform, expectedUrl) => {
  const libraries = createLibraries();
  const externalApps = createExternalApps({ ...libraries, platform });

  await externalApps.openDirections({ lat: -34.9, lng: -56.15 });

  expect(libraries.linking.openURL).toHaveBeenCalledWith(expectedUrl);
});

test('text is shared as a message, which both platforms accept', async () => {
  const libraries = createLibraries();

  await createExternalApps({ ...libraries, platform: 'ios' }).shareText('Hi');

  expect(libraries.share.share).toHaveBeenCalledWith({ message: 'Hi' });
});
