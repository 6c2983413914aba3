import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import {
  AppText,
  joinDetails,
  Touchable,
  useFontScale,
} from '../../components';
import { useFormatter } from '../../hooks/useFormatter';
import type { Job, TimeBlock } from '../../services/api/models';
import {
  spacing,
  tones,
  typography,
  useThemeTokens,
  type Tone,
} from '../../theme';
import { isOwed } from '../../utils/jobs';
import type { PositionedEntry } from './dayLayout';
import {
  POINTS_PER_MINUTE,
  TIMELINE_MAX_FONT_SCALE,
  type CalendarMode,
} from './timelineScale';
import { TravelBar } from './TravelBar';

const DAY_BOX_PADDING_TOP = 6;
/** The day view's bar is at least high enough for its label. */
const MIN_BAR_HEIGHTS: Record<CalendarMode, number> = { day: 20, week: 5 };
const CORNER_RADII: Record<CalendarMode, number> = { day: 8, week: 4 };

interface EntryProps<Entry> {
  position: PositionedEntry<Entry>;
  mode: CalendarMode;
}

const getFrame = ({ position, mode }: EntryProps<unknown>) =>
  ({
    top: position.startMinute * POINTS_PER_MINUTE[mode],
    height:
      (position.endMinute - position.startMinute) * POINTS_PER_MINUTE[mode],
    left: `${(100 * position.laneIndex) / position.laneCount}%`,
    width: `${100 / position.laneCount}%`,
  }) satisfies ViewStyle;

/** Returns how many whole lines fit below the title of a box that is `height` points high. */
const countDetailLines = (height: number, fontScale: number) => {
  const titleHeight = typography.bodyStrong.lineHeight * fontScale;
  const lineHeight = typography.detail.lineHeight * fontScale;
  const freeHeight = height - DAY_BOX_PADDING_TOP - titleHeight;
  return Math.max(0, Math.floor(freeHeight / lineHeight));
};

interface EntryBoxProps extends EntryProps<unknown> {
  tone: Tone;
  title: string;
  details: string[];
  hasTravelBar?: boolean;
  onPress: () => void;
}

const EntryBox = ({
  tone,
  title,
  details,
  hasTravelBar,
  onPress,
  ...entryProps
}: EntryBoxProps) => {
  const { colors } = useThemeTokens();
  const { foreground, background } = tones[tone];
  const frame = getFrame(entryProps);
  const isDay = entryProps.mode === 'day';
  const fontScale = Math.min(useFontScale(), TIMELINE_MAX_FONT_SCALE);
  const detailCount = isDay ? countDetailLines(frame.height, fontScale) : 0;

  return (
    <Touchable
      aria-label={[title, ...details].join(', ')}
      onPress={onPress}
      style={[styles.frame, frame]}
    >
      <View
        style={[
          isDay ? styles.dayBox : styles.weekBox,
          {
            backgroundColor: colors[background],
            borderColor: colors[foreground],
            borderRadius: CORNER_RADII[entryProps.mode],
          },
          hasTravelBar && styles.belowBar,
        ]}
      >
        <AppText
          variant={isDay ? 'bodyStrong' : 'captionStrong'}
          color={isDay ? 'text' : foreground}
          numberOfLines={1}
          ellipsizeMode={isDay ? 'tail' : 'clip'}
          maxFontSizeMultiplier={isDay ? TIMELINE_MAX_FONT_SCALE : 1}
        >
          {isDay ? title : title.split(' ')[0]}
        </AppText>
        {details.slice(0, detailCount).map(detail => (
          <AppText
            key={detail}
            variant="detail"
            color={foreground}
            numberOfLines={1}
            maxFontSizeMultiplier={TIMELINE_MAX_FONT_SCALE}
          >
            {detail}
          </AppText>
        ))}
      </View>
    </Touchable>
  );
};

/** A job that began on the previous day has its drive there. */
const hasDrive = ({ entry, startMinute }: PositionedEntry<Job>) =>
  Boolean(entry.travelFromPrevMin) && startMinute > 0;

export const DriveEntry = ({ position, mode }: EntryProps<Job>) => {
  const { t } = useTranslation();
  const { formatDuration } = useFormatter();
  if (!hasDrive(position)) {
    return null;
  }
  const minutes = position.entry.travelFromPrevMin ?? 0;
  const frame = getFrame({ position, mode });
  const height = Math.max(
    minutes * POINTS_PER_MINUTE[mode],
    MIN_BAR_HEIGHTS[mode],
  );
  const label = t(
    position.entry.isTravelEstimated
      ? 'calendar.estimatedDrive'
      : 'calendar.drive',
    { duration: formatDuration(minutes) },
  );

  return (
    <View
      style={[styles.barFrame, { ...frame, top: frame.top - height, height }]}
    >
      <View style={[styles.bar, { borderRadius: CORNER_RADII[mode] }]}>
        <TravelBar label={mode === 'day' ? label : undefined} />
      </View>
    </View>
  );
};

export const JobEntry = (props: EntryProps<Job>) => {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { formatTimeRange } = useFormatter();
  const job = props.position.entry;

  let detail = formatTimeRange(job.start, job.end);
  if (job.paymentState === 'paid' || isOwed(job)) {
    detail = t(`day.payment.${job.paymentState}`);
  } else if (job.status !== 'scheduled') {
    detail = t(`day.status.${job.status}`);
  }

  return (
    <EntryBox
      {...props}
      tone={job.paymentState === 'paid' ? 'success' : 'primary'}
      title={job.clientName}
      details={[joinDetails([detail, job.serviceName]), job.address.text]}
      hasTravelBar={hasDrive(props.position)}
      onPress={() => navigate('JobDetail', { jobId: job.id })}
    />
  );
};

export const TimeBlockEntry = (props: EntryProps<TimeBlock>) => {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { formatTimeRange } = useFormatter();
  const block = props.position.entry;

  return (
    <EntryBox
      {...props}
      tone="neutral"
      title={block.title || t('calendar.block.defaultTitle')}
      details={[formatTimeRange(block.start, block.end)]}
      onPress={() => navigate('TimeBlockForm', { blockId: block.id })}
    />
  );
};

const styles = StyleSheet.create({
  frame: { position: 'absolute', paddingRight: 2, paddingBottom: 1 },
  barFrame: { position: 'absolute', paddingRight: 2, pointerEvents: 'none' },
  bar: {
    flex: 1,
    overflow: 'hidden',
    borderBottomLeftRadius: 0,
    borderBottomRightRadius: 0,
  },
  dayBox: {
    flex: 1,
    overflow: 'hidden',
    paddingTop: DAY_BOX_PADDING_TOP,
    paddingLeft: spacing.md - 3,
    paddingRight: spacing.sm,
    borderLeftWidth: 3,
  },
  weekBox: {
    flex: 1,
    overflow: 'hidden',
    paddingTop: 3,
    paddingLeft: 2,
    borderLeftWidth: 2,
  },
  belowBar: { borderTopLeftRadius: 0, borderTopRightRadius: 0 },
});
