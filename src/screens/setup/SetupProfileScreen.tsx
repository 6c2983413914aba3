import { useTranslation } from 'react-i18next';

import { Button, ErrorBanner } from '../../components';
import { useSession } from '../../hooks/useSession';
import type { RootScreenProps } from '../../navigation/routes';
import { NameFields } from '../business/NameFields';
import { toNamesPatch, useBusinessForm } from '../business/useBusinessForm';
import { SetupStep } from './SetupStep';

export const SetupProfileScreen = ({
  navigation,
}: RootScreenProps<'SetupProfile'>) => {
  const { t } = useTranslation();
  const { signOut } = useSession();
  const { form, saveForm, isSaving, errorMessage } = useBusinessForm({
    draftKey: 'setup:profile',
    toPatch: toNamesPatch,
    onSaved: () => navigation.navigate('SetupLocation'),
  });

  return (
    <SetupStep
      step="profile"
      onBack={signOut}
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
      <NameFields form={form} onSubmit={saveForm} />
    </SetupStep>
  );
};
