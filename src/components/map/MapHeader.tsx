import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useRouteLines } from '../../hooks/useRouteLines';
import { radii, sizes } from '../../theme';
import { ScreenHeader } from '../ScreenHeader';
import type { MapPin, MapPoint } from './mapScene';
import { RouteMap } from './RouteMap';

interface MapHeaderProps {
  height: number;
  origin: MapPoint | null;
  /** In driving order. */
  pins: MapPin[];
  trailing: ReactNode;
  isInteractive?: boolean;
  accessibilityLabel: string;
}

/** A route under the status bar and the back button. The panel below overlaps it by its radius. */
export const MapHeader = ({
  height,
  origin,
  pins,
  trailing,
  ...mapProps
}: MapHeaderProps) => {
  const insets = useSafeAreaInsets();
  const lines = useRouteLines(origin ? [origin, ...pins] : pins);

  return (
    <View style={{ height: height + radii.sheet }}>
      <RouteMap
        {...mapProps}
        origin={origin}
        pins={pins}
        lines={lines}
        padding={{ top: insets.top + sizes.touchTarget, bottom: radii.sheet }}
        style={StyleSheet.absoluteFill}
      />
      <View style={{ marginTop: insets.top }}>
        <ScreenHeader trailing={trailing} />
      </View>
    </View>
  );
};
