import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, ChoiceRow, FieldFrame, Sheet } from '../../components';
import { useFormatter } from '../../hooks/useFormatter';
import type { AddOn, Service } from '../../services/api/models';
import { getServiceValues } from './jobFormValues';
import type { JobForm } from './useJobForm';

interface JobServiceSheetProps {
  jobForm: JobForm;
  onClose: () => void;
}

export const JobServiceSheet = ({ jobForm, onClose }: JobServiceSheetProps) => {
  const { activeServices, service, values, changeValues } = jobForm;
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { formatDuration, formatPrice } = formatter;

  const selectService = (newService: Service) => {
    if (newService.id !== service?.id) {
      changeValues(getServiceValues(newService, [], formatter));
    }
    if (newService.addOns.length === 0) {
      onClose();
    }
  };
  const toggleAddOn = (currentService: Service, { id }: AddOn) => {
    const addOnIds = values.addOnIds.includes(id)
      ? values.addOnIds.filter(addOnId => addOnId !== id)
      : [...values.addOnIds, id];
    changeValues(getServiceValues(currentService, addOnIds, formatter));
  };

  return (
    <Sheet isOpen title={t('jobForm.service.choose')} onClose={onClose}>
      <View role="radiogroup">
        {activeServices.map(option => (
          <ChoiceRow
            key={option.id}
            label={option.name}
            description={`${formatDuration(option.durationMin)} · ${formatPrice(option.priceCents)}`}
            isSelected={option.id === service?.id}
            onPress={() => selectService(option)}
          />
        ))}
      </View>
      {service && service.addOns.length > 0 && (
        <>
          <FieldFrame label={t('jobForm.service.addOns')}>
            <View>
              {service.addOns.map(addOn => (
                <ChoiceRow
                  key={addOn.id}
                  role="checkbox"
                  label={addOn.name}
                  description={`+${formatPrice(addOn.priceCents)} · +${formatDuration(addOn.durationMin)}`}
                  isSelected={values.addOnIds.includes(addOn.id)}
                  onPress={() => toggleAddOn(service, addOn)}
                />
              ))}
            </View>
          </FieldFrame>
          <Button label={t('common.done')} onPress={onClose} />
        </>
      )}
    </Sheet>
  );
};
