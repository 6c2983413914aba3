import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  Button,
  Card,
  EmptyState,
  ErrorBanner,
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

  const openJob = (jobId: string) => {
    setIsAdding(false);
    navigation.navigate('JobDetail', { jobId });
  };

  return (
    <Screen
      header={<ScreenHeader title={t('daysOff.title')} />}
      onRefresh={refresh}
      footer={
        <>
          {!isAdding && <ErrorBanner message={editor.errorMessage} />}
          <Button
            icon="plus"
            label={t('daysOff.add')}
            isDisabled={!isOnline}
            onPress={() => setIsAdding(true)}
          />
        </>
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
                  onPress={() =>
                    editor.save({ daysOff: removeRange(daysOff, range) })
                  }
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
          onClose={() => setIsAdding(false)}
          onOpenJob={openJob}
        />
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({
  range: { paddingVertical: 0 },
});
