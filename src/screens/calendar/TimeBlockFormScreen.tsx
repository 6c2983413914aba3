import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  AppText,
  Banner,
  Button,
  Columns,
  ConfirmationSheet,
  DateField,
  DraftBanner,
  ErrorBanner,
  FormField,
  NeedsConnectionBanner,
  Screen,
  ScreenHeader,
  showToast,
  TimeField,
} from '../../components';
import { MAX_NAME_LENGTH } from '../../config/limits';
import { useApiMutation } from '../../hooks/useApiMutation';
import { useDraftForm } from '../../hooks/useDraftForm';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useFormatter } from '../../hooks/useFormatter';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useJobsByDate } from '../../hooks/useJobs';
import { useTimeBlocks } from '../../hooks/useRecords';
import { useScreenExit } from '../../hooks/useScreenExit';
import type { RootScreenProps } from '../../navigation/routes';
import type { Schemas } from '../../services/api/models';
import { END_OF_DAY, isOverlapping, MIDNIGHT } from '../../utils/time';

export const TimeBlockFormScreen = ({
  route: { params },
}: RootScreenProps<'TimeBlockForm'>) => {
  const { t } = useTranslation();
  const { closeScreen } = useScreenExit();
  const { toClockTime, toDate, toInstant } = useFormatter();
  const getErrorMessage = useErrorMessage();
  const isOnline = useIsOnline();
  const timeBlocks = useTimeBlocks();
  const [block] = useState(() =>
    timeBlocks.find(({ id }) => 'blockId' in params && id === params.blockId),
  );
  const [isConfirmingRemoval, setIsConfirmingRemoval] = useState(false);

  const defaultValues = {
    title: block?.title ?? '',
    date: 'date' in params ? params.date : toDate(block?.start ?? 0),
    startTime: block ? toClockTime(block.start) : '12:00',
    endTime: block ? toClockTime(block.end) : '13:00',
  };
  const form = useDraftForm(`time-block:${block?.id ?? defaultValues.date}`, {
    defaultValues,
  });
  const { title, date, startTime, endTime } = form.watch();
  const start = toInstant(date, startTime);
  const end = toInstant(date, endTime === MIDNIGHT ? END_OF_DAY : endTime);
  const interval = start && end && start < end ? { start, end } : null;
  const endError = end
    ? t('errors.end_before_start')
    : t('jobForm.skippedTime');
  const overlappedJobs = useJobsByDate(date, 1)
    .flatMap(day => day.jobs)
    .filter(job => interval && isOverlapping(job, interval));

  const path = { block_id: block?.id ?? '' };
  const save = useApiMutation((api, body: Schemas['TimeBlockInput']) =>
    block
      ? api.put('/time-blocks/{block_id}', { path, body })
      : api.post('/time-blocks', { body }),
  );
  const remove = useApiMutation(api =>
    api.delete('/time-blocks/{block_id}', { path }),
  );
  const closeForm = (message: string) => {
    form.discardDraft();
    setIsConfirmingRemoval(false);
    showToast(message);
    closeScreen();
  };
  const saveBlock = async () => {
    if (interval && (await save.run({ title, ...interval })).ok) {
      closeForm(t('calendar.block.saved'));
    }
  };
  const deleteBlock = async () => {
    if ((await remove.run()).ok) {
      closeForm(t('calendar.block.removed'));
    }
  };

  return (
    <Screen
      header={
        <ScreenHeader
          variant="close"
          title={t(
            block ? 'calendar.block.editTitle' : 'calendar.block.action',
          )}
        />
      }
      footer={
        <>
          <ErrorBanner message={save.error && getErrorMessage(save.error)} />
          <Button
            label={t('common.save')}
            isLoading={save.isPending}
            isDisabled={!isOnline || !interval}
            onPress={saveBlock}
          />
        </>
      }
    >
      {!isOnline && <NeedsConnectionBanner message={t('common.draftKept')} />}
      <DraftBanner form={form} defaultValues={defaultValues} />
      <AppText color="textSecondary">{t('calendar.block.intro')}</AppText>
      <DateField
        label={t('jobForm.date')}
        value={date}
        onChange={value => form.setValue('date', value)}
      />
      <Columns>
        <TimeField
          label={t('calendar.block.from')}
          value={startTime}
          error={start ? undefined : t('jobForm.skippedTime')}
          onChange={value => form.setValue('startTime', value)}
        />
        <TimeField
          label={t('calendar.block.until')}
          value={endTime}
          error={start && !interval ? endError : undefined}
          onChange={value => form.setValue('endTime', value)}
        />
      </Columns>
      {overlappedJobs.length > 0 && (
        <Banner
          tone="travel"
          title={t('calendar.block.overlap', { count: overlappedJobs.length })}
          message={overlappedJobs.map(job => job.clientName).join(', ')}
        />
      )}
      <FormField
        control={form.control}
        name="title"
        label={t('calendar.block.name')}
        placeholder={t('calendar.block.namePlaceholder')}
        maxLength={MAX_NAME_LENGTH}
        returnKeyType="done"
      />
      {block && (
        <Button
          variant="destructivePlain"
          label={t('calendar.block.remove')}
          isDisabled={!isOnline}
          onPress={() => setIsConfirmingRemoval(true)}
        />
      )}
      <ConfirmationSheet
        isDestructive
        isOpen={isConfirmingRemoval}
        title={t('calendar.block.removeTitle')}
        message={t('calendar.block.removeMessage')}
        confirmLabel={t('calendar.block.removeConfirm')}
        isLoading={remove.isPending}
        error={remove.error && getErrorMessage(remove.error)}
        onConfirm={deleteBlock}
        onClose={() => setIsConfirmingRemoval(false)}
      />
    </Screen>
  );
};
