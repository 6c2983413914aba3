import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  AppText,
  Banner,
  Button,
  ChoiceSheet,
  EmptyState,
  ErrorBanner,
  joinDetails,
  ListCard,
  ListRow,
  Screen,
  ScreenHeader,
  showToast,
  StatusBadge,
  UpgradeSheet,
} from '../../components';
import { useApiMutation } from '../../hooks/useApiMutation';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useFormatter } from '../../hooks/useFormatter';
import { useBusiness, useServices } from '../../hooks/useRecords';
import { useRefresh } from '../../hooks/useRefresh';
import type { RootScreenProps } from '../../navigation/routes';
import type { Service } from '../../services/api/models';

interface ServiceRowProps {
  service: Service;
  onPress: () => void;
}

const ServiceRow = ({ service, onPress }: ServiceRowProps) => {
  const { t } = useTranslation();
  const { formatDuration, formatPrice } = useFormatter();
  const addOnCount = service.addOns.length;
  const details = [
    formatDuration(service.durationMin),
    addOnCount > 0 && t('services.list.addOnCount', { count: addOnCount }),
  ];

  return (
    <ListRow
      icon="toolbox-outline"
      tone={service.active ? 'primary' : 'neutral'}
      title={service.name}
      subtitle={joinDetails(details)}
      trailing={
        service.active ? (
          <AppText variant="bodyStrong" isTabular>
            {formatPrice(service.priceCents)}
          </AppText>
        ) : (
          <StatusBadge tone="neutral" label={t('services.list.paused')} />
        )
      }
      onPress={onPress}
    />
  );
};

/** On the free plan, activating one service pauses the others. */
const ActiveServiceChooser = ({ services }: { services: Service[] }) => {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const [isOpen, setIsOpen] = useState(false);
  const activation = useApiMutation((api, serviceId: string) =>
    api.patch('/services/{service_id}', {
      path: { service_id: serviceId },
      body: { active: true },
    }),
  );

  const activateService = async (serviceId: string) => {
    const result = await activation.run(serviceId);
    if (result.ok) {
      showToast(t('services.limit.activated', { name: result.data.name }));
    }
  };

  return (
    <>
      <Banner
        title={t('services.limit.title')}
        message={t('services.limit.message')}
        action={{
          label: t('services.limit.choose'),
          onPress: () => setIsOpen(true),
        }}
      />
      <ErrorBanner
        message={activation.error && getErrorMessage(activation.error)}
      />
      <ChoiceSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={t('services.limit.choose')}
        options={services.map(({ id, name }) => ({ value: id, label: name }))}
        value={services.find(service => service.active)?.id}
        onChange={activateService}
      />
    </>
  );
};

export const ServicesScreen = ({ navigation }: RootScreenProps<'Services'>) => {
  const { t } = useTranslation();
  const { refresh } = useRefresh();
  const services = useServices();
  const serviceLimit = useBusiness().limits?.serviceCount ?? Infinity;
  const [isUpgradeOpen, setIsUpgradeOpen] = useState(false);
  const isAtLimit =
    services.filter(service => service.active).length >= serviceLimit;
  const header = <ScreenHeader title={t('services.list.title')} />;

  const addService = () =>
    isAtLimit ? setIsUpgradeOpen(true) : navigation.navigate('ServiceForm');

  if (services.length === 0) {
    return (
      <Screen header={header} onRefresh={refresh}>
        <EmptyState
          icon="toolbox-outline"
          title={t('services.empty.title')}
          message={t('services.empty.message')}
          action={{
            label: t('services.form.newTitle'),
            icon: 'plus',
            onPress: addService,
          }}
        />
      </Screen>
    );
  }

  return (
    <Screen
      header={header}
      onRefresh={refresh}
      footer={
        <Button
          icon="plus"
          label={t('services.form.newTitle')}
          onPress={addService}
        />
      }
    >
      {services.length > serviceLimit && (
        <ActiveServiceChooser services={services} />
      )}
      <ListCard>
        {services.map(service => (
          <ServiceRow
            key={service.id}
            service={service}
            onPress={() =>
              navigation.navigate('ServiceForm', { serviceId: service.id })
            }
          />
        ))}
      </ListCard>
      <AppText variant="detail" color="textSecondary" align="center">
        {t(isAtLimit ? 'services.limit.hint' : 'services.list.hint')}
      </AppText>
      <UpgradeSheet
        isOpen={isUpgradeOpen}
        onClose={() => setIsUpgradeOpen(false)}
        feature="services"
      />
    </Screen>
  );
};
