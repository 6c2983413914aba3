import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorBanner, ListCard, ListRow, Switch } from '../../components';
import { useApiMutation } from '../../hooks/useApiMutation';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useBusiness } from '../../hooks/useRecords';

export const BookingSwitchCard = ({ isDisabled }: { isDisabled: boolean }) => {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const business = useBusiness();
  const [requestedValue, setRequestedValue] = useState(false);
  const mutation = useApiMutation((api, bookingEnabled: boolean) =>
    api.patch('/business', { body: { bookingEnabled } }),
  );
  const isOn = mutation.isPending ? requestedValue : business.bookingEnabled;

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
          icon={isOn ? 'check-circle-outline' : 'pause-circle-outline'}
          tone={isOn ? 'success' : 'neutral'}
          title={t(isOn ? 'bookingLink.onTitle' : 'bookingLink.offTitle')}
          subtitle={t(isOn ? 'bookingLink.onHint' : 'bookingLink.offHint')}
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
