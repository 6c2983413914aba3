import { useTranslation } from 'react-i18next';

import { Screen, ScreenHeader } from '../../components';
import { useRefresh } from '../../hooks/useRefresh';
import { AccountSection } from './AccountSection';
import { BusinessCard } from './BusinessCard';
import { MoneySection, RecordsSection, WorkSection } from './BusinessSections';
import { PhoneSection } from './PhoneSection';

export const SettingsScreen = () => {
  const { t } = useTranslation();
  const { refresh } = useRefresh();

  return (
    <Screen
      header={
        <ScreenHeader variant="large" title={t('common.tabs.Settings')} />
      }
      onRefresh={refresh}
    >
      <BusinessCard />
      <WorkSection />
      <MoneySection />
      <RecordsSection />
      <PhoneSection />
      <AccountSection />
    </Screen>
  );
};
