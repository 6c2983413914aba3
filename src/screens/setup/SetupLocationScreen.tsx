import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AddressField, Button, ErrorBanner } from '../../components';
import { RouteMap } from '../../components/map/RouteMap';
import { useIsKeyboardVisible } from '../../hooks/useIsKeyboardVisible';
import type { RootScreenProps } from '../../navigation/routes';
import { radii } from '../../theme';
import { RegionalFields } from '../business/RegionalFields';
import { toLocationPatch, useBusinessForm } from '../business/useBusinessForm';
import { SetupStep } from './SetupStep';

export const SetupLocationScreen = ({
  navigation,
}: RootScreenProps<'SetupLocation'>) => {
  const { t } = useTranslation();
  const isKeyboardVisible = useIsKeyboardVisible();
  const { form, saveForm, isSaving, errorMessage } = useBusinessForm({
    draftKey: 'setup:location',
    toPatch: toLocationPatch,
    onSaved: () => navigation.navigate('SetupLogo'),
  });
  const { address } = useWatch({ control: form.control, name: 'baseAddress' });

  return (
    <SetupStep
      step="location"
      // The suggestions must fit above the keyboard of a small phone.
      isIntroHidden={isKeyboardVisible}
      onBack={() => navigation.popTo('SetupProfile')}
      footer={
        <>
          <ErrorBanner message={errorMessage} />
          <Button
            label={t('common.continue')}
            isLoading={isSaving}
            onPress={saveForm}
          />
        </>
      }
    >
      <AddressField
        isLabelHidden={!isKeyboardVisible}
        isUnitHidden
        control={form.control}
        name="baseAddress"
        label={t('business.baseAddress.label')}
        onSelect={({ timezone, currency }) => {
          form.setValue('timezone', timezone);
          form.setValue('currency', currency ?? form.getValues('currency'));
        }}
      />
      {address && (
        <>
          <RouteMap
            pins={[{ lat: address.lat, lng: address.lng }]}
            accessibilityLabel={t('setup.location.map', {
              address: address.text,
            })}
            style={styles.map}
          />
          <RegionalFields control={form.control} />
        </>
      )}
    </SetupStep>
  );
};

const styles = StyleSheet.create({
  map: { height: 220, borderRadius: radii.card, overflow: 'hidden' },
});
