import type { Linking, PlatformOSType, Share } from 'react-native';

import type { ExternalApps } from '../deviceServices';

interface ExternalAppLibraries {
  linking: Pick<typeof Linking, 'openURL' | 'openSettings'>;
  share: Pick<typeof Share, 'share'>;
  platform: PlatformOSType;
}

export const createExternalApps = ({
  linking,
  share,
  platform,
}: ExternalAppLibraries): ExternalApps => ({
  async openUrl(url) {
    try {
      await linking.openURL(url);
    } catch (error) {
      // iOS asks before it dials, and reports Cancel as a failure.
      const isCanceledCall = platform === 'ios' && url.startsWith('tel:');
      if (!isCanceledCall) {
        throw error;
      }
    }
  },

  // A geo: address lets an Android user choose among the installed navigation apps.
  openDirections: ({ lat, lng }) =>
    linking.openURL(
      platform === 'ios'
        ? `https://maps.apple.com/?daddr=${lat},${lng}&dirflg=d`
        : `geo:${lat},${lng}?q=${lat},${lng}`,
    ),

  openAppSettings: () => linking.openSettings(),

  async shareText(message) {
    await share.share({ message });
  },
});
