import { useTranslation } from 'react-i18next';

import { Button, FormField, Sheet, showToast } from '../../components';
import { useApiMutation } from '../../hooks/useApiMutation';
import { useDraftForm } from '../../hooks/useDraftForm';
import { useErrorMessage } from '../../hooks/useErrorMessage';

interface LinkNameSheetProps {
  currentSlug: string;
  onClose: () => void;
}

/** Open while mounted. The server normalizes and validates the name. */
export const LinkNameSheet = ({ currentSlug, onClose }: LinkNameSheetProps) => {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const form = useDraftForm<{ slug: string }>('linkName', {
    defaultValues: { slug: currentSlug },
  });
  const rename = useApiMutation((api, body: { slug: string }) =>
    api.patch('/business', { body }),
  );

  const saveName = form.handleSubmit(async values => {
    if ((await rename.run(values)).ok) {
      form.discardDraft();
      onClose();
      showToast(t('common.saved'));
    }
  });

  return (
    <Sheet isOpen onClose={onClose} title={t('bookingLink.renameTitle')}>
      <FormField
        control={form.control}
        name="slug"
        label={t('bookingLink.linkName')}
        hint={t('bookingLink.renameHint')}
        error={rename.error ? getErrorMessage(rename.error) : undefined}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="done"
        onChangeText={rename.reset}
        onSubmitEditing={saveName}
      />
      <Button
        label={t('common.save')}
        isLoading={rename.isPending}
        onPress={saveName}
      />
    </Sheet>
  );
};
