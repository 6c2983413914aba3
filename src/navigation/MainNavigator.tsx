import { BusinessProfileScreen } from '../screens/business/BusinessProfileScreen';
import { ClientImportScreen } from '../screens/clientImport/ClientImportScreen';
import { AvailabilityScreen } from '../screens/booking/AvailabilityScreen';
import { BookingLinkScreen } from '../screens/booking/BookingLinkScreen';
import { DaysOffScreen } from '../screens/booking/DaysOffScreen';
import { ClientDetailScreen } from '../screens/clients/ClientDetailScreen';
import { ClientFormScreen } from '../screens/clients/ClientFormScreen';
import { TimeBlockFormScreen } from '../screens/calendar/TimeBlockFormScreen';
import { JobFormScreen } from '../screens/jobForm/JobFormScreen';
import { JobDetailScreen } from '../screens/jobs/JobDetailScreen';
import { MileageScreen } from '../screens/route/MileageScreen';
import { RouteOfDayScreen } from '../screens/route/RouteOfDayScreen';
import { DataExportScreen } from '../screens/dataExport/DataExportScreen';
import { ServiceFormScreen } from '../screens/services/ServiceFormScreen';
import { ServicesScreen } from '../screens/services/ServicesScreen';
import { AppearanceScreen } from '../screens/settings/AppearanceScreen';
import { LanguagePreferenceScreen } from '../screens/settings/LanguagePreferenceScreen';
import { NotificationsScreen } from '../screens/settings/NotificationsScreen';
import { ChargeScreen } from '../screens/charge/ChargeScreen';
import { PaymentStatusScreen } from '../screens/payments/PaymentStatusScreen';
import { PaymentDetailScreen } from '../screens/payments/PaymentDetailScreen';
import { UnpaidJobsScreen } from '../screens/earnings/UnpaidJobsScreen';
import { PayoutsScreen } from '../screens/payouts/PayoutsScreen';
import { TaxScreen } from '../screens/receipts/TaxScreen';
import { ReceiptBrandingScreen } from '../screens/receipts/ReceiptBrandingScreen';
import { PlanScreen } from '../screens/plan/PlanScreen';
import { MODAL_OPTIONS, Stack, useScreenOptions } from './stack';
import { TabNavigator } from './TabNavigator';

/** The screens of a signed-in owner who has finished setup. */
export const MainNavigator = () => {
  const screenOptions = useScreenOptions();

  return (
    <Stack.Navigator initialRouteName="Tabs" screenOptions={screenOptions}>
      <Stack.Screen name="Tabs" component={TabNavigator} />

      {/* Jobs */}
      <Stack.Screen
        name="JobForm"
        component={JobFormScreen}
        options={MODAL_OPTIONS}
      />
      <Stack.Screen
        name="TimeBlockForm"
        component={TimeBlockFormScreen}
        options={MODAL_OPTIONS}
      />
      <Stack.Screen name="JobDetail" component={JobDetailScreen} />
      <Stack.Screen name="RouteOfDay" component={RouteOfDayScreen} />
      <Stack.Screen name="Mileage" component={MileageScreen} />

      {/* Clients and services */}
      <Stack.Screen name="ClientImport" component={ClientImportScreen} />
      <Stack.Screen name="DataExport" component={DataExportScreen} />
      <Stack.Screen name="Services" component={ServicesScreen} />
      <Stack.Screen
        name="ServiceForm"
        component={ServiceFormScreen}
        options={MODAL_OPTIONS}
      />
      <Stack.Screen name="ClientDetail" component={ClientDetailScreen} />
      <Stack.Screen
        name="ClientForm"
        component={ClientFormScreen}
        options={MODAL_OPTIONS}
      />

      {/* Payments */}
      <Stack.Screen
        name="Charge"
        component={ChargeScreen}
        options={MODAL_OPTIONS}
      />
      <Stack.Screen
        name="PaymentStatus"
        component={PaymentStatusScreen}
        options={MODAL_OPTIONS}
      />
      <Stack.Screen name="PaymentDetail" component={PaymentDetailScreen} />
      <Stack.Screen name="UnpaidJobs" component={UnpaidJobsScreen} />
      <Stack.Screen name="Payouts" component={PayoutsScreen} />
      <Stack.Screen name="Tax" component={TaxScreen} />
      <Stack.Screen name="ReceiptBranding" component={ReceiptBrandingScreen} />
      <Stack.Screen name="Plan" component={PlanScreen} />

      {/* Booking */}
      <Stack.Screen name="Availability" component={AvailabilityScreen} />
      <Stack.Screen name="DaysOff" component={DaysOffScreen} />
      <Stack.Screen name="BookingLink" component={BookingLinkScreen} />

      {/* Settings */}
      <Stack.Screen name="Appearance" component={AppearanceScreen} />
      <Stack.Screen name="BusinessProfile" component={BusinessProfileScreen} />
      <Stack.Screen name="Language" component={LanguagePreferenceScreen} />
      <Stack.Screen name="Notifications" component={NotificationsScreen} />
    </Stack.Navigator>
  );
};
