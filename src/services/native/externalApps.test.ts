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

const openRejectedUrl = (platform: 'ios' | 'android', url: string) => {
  const libraries = createLibraries();
  libraries.linking.openURL.mockRejectedValue(new Error('Unable to open URL'));
  return createExternalApps({ ...libraries, platform }).openUrl(url);
};

test('on iOS, canceling the call prompt is not an error', async () => {
  await expect(openRejectedUrl('ios', 'tel:+1555')).resolves.toBeUndefined();
});

test.each([
  ['android', 'tel:+1555'],
  ['ios', 'mailto:ana@example.com'],
] as const)(
  'on %s, %s rejects without an app for it',
  async (platform, url) => {
    await expect(openRejectedUrl(platform, url)).rejects.toThrow('Unable');
  },
);
