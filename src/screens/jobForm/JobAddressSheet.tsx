import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AddressField, Button, FormField, Sheet } from '../../components';
import { MAX_SHORT_TEXT_LENGTH } from '../../config/limits';
import { spacing } from '../../theme';
import type { JobForm } from './useJobForm';

interface JobAddressSheetProps {
  jobForm: JobForm;
  onClose: () => void;
}

export const JobAddressSheet = ({
  jobForm: { form, values },
  onClose,
}: JobAddressSheetProps) => {
  const { t } = useTranslation();
  const hasAddress = values.address.address !== null;

  return (
    <Sheet
      isOpen
      isFullHeight
      title={t('jobForm.address.label')}
      onClose={onClose}
    >
      <BottomSheetScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        <AddressField
          control={form.control}
          name="address"
          label={t('jobForm.address.label')}
          isLabelHidden
          autoFocus={!hasAddress}
        />
        {hasAddress && (
          <>
            <FormField
              control={form.control}
              name="accessNotes"
              label={t('jobForm.address.access')}
              hint={t('jobForm.address.accessHint')}
              maxLength={MAX_SHORT_TEXT_LENGTH}
              returnKeyType="done"
            />
            <Button label={t('common.done')} onPress={onClose} />
          </>
        )}
      </BottomSheetScrollView>
    </Sheet>
  );
};

const styles = StyleSheet.create({
  content: {
    gap: spacing.md,
    padding: spacing.gutter,
    paddingTop: spacing.xs,
  },
});
