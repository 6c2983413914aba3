import { useTranslation } from 'react-i18next';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { MAP_PAGE_HTML } from '../../../map-page/build/mapPage.generated';
import { useDeviceServices } from '../../hooks/useDeviceServices';
import { createThemedStyles, useThemeTokens } from '../../theme';
import { getMapColors } from '../../theme/mapColors';
import type {
  MapLine,
  MapPadding,
  MapPin,
  MapPoint,
  MapScene,
} from './mapScene';
import { mergePins } from './mergePins';

interface RouteMapProps {
  pins: MapPin[];
  origin?: MapPoint | null;
  lines?: MapLine[];
  /** What buttons or a sheet cover. The route and the credit stay inside the rest. */
  padding?: Partial<MapPadding>;
  /** Allows panning and zooming. Leave it off inside a ScrollView. */
  isInteractive?: boolean;
  accessibilityLabel: string;
  style?: StyleProp<ViewStyle>;
}

export const RouteMap = ({
  pins,
  origin,
  lines = [],
  padding,
  isInteractive = false,
  accessibilityLabel,
  style,
}: RouteMapProps) => {
  const { t } = useTranslation();
  const { apiUrl, WebContent } = useDeviceServices();
  const { colors, isDark } = useThemeTokens();
  const styles = useStyles();

  const scene: MapScene = {
    pins: mergePins(pins),
    origin: origin ? { lat: origin.lat, lng: origin.lng } : null,
    lines,
    padding: { top: 0, right: 0, bottom: 0, left: 0, ...padding },
    colors: { ...getMapColors(isDark), route: colors.travel },
    tileUrlTemplate: `${apiUrl}/tiles/{z}/{x}/{y}`,
    creditText: t('map.credit'),
    noStreetsText: t('map.noStreets'),
  };

  return (
    <View
      accessible
      role="img"
      aria-label={accessibilityLabel}
      style={[styles.frame, style]}
    >
      <View aria-hidden style={[styles.page, !isInteractive && styles.inert]}>
        <WebContent
          html={MAP_PAGE_HTML}
          baseUrl={apiUrl}
          message={JSON.stringify(scene)}
          style={styles.page}
        />
      </View>
    </View>
  );
};

const useStyles = createThemedStyles(({ isDark }) => ({
  frame: { overflow: 'hidden', backgroundColor: getMapColors(isDark).land },
  page: { flex: 1 },
  inert: { pointerEvents: 'none' },
}));
