import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import {
  AppText,
  Card,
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
import { canTakeCards } from '../../utils/payments';
import { UncachedJob } from '../jobs/UncachedJob';
import { AmountBreakdown } from '../payments/AmountBreakdown';
import { JobAmount, SaleFields } from './AmountFields';
import { ChargeActions } from './ChargeActions';
import { ChargeNotices } from './ChargeNotices';
import { OutsidePaymentSheet } from './OutsidePaymentSheet';
import { TipFields } from './TipFields';
import { useChargeErrorMessage } from './useChargeErrorMessage';
import { useChargeForm } from './useChargeForm';

type Method = Payment['method'];

const ChargeEditor = ({
  job,
  route,
}: RootScreenProps<'Charge'> & { job?: Job }) => {
  const { t } = useTranslation();
  const { replaceScreen } = useScreenExit();
  const business = useBusiness();
  const isOnline = useIsOnline();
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

  const errorMessage = creation.error && getErrorMessage(creation.error);
  const totalCents = quote.amountCents + tipCents;

  return (
    <Screen
      header={<ScreenHeader variant="close" title={t('charge.title')} />}
      footer={
        <>
          {isOnline && !isSheetOpen && <ErrorBanner message={errorMessage} />}
          <ChargeActions
            pendingMethod={creation.isPending ? chosenMethod : undefined}
            onCharge={method =>
              form.handleSubmit(() => createPayment(method))()
            }
            onRecordCash={form.handleSubmit(openSheet)}
          />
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
      {canTakeCards(business) && tipCents === 0 && (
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
