import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  Button,
  Card,
  ConfirmationSheet,
  EmptyState,
  IconButton,
  ListRow,
  NeedsConnectionBanner,
  Screen,
  ScreenHeader,
} from '../../components';
import { useFormatter } from '../../hooks/useFormatter';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useToday } from '../../hooks/useNow';
import { useRefresh } from '../../hooks/useRefresh';
import type { RootScreenProps } from '../../navigation/routes';
import {
  countRangeDays,
  formatRange,
  listUpcomingRanges,
  removeRange,
  type DateRange,
} from './daysOff';
import { DaysOffSheet } from './DaysOffSheet';
import { JobsOnDaysOff } from './JobsOnDaysOff';
import { useAvailabilityEditor } from './useAvailabilityEditor';

export const DaysOffScreen = ({ navigation }: RootScreenProps<'DaysOff'>) => {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const isOnline = useIsOnline();
  const { refresh } = useRefresh();
  const editor = useAvailabilityEditor();
  const { daysOff } = editor.availability;
  const ranges = listUpcomingRanges(daysOff, useToday());
  const [isAdding, setIsAdding] = useState(false);
  const [rangeToRemove, setRangeToRemove] = useState<DateRange | null>(null);

  const closeSheets = () => {
    setIsAdding(false);
    setRangeToRemove(null);
    editor.clearError();
  };

  const openJob = (jobId: string) => {
    closeSheets();
    navigation.navigate('JobDetail', { jobId });
  };

  const confirmRemoval = async (range: DateRange) => {
    if (await editor.save({ daysOff: removeRange(daysOff, range) })) {
      closeSheets();
    }
  };

  return (
    <Screen
      header={<ScreenHeader title={t('daysOff.title')} />}
      onRefresh={refresh}
      footer={
        <Button
          icon="plus"
          label={t('daysOff.add')}
          isDisabled={!isOnline}
          onPress={() => setIsAdding(true)}
        />
      }
    >
      {!isOnline && <NeedsConnectionBanner />}
      {ranges.length === 0 && (
        <EmptyState
          icon="beach"
          tone="travel"
          title={t('daysOff.emptyTitle')}
          message={t('daysOff.emptyMessage')}
        />
      )}
      {ranges.map(range => {
        const dates = formatRange(range, formatDate);
        return (
          <Card key={range.first} style={styles.range}>
            <ListRow
              icon="beach"
              tone="travel"
              title={dates}
              subtitle={t('availability.dayCount', {
                count: countRangeDays(range),
              })}
              trailing={
                <IconButton
                  variant="plain"
                  icon="trash-can-outline"
                  label={t('daysOff.remove', { dates })}
                  isDisabled={!isOnline}
                  onPress={() => setRangeToRemove(range)}
                />
              }
            />
            <JobsOnDaysOff range={range} onOpenJob={openJob} />
          </Card>
        );
      })}
      {isAdding && (
        <DaysOffSheet
          editor={editor}
          onClose={closeSheets}
          onOpenJob={openJob}
        />
      )}
      {rangeToRemove && (
        <ConfirmationSheet
          isOpen
          isDestructive
          title={t('daysOff.removeTitle')}
          message={t('daysOff.removeMessage', {
            dates: formatRange(rangeToRemove, date =>
              formatDate(date, 'short'),
            ),
          })}
          confirmLabel={t('daysOff.removeAction')}
          isLoading={editor.isSaving}
          error={editor.errorMessage}
          onConfirm={() => confirmRemoval(rangeToRemove)}
          onClose={closeSheets}
        />
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({
  range: { paddingVertical: 0 },
});
