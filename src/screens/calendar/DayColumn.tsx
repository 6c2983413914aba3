import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { useFormatter } from '../../hooks/useFormatter';
import { useNow } from '../../hooks/useNow';
import { useAvailability } from '../../hooks/useRecords';
import type { Job, TimeBlock } from '../../services/api/models';
import type { CalendarDay } from '../../store/jobSelectors';
import { createThemedStyles } from '../../theme';
import {
  formatMinuteOfDay,
  getMinuteOfDay,
  listClosedRanges,
  positionEntries,
  type PositionedEntry,
} from './dayLayout';
import { DriveEntry, JobEntry, TimeBlockEntry } from './TimelineEntry';
import { POINTS_PER_MINUTE, type CalendarMode } from './timelineScale';

const SLOT_MINUTES = 30;
const MAX_TAP_DISTANCE = 8;

interface DayColumnProps {
  day: CalendarDay;
  mode: CalendarMode;
  isToday: boolean;
}

const isJobPosition = (
  position: PositionedEntry<Job | TimeBlock>,
): position is PositionedEntry<Job> => 'clientName' in position.entry;

const isBlockPosition = (
  position: PositionedEntry<Job | TimeBlock>,
): position is PositionedEntry<TimeBlock> => !isJobPosition(position);

const NowLine = ({ date, scale }: { date: string; scale: number }) => {
  const styles = useStyles();
  const minute = getMinuteOfDay(useNow(), date, useFormatter().timezone);
  return (
    <View style={[styles.nowLine, { top: minute * scale }]}>
      <View style={styles.nowDot} />
    </View>
  );
};

export const DayColumn = ({ day, mode, isToday }: DayColumnProps) => {
  const styles = useStyles();
  const { navigate } = useNavigation();
  const { timezone, toInstant } = useFormatter();
  const closedRanges = listClosedRanges(useAvailability(), day.date);
  const scale = POINTS_PER_MINUTE[mode];
  const positions = positionEntries<Job | TimeBlock>(
    [...day.jobs, ...day.timeBlocks],
    day.date,
    timezone,
  );
  const jobPositions = positions.filter(isJobPosition);

  const emptySlotTap = Gesture.Tap()
    .maxDistance(MAX_TAP_DISTANCE)
    .runOnJS(true)
    .onStart(({ y }) => {
      const minute = Math.floor(y / scale / SLOT_MINUTES) * SLOT_MINUTES;
      const start = toInstant(day.date, formatMinuteOfDay(minute));
      if (start) {
        navigate('JobForm', { start });
      }
    });

  return (
    <View style={styles.column}>
      {closedRanges.map(({ startMinute, endMinute }) => (
        <View
          key={startMinute}
          style={[
            styles.closedRange,
            {
              top: startMinute * scale,
              height: (endMinute - startMinute) * scale,
            },
          ]}
        />
      ))}
      <GestureDetector gesture={emptySlotTap} touchAction="pan-y">
        <View testID={`slots-${day.date}`} style={StyleSheet.absoluteFill} />
      </GestureDetector>
      {/* Drives come first, so that one in conflict never covers a job. */}
      {jobPositions.map(position => (
        <DriveEntry key={position.entry.id} position={position} mode={mode} />
      ))}
      {positions.filter(isBlockPosition).map(position => (
        <TimeBlockEntry
          key={position.entry.id}
          position={position}
          mode={mode}
        />
      ))}
      {jobPositions.map(position => (
        <JobEntry key={position.entry.id} position={position} mode={mode} />
      ))}
      {isToday && <NowLine date={day.date} scale={scale} />}
    </View>
  );
};

const useStyles = createThemedStyles(({ colors }) => ({
  column: { flex: 1 },
  closedRange: {
    position: 'absolute',
    left: 0,
    right: 0,
    opacity: 0.4,
    backgroundColor: colors.border,
  },
  nowLine: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: 2,
    pointerEvents: 'none',
    backgroundColor: colors.error,
  },
  nowDot: {
    width: 8,
    height: 8,
    marginTop: -3,
    marginLeft: -4,
    borderRadius: 4,
    backgroundColor: colors.error,
  },
}));
