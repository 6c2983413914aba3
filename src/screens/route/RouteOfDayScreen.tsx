import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  AppText,
  DetailText,
  Divider,
  IconButton,
  ListRow,
  MapHeader,
  PullToRefresh,
  Screen,
  StatusBarScrim,
  useIsTextLarge,
} from '../../components';
import { useDeviceServices } from '../../hooks/useDeviceServices';
import { useFormatter } from '../../hooks/useFormatter';
import { useJobsOnDate } from '../../hooks/useJobs';
import { useToday } from '../../hooks/useNow';
import { useBusiness } from '../../hooks/useRecords';
import { useRefresh } from '../../hooks/useRefresh';
import type { RootScreenProps } from '../../navigation/routes';
import { createThemedStyles, radii, spacing } from '../../theme';
import { addDays } from '../../utils/dates';
import { isStop } from '../../utils/jobs';
import { sumDrives } from '../../utils/scheduling';
import { ReorderOffer } from './ReorderOffer';
import { StopList } from './StopList';

const MAP_HEIGHT_RATIO = 0.42;
const LARGE_TEXT_MAP_HEIGHT_RATIO = 0.3;

export const RouteOfDayScreen = ({
  navigation,
  route,
}: RootScreenProps<'RouteOfDay'>) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const mapHeightRatio = useIsTextLarge()
    ? LARGE_TEXT_MAP_HEIGHT_RATIO
    : MAP_HEIGHT_RATIO;
  const { DateTimePicker } = useDeviceServices();
  const { formatDistance, formatDuration, formatRelativeDate } = useFormatter();
  const { baseAddress } = useBusiness();
  const { refresh } = useRefresh();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const today = useToday();
  const date = route.params?.date ?? today;
  const stops = useJobsOnDate(date).filter(isStop);
  const { minutes, distanceMeters } = sumDrives(stops);

  const showDate = (newDate: string) => {
    setIsPickerOpen(false);
    navigation.setParams({ date: newDate });
  };

  return (
    <Screen isFullBleed isScrollable={false} overlay={<StatusBarScrim />}>
      <MapHeader
        isInteractive
        height={height * mapHeightRatio}
        origin={baseAddress}
        pins={stops.map(({ address, status }, index) => ({
          ...address,
          label: String(index + 1),
          isMuted: status === 'completed',
        }))}
        accessibilityLabel={t('route.mapLabel')}
        trailing={
          <IconButton
            icon="calendar-blank-outline"
            label={t('route.chooseDay')}
            onPress={() => setIsPickerOpen(true)}
          />
        }
      />
      <View style={styles.panel}>
        <View style={styles.titleLine}>
          <View style={styles.title}>
            <AppText
              role="heading"
              variant="heading"
              maxFontSizeMultiplier={1.6}
            >
              {t('route.title', { day: formatRelativeDate(date, today) })}
            </AppText>
            <DetailText>
              {stops.length > 0
                ? t('route.summary', {
                    count: stops.length,
                    duration: formatDuration(minutes),
                    distance: formatDistance(distanceMeters),
                  })
                : t('route.noStops')}
            </DetailText>
          </View>
          <IconButton
            variant="plain"
            icon="chevron-left"
            label={t('route.previousDay')}
            onPress={() => showDate(addDays(date, -1))}
          />
          <IconButton
            variant="plain"
            icon="chevron-right"
            label={t('route.nextDay')}
            onPress={() => showDate(addDays(date, 1))}
          />
        </View>
        <ScrollView
          refreshControl={<PullToRefresh onRefresh={refresh} />}
          contentContainerStyle={[
            styles.content,
            { paddingBottom: insets.bottom + spacing.sm },
          ]}
        >
          {stops.length > 1 && date >= today && (
            <ReorderOffer key={date} date={date} stops={stops} />
          )}
          <StopList date={date} stops={stops} />
          <View>
            <Divider />
            <ListRow
              icon="road-variant"
              tone="travel"
              title={t('route.mileage.title')}
              subtitle={t('route.mileage.hint')}
              onPress={() => navigation.navigate('Mileage')}
            />
          </View>
        </ScrollView>
      </View>
      {isPickerOpen && (
        <DateTimePicker
          mode="date"
          value={date}
          onConfirm={showDate}
          onCancel={() => setIsPickerOpen(false)}
        />
      )}
    </Screen>
  );
};

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  panel: {
    flex: 1,
    marginTop: -radii.sheet,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
    // The dark map has the panel's color.
    boxShadow: `0 0 0 1px ${colors.border}, ${shadows.card}`,
  },
  titleLine: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: spacing.lg,
    paddingRight: spacing.sm,
    paddingBottom: spacing.md,
    paddingLeft: spacing.gutter,
  },
  title: { flex: 1 },
  content: { gap: spacing.md, paddingHorizontal: spacing.gutter },
}));
