import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  ListCard,
  ListRow,
  StatusBadge,
  UpgradeSheet,
  type ListRowProps,
  type ProFeature,
} from '../../components';
import { useFormatter } from '../../hooks/useFormatter';
import { useMissingBookingSetup } from '../../hooks/useMissingBookingSetup';
import {
  useAvailability,
  useBusiness,
  useServices,
} from '../../hooks/useRecords';
import { TAX_RATE_DECIMALS } from '../../utils/money';
import { summarizeWeekdays } from './summarizeWeekdays';

/** On the free plan, the row has a Pro badge and opens the upgrade prompt. */
const ProFeatureRow = ({
  feature,
  ...rowProps
}: ListRowProps & { feature: ProFeature }) => {
  const { t } = useTranslation();
  const { isPro } = useBusiness();
  const [isPromptOpen, setIsPromptOpen] = useState(false);

  if (isPro) {
    return <ListRow {...rowProps} />;
  }
  return (
    <>
      <ListRow
        {...rowProps}
        trailing={<StatusBadge label={t('common.pro')} />}
        onPress={() => setIsPromptOpen(true)}
      />
      <UpgradeSheet
        feature={feature}
        isOpen={isPromptOpen}
        onClose={() => setIsPromptOpen(false)}
      />
    </>
  );
};

export const WorkSection = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isPro, bookingEnabled } = useBusiness();
  const { formatWeekday, firstWeekday } = useFormatter();
  const serviceCount = useServices().length;
  const workingDays = summarizeWeekdays(
    useAvailability().weekly.map(hours => hours.weekday),
    firstWeekday,
    weekday => formatWeekday(weekday, 'weekdayShort'),
  );
  const missingSetup = useMissingBookingSetup();
  const bookingState = bookingEnabled ? (missingSetup ?? 'on') : 'off';

  return (
    <ListCard>
      <ListRow
        icon="toolbox-outline"
        title={t('settings.services.title')}
        subtitle={
          serviceCount
            ? t('settings.services.count', { count: serviceCount })
            : t('settings.services.none')
        }
        onPress={() => navigation.navigate('Services')}
      />
      <ListRow
        icon="clock-outline"
        title={t('settings.availability.title')}
        subtitle={workingDays || t('settings.availability.none')}
        onPress={() => navigation.navigate('Availability')}
      />
      <ProFeatureRow
        feature="booking"
        icon="link-variant"
        title={t('settings.booking.title')}
        subtitle={t(`settings.booking.${isPro ? bookingState : 'locked'}`)}
        onPress={() => navigation.navigate('BookingLink')}
      />
    </ListCard>
  );
};

export const MoneySection = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { payoutsEnabled, payoutAccountId, taxRatePercent, taxMode } =
    useBusiness();
  const { formatNumber } = useFormatter();
  const unfinishedPayoutState = payoutAccountId ? 'started' : 'none';

  return (
    <ListCard>
      <ListRow
        icon="bank-outline"
        tone="success"
        title={t('settings.payouts.title')}
        subtitle={t(
          `settings.payouts.${payoutsEnabled ? 'enabled' : unfinishedPayoutState}`,
        )}
        onPress={() => navigation.navigate('Payouts')}
      />
      <ListRow
        icon="percent-outline"
        tone="success"
        title={t('settings.tax.title')}
        subtitle={
          taxRatePercent > 0
            ? t(`settings.tax.${taxMode}`, {
                rate: formatNumber(taxRatePercent, TAX_RATE_DECIMALS),
              })
            : t('settings.tax.none')
        }
        onPress={() => navigation.navigate('Tax')}
      />
      <ProFeatureRow
        feature="branding"
        icon="receipt-text-outline"
        tone="success"
        title={t('settings.branding.title')}
        subtitle={t('settings.branding.summary')}
        onPress={() => navigation.navigate('ReceiptBranding')}
      />
    </ListCard>
  );
};

export const RecordsSection = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { travelFactor } = useBusiness();
  const adjustmentPercent = Math.round((travelFactor - 1) * 100);

  return (
    <ListCard>
      <ListRow
        icon="road-variant"
        tone="travel"
        title={t('settings.mileage.title')}
        subtitle={t('settings.mileage.summary')}
        onPress={() => navigation.navigate('Mileage')}
      />
      {adjustmentPercent !== 0 && (
        <ListRow
          icon="car-clock"
          tone="travel"
          title={t('settings.driveTimes.title')}
          subtitle={t(
            `settings.driveTimes.${adjustmentPercent > 0 ? 'longer' : 'shorter'}`,
            {
              percent: Math.abs(adjustmentPercent),
            },
          )}
        />
      )}
      <ListRow
        icon="account-arrow-down-outline"
        title={t('settings.import.title')}
        subtitle={t('settings.import.summary')}
        onPress={() => navigation.navigate('ClientImport')}
      />
      <ListRow
        icon="tray-arrow-up"
        title={t('settings.export.title')}
        subtitle={t('settings.export.summary')}
        onPress={() => navigation.navigate('DataExport')}
      />
    </ListCard>
  );
};
