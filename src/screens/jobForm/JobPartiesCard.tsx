import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Avatar,
  ClientPickerSheet,
  joinDetails,
  ListCard,
  ListRow,
  type ListRowProps,
} from '../../components';
import { useFormatter } from '../../hooks/useFormatter';
import type { Client } from '../../services/api/models';
import { JobAddressSheet } from './JobAddressSheet';
import { JobServiceSheet } from './JobServiceSheet';
import { useGetClientValues } from './useInitialValues';
import type { JobForm } from './useJobForm';

type Part = 'client' | 'service' | 'address';

/** The job's client, service and address. Each row opens a sheet. */
export const JobPartiesCard = ({ jobForm }: { jobForm: JobForm }) => {
  const { form, values, changeValues, client, clientName, serviceName } =
    jobForm;
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { formatAddress, formatDuration, formatPhone } = useFormatter();
  const getClientValues = useGetClientValues();
  const [openSheet, setOpenSheet] = useState<Part | null>(null);
  const closeSheet = () => setOpenSheet(null);
  const { address } = values.address;

  const selectClient = (newClient: Client) => {
    const clientValues = getClientValues(newClient);
    // A new job for a client without an address starts with that of their latest job.
    const clientAddress =
      client && !jobForm.job
        ? getClientValues(client).address?.address
        : client?.address;
    const hasOwnAddress = address && address.text !== clientAddress?.text;
    changeValues({
      ...(!values.serviceId && clientValues),
      clientId: newClient.id,
      address: hasOwnAddress ? values.address : clientValues.address,
      accessNotes: hasOwnAddress
        ? values.accessNotes
        : clientValues.accessNotes,
    });
  };

  const editPart = (part: Part) =>
    part === 'service' && jobForm.activeServices.length === 0
      ? navigate('ServiceForm')
      : setOpenSheet(part);

  const getRowProps = (
    part: Part,
    title: string | undefined,
    subtitle: string | undefined,
    wasDeleted = false,
  ): ListRowProps => {
    const onPress = () => editPart(part);
    if (title) {
      return { title, subtitle, onPress };
    }
    const hasError = wasDeleted || form.formState.isSubmitted;
    return {
      title: t(`jobForm.${part}.choose`),
      titleColor: hasError ? 'error' : 'primary',
      tone: hasError ? 'error' : 'primary',
      subtitle: hasError
        ? t(`jobForm.${part}.${wasDeleted ? 'unavailable' : 'required'}`)
        : null,
      onPress,
    };
  };

  const addOnNames = (jobForm.service ?? jobForm.job)?.addOns
    .filter(addOn => values.addOnIds.includes(addOn.id))
    .map(addOn => addOn.name);

  return (
    <>
      <ListCard>
        <ListRow
          icon="account-outline"
          leading={clientName ? <Avatar name={clientName} /> : undefined}
          {...getRowProps(
            'client',
            clientName,
            client?.phoneE164
              ? formatPhone(client.phoneE164)
              : (client?.email ?? undefined),
            values.clientId !== null,
          )}
        />
        <ListRow
          icon="toolbox-outline"
          {...getRowProps(
            'service',
            serviceName,
            joinDetails([
              formatDuration(values.durationMin),
              ...(addOnNames ?? []),
            ]),
            values.serviceId !== null,
          )}
        />
        <ListRow
          icon="map-marker-outline"
          {...getRowProps(
            'address',
            address ? formatAddress(address) : undefined,
            values.accessNotes || address?.locality || undefined,
            values.address.query !== '',
          )}
        />
      </ListCard>
      <ClientPickerSheet
        isOpen={openSheet === 'client'}
        onClose={closeSheet}
        onSelect={selectClient}
      />
      {openSheet === 'service' && (
        <JobServiceSheet jobForm={jobForm} onClose={closeSheet} />
      )}
      {openSheet === 'address' && (
        <JobAddressSheet jobForm={jobForm} onClose={closeSheet} />
      )}
    </>
  );
};
