import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useErrorMessage } from '../hooks/useErrorMessage';
import { useFormatter } from '../hooks/useFormatter';
import { useMutationDescription } from '../hooks/useMutationDescription';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { selectRefusedMutations } from '../store/jobSelectors';
import { retryRefusedEdits } from '../store/jobThunks';
import { refusalsDismissed, type Mutation } from '../store/queueSlice';
import { spacing } from '../theme';
import { AppText } from './AppText';
import { Banner, ErrorBanner } from './Banner';
import { Button } from './Button';
import { Columns } from './Columns';
import { DetailText, joinDetails } from './DetailText';
import { Sheet } from './Sheet';

interface RefusedJobProps {
  jobId: string;
  mutations: Mutation[];
  onAction: () => void;
}

const RefusedJob = ({ jobId, mutations, onAction }: RefusedJobProps) => {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatter();
  const getErrorMessage = useErrorMessage();
  const describeMutation = useMutationDescription();
  const dispatch = useAppDispatch();
  const { summary, refusal } = mutations[0] ?? {};

  return (
    <View style={styles.job}>
      {summary && (
        <DetailText variant="bodyStrong" color="text">
          {joinDetails([summary.clientName, formatDateTime(summary.start)])}
        </DetailText>
      )}
      <ErrorBanner message={refusal && getErrorMessage(refusal)} />
      {mutations.flatMap(describeMutation).map(({ label, value }, index) => (
        <View key={index}>
          <AppText variant="detail" color="textSecondary">
            {label}
          </AppText>
          <AppText selectable>{value}</AppText>
        </View>
      ))}
      <Columns>
        <Button
          variant="destructivePlain"
          label={t('day.refusal.discard')}
          onPress={() => {
            onAction();
            dispatch(refusalsDismissed(jobId));
          }}
        />
        {refusal?.code !== 'job_not_found' && (
          <Button
            variant="secondary"
            icon="refresh"
            label={t('common.retry')}
            onPress={() => {
              onAction();
              dispatch(retryRefusedEdits(jobId));
            }}
          />
        )}
      </Columns>
    </View>
  );
};

/** Reports the queued edits that the server refused: those of `jobId`, or all of them. */
export const RefusedEditsBanner = ({ jobId }: { jobId?: string }) => {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const [isOpen, setIsOpen] = useState(false);
  const mutations = useAppSelector(selectRefusedMutations).filter(
    mutation => !jobId || mutation.jobId === jobId,
  );
  const jobIds = [...new Set(mutations.map(mutation => mutation.jobId))];
  const refusal = mutations[0]?.refusal;
  if (!refusal) {
    return null;
  }

  return (
    <>
      <Banner
        tone="error"
        title={t('day.refusal.title', { count: mutations.length })}
        message={jobIds.length === 1 ? getErrorMessage(refusal) : undefined}
        action={{
          label: t('day.refusal.review'),
          onPress: () => setIsOpen(true),
        }}
      />
      <Sheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={t('day.refusal.sheetTitle')}
      >
        {jobIds.map(id => (
          <RefusedJob
            key={id}
            jobId={id}
            mutations={mutations.filter(mutation => mutation.jobId === id)}
            onAction={() => setIsOpen(jobIds.length > 1)}
          />
        ))}
      </Sheet>
    </>
  );
};

const styles = StyleSheet.create({
  job: { gap: spacing.md, marginBottom: spacing.sm },
});
