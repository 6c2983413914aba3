import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  DraftBanner,
  ErrorBanner,
  NeedsConnectionBanner,
  Screen,
  ScreenHeader,
  showToast,
  UpgradeSheet,
} from '../../components';
import { useApiMutation } from '../../hooks/useApiMutation';
import { useDraftForm } from '../../hooks/useDraftForm';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useFormatter } from '../../hooks/useFormatter';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useService } from '../../hooks/useRecords';
import { useScreenExit } from '../../hooks/useScreenExit';
import type { RootScreenProps } from '../../navigation/routes';
import { AddOnFields } from './AddOnFields';
import { DeleteServiceButton } from './DeleteServiceButton';
import { ActiveField, ServiceFields } from './ServiceFields';
import {
  toFormValues,
  toServiceBody,
  type ServiceFormValues,
} from './serviceFormValues';

export const ServiceFormScreen = ({
  route,
}: RootScreenProps<'ServiceForm'>) => {
  const { t } = useTranslation();
  const { closeScreen } = useScreenExit();
  const { formatMoneyInput, parseMoney } = useFormatter();
  const getErrorMessage = useErrorMessage();
  const isOnline = useIsOnline();
  // A snapshot, so that a deletion elsewhere refuses the save instead of creating a service.
  const [service] = useState(useService(route.params?.serviceId));
  const defaultValues = toFormValues(service, formatMoneyInput);
  const form = useDraftForm<ServiceFormValues>(
    `service:${route.params?.serviceId ?? 'new'}`,
    { defaultValues },
  );

  const save = useApiMutation((api, values: ServiceFormValues) => {
    const body = toServiceBody(values, parseMoney);
    return service
      ? api.patch('/services/{service_id}', {
          path: { service_id: service.id },
          body: { ...body, active: values.isActive },
        })
      : api.post('/services', { body });
  });
  const isLimitReached = save.error?.code === 'plan_limit_reached';

  const closeForm = () => {
    form.discardDraft();
    closeScreen();
  };

  const saveService = form.handleSubmit(async values => {
    if ((await save.run(values)).ok) {
      showToast(t('services.form.saved'));
      closeForm();
    }
  });

  return (
    <Screen
      header={
        <ScreenHeader
          variant="close"
          title={t(`services.form.${service ? 'editTitle' : 'newTitle'}`)}
        />
      }
      footer={
        <>
          {isOnline ? (
            <ErrorBanner message={save.error && getErrorMessage(save.error)} />
          ) : (
            <NeedsConnectionBanner message={t('common.draftKept')} />
          )}
          <Button
            label={t('services.form.save')}
            isLoading={save.isPending}
            isDisabled={!isOnline}
            onPress={saveService}
          />
        </>
      }
    >
      <DraftBanner form={form} defaultValues={defaultValues} />
      <ServiceFields form={form} />
      <AddOnFields control={form.control} />
      {service && <ActiveField form={form} />}
      {service && (
        <DeleteServiceButton service={service} onDeleted={closeForm} />
      )}
      <UpgradeSheet
        isOpen={isLimitReached}
        onClose={save.reset}
        feature="services"
      />
    </Screen>
  );
};
