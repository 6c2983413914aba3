import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorBanner, ListCard, ListRow, Switch } from '../../components';
import { useApiMutation } from '../../hooks/useApiMutation';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useBusiness } from '../../hooks/useRecords';

const STATE_STYLES = {
  on: { icon: 'check-circle-outline', tone: 'success' },
  notReady: { icon: 'clock-outline', tone: 'travel' },
  off: { icon: 'pause-circle-outline', tone: 'neutral' },
} as const;

interface BookingSwitchCardProps {
  /** Whether the business has a service and hours to book. */
  isReady: boolean;
  isDisabled: boolean;
}

export const BookingSwitchCard = ({
  isReady,
  isDisabled,
}: BookingSwitchCardProps) => {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const business = useBusiness();
  const [requestedValue, setRequestedValue] = useState(false);
  const mutation = useApiMutation((api, bookingEnabled: boolean) =>
    api.patch('/business', { body: { bookingEnabled } }),
  );
  const isOn = mutation.isPending ? requestedValue : business.bookingEnabled;
  const onState = isReady ? 'on' : 'notReady';
  const state = isOn ? onState : 'off';

  const changeValue = (value: boolean) => {
    if (!mutation.isPending) {
      setRequestedValue(value);
      mutation.run(value);
    }
  };

  return (
    <>
      <ListCard>
        <ListRow
          {...STATE_STYLES[state]}
          title={t(`bookingLink.${state}Title`)}
          subtitle={t(`bookingLink.${state}Hint`)}
          trailing={
            <Switch
              label={t('bookingLink.onTitle')}
              value={isOn}
              isDisabled={isDisabled}
              onChange={changeValue}
            />
          }
        />
      </ListCard>
      <ErrorBanner
        message={mutation.error && getErrorMessage(mutation.error)}
      />
    </>
  );
};
