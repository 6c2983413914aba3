import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, useWindowDimensions } from 'react-native';

import {
  AppText,
  Button,
  Card,
  Columns,
  DraftBanner,
  ErrorBanner,
  Screen,
  ScreenHeader,
} from '../../components';
import { useApiMutation } from '../../hooks/useApiMutation';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useJob } from '../../hooks/useJobs';
import { useBusiness } from '../../hooks/useRecords';
import { useScreenExit } from '../../hooks/useScreenExit';
import type { RootScreenProps } from '../../navigation/routes';
import type { Job, Payment } from '../../services/api/models';
import { UncachedJob } from '../jobs/UncachedJob';
import { AmountBreakdown } from '../payments/AmountBreakdown';
import { JobAmount, SaleFields } from './AmountFields';
import { ChargeNotices } from './ChargeNotices';
import { OutsidePaymentSheet } from './OutsidePaymentSheet';
import { TipFields } from './TipFields';
import { useChargeErrorMessage } from './useChargeErrorMessage';
import { useChargeForm } from './useChargeForm';

type Method = Payment['method'];

/** On a narrower screen, a half-width button has no room for an icon beside its label. */
const MIN_WIDTH_FOR_ICONS = 375;

const ChargeEditor = ({
  job,
  route,
}: RootScreenProps<'Charge'> & { job?: Job }) => {
  const { t } = useTranslation();
  const { replaceScreen } = useScreenExit();
  const { capabilities, payoutsEnabled } = useBusiness();
  const isOnline = useIsOnline();
  const hasIcons = useWindowDimensions().width >= MIN_WIDTH_FOR_ICONS;
  const getErrorMessage = useChargeErrorMessage();
  const charge = useChargeForm(job, route.params?.clientId);
  const { form, quote, tipCents } = charge;
  const [chosenMethod, setChosenMethod] = useState<Method>();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const creation = useApiMutation((api, method: Method) =>
    api.post('/payments', { body: charge.buildRequest(method) }),
  );

  const createPayment = async (method: Method) => {
    Keyboard.dismiss();
    setChosenMethod(method);
    const result = await creation.run(method);
    if (result.ok) {
      form.discardDraft();
      setIsSheetOpen(false);
      replaceScreen('PaymentStatus', {
        paymentId: result.data.id,
        view: method === 'link' ? 'link' : 'qr',
      });
    }
  };

  const openSheet = () => {
    creation.reset();
    setIsSheetOpen(true);
  };

  const canTakeCards = capabilities.cardPayments && payoutsEnabled;
  const getCardButtonProps = (method: Method) => {
    const isLoading = creation.isPending && chosenMethod === method;
    return {
      isLoading,
      isDisabled:
        !isOnline || !canTakeCards || (creation.isPending && !isLoading),
      onPress: form.handleSubmit(() => createPayment(method)),
    };
  };
  const errorMessage = creation.error && getErrorMessage(creation.error);
  const totalCents = quote.amountCents + tipCents;

  return (
    <Screen
      header={<ScreenHeader variant="close" title={t('charge.title')} />}
      footer={
        <>
          {isOnline && !isSheetOpen && <ErrorBanner message={errorMessage} />}
          <Button
            icon="qrcode"
            label={t('payments.showQr')}
            {...getCardButtonProps('qr')}
          />
          <Columns>
            <Button
              variant="secondary"
              icon={hasIcons ? 'message-text-outline' : undefined}
              label={t('charge.textLink')}
              {...getCardButtonProps('link')}
            />
            <Button
              variant="secondary"
              icon={hasIcons ? 'cash' : undefined}
              label={t('charge.paidInCash')}
              isDisabled={!isOnline || creation.isPending}
              onPress={form.handleSubmit(openSheet)}
            />
          </Columns>
        </>
      }
    >
      {!creation.isPending && <ChargeNotices job={job} />}
      <DraftBanner form={form} defaultValues={charge.defaultValues} />
      {job ? (
        <JobAmount charge={charge} job={job} />
      ) : (
        <SaleFields charge={charge} />
      )}
      <TipFields charge={charge} />
      <Card>
        <AmountBreakdown
          {...quote}
          tipCents={tipCents}
          totalCents={totalCents}
        />
      </Card>
      {canTakeCards && tipCents === 0 && (
        <AppText variant="detail" color="textSecondary" align="center">
          {t('charge.clientTip')}
        </AppText>
      )}
      <OutsidePaymentSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        onConfirm={createPayment}
        totalCents={totalCents}
        isLoading={creation.isPending}
        error={errorMessage}
      />
    </Screen>
  );
};

export const ChargeScreen = (props: RootScreenProps<'Charge'>) => {
  const jobId = props.route.params?.jobId;
  const job = useJob(jobId);
  return jobId && !job ? (
    <UncachedJob jobId={jobId} />
  ) : (
    <ChargeEditor {...props} job={job} />
  );
};
