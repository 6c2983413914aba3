import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  AppText,
  Button,
  Divider,
  ErrorBanner,
  ListRow,
  Sheet,
  showToast,
  Switch,
  useIsTextLarge,
} from '../../components';
import { useApiMutation } from '../../hooks/useApiMutation';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useFormatter } from '../../hooks/useFormatter';
import { useGetJobContact } from '../../hooks/useJobContact';
import type { Job, Schemas } from '../../services/api/models';
import { spacing } from '../../theme';
import { StopMarker } from './StopMarker';

interface ReorderSheetProps {
  proposal: Schemas['ReorderProposal'];
  stops: Job[];
  onClose: () => void;
}

interface ProposedStopProps {
  number: number;
  job: Job;
  move?: Schemas['Move'];
}

const ProposedStop = ({ number, job, move }: ProposedStopProps) => {
  const { t } = useTranslation();
  const { formatTime } = useFormatter();
  const isTextLarge = useIsTextLarge();
  const unmovedKey = job.isPinned ? 'staysPinned' : 'stays';
  const time = (
    <AppText variant="bodyStrong" color={move ? 'primary' : 'textSecondary'}>
      {formatTime(move?.start ?? job.start)}
    </AppText>
  );

  return (
    <View accessible style={styles.stop}>
      <StopMarker number={number} isMuted={!move} />
      <View style={styles.name}>
        <AppText variant="bodyStrong" numberOfLines={2}>
          {job.clientName}
        </AppText>
        {isTextLarge && time}
        <AppText variant="detail" color="textSecondary">
          {move
            ? t('route.reorder.was', { time: formatTime(move.previousStart) })
            : t(`route.reorder.${unmovedKey}`)}
        </AppText>
      </View>
      {!isTextLarge && time}
    </View>
  );
};

export const ReorderSheet = ({
  proposal,
  stops,
  onClose,
}: ReorderSheetProps) => {
  const { t } = useTranslation();
  const { formatDuration } = useFormatter();
  const getErrorMessage = useErrorMessage();
  const getJobContact = useGetJobContact();
  const [notifyClients, setNotifyClients] = useState(true);
  const { jobIds, moves, savedMin } = proposal;
  const duration = formatDuration(savedMin);
  const reorder = useApiMutation(api =>
    api.post('/schedule/reorder', { body: { moves, notifyClients } }),
  );

  const findMove = (job: Job) => moves.find(move => move.jobId === job.id);
  const orderedStops = jobIds.flatMap(id => stops.filter(job => job.id === id));
  const unreachableNames = orderedStops
    .filter(job => findMove(job) && !getJobContact(job).canBeNotified)
    .map(job => job.clientName);

  const applyOrder = async () => {
    if ((await reorder.run()).ok) {
      onClose();
      showToast(t('route.reorder.applied', { duration }));
    }
  };

  return (
    <Sheet isOpen onClose={onClose} title={t('route.reorder.title')}>
      <View>
        <AppText variant="title" color="success">
          {t('route.reorder.lessDriving', { duration })}
        </AppText>
        <AppText variant="detail" color="textSecondary">
          {t('route.reorder.explanation')}
        </AppText>
      </View>
      {orderedStops.map((job, index) => (
        <ProposedStop
          key={job.id}
          number={index + 1}
          job={job}
          move={findMove(job)}
        />
      ))}
      <View>
        <Divider />
        <ListRow
          title={t('route.reorder.notify')}
          subtitle={
            unreachableNames.length > 0
              ? t('route.reorder.unreachable', {
                  names: unreachableNames.join(', '),
                })
              : t('route.reorder.notifyHint')
          }
          trailing={
            <Switch
              label={t('route.reorder.notify')}
              value={notifyClients}
              onChange={setNotifyClients}
            />
          }
        />
      </View>
      <ErrorBanner message={reorder.error && getErrorMessage(reorder.error)} />
      <Button
        label={t('route.reorder.apply')}
        isLoading={reorder.isPending}
        onPress={applyOrder}
      />
    </Sheet>
  );
};

const styles = StyleSheet.create({
  stop: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  name: { flex: 1 },
});
