import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button, ErrorBanner, showToast } from '../../components';
import { useApiMutation } from '../../hooks/useApiMutation';
import type { DraftForm } from '../../hooks/useDraftForm';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useScreenExit } from '../../hooks/useScreenExit';
import type { Schemas } from '../../services/api/models';

interface SaveBusinessFooterProps<Values extends FieldValues> {
  form: DraftForm<Values>;
  patch: Schemas['BusinessPatch'];
}

/** Validates `form`, saves `patch` and leaves the screen. */
export const SaveBusinessFooter = <Values extends FieldValues>({
  form,
  patch,
}: SaveBusinessFooterProps<Values>) => {
  const { t } = useTranslation();
  const { closeScreen } = useScreenExit();
  const getErrorMessage = useErrorMessage();
  const isOnline = useIsOnline();
  const save = useApiMutation(api => api.patch('/business', { body: patch }));

  const saveForm = form.handleSubmit(async () => {
    if ((await save.run()).ok) {
      form.discardDraft();
      showToast(t('common.saved'));
      closeScreen();
    }
  });

  return (
    <>
      <ErrorBanner message={save.error && getErrorMessage(save.error)} />
      <Button
        label={t('common.save')}
        isLoading={save.isPending}
        isDisabled={!isOnline}
        onPress={saveForm}
      />
    </>
  );
};
