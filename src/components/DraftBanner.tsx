import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { DraftForm } from '../hooks/useDraftForm';
import { Banner } from './Banner';
import { showToast } from './Toast';

interface DraftBannerProps<Values extends FieldValues> {
  form: DraftForm<Values>;
  /** The values of the form without its draft. */
  defaultValues: Values;
}

/** Says that a form shows a restored draft, and offers to drop it. */
export const DraftBanner = <Values extends FieldValues>({
  form,
  defaultValues,
}: DraftBannerProps<Values>) => {
  const { t } = useTranslation();
  const [isDiscarded, setIsDiscarded] = useState(false);

  const discardDraft = () => {
    const draftValues = form.getValues();
    form.reset(defaultValues);
    form.discardDraft();
    setIsDiscarded(true);
    showToast(t('common.draftDiscarded'), {
      action: {
        label: t('common.undo'),
        onPress: () => form.reset(draftValues),
      },
    });
  };

  return form.isDraftRestored && !isDiscarded ? (
    <Banner
      icon="history"
      message={t('common.draftRestored')}
      action={{ label: t('common.discardDraft'), onPress: discardDraft }}
    />
  ) : null;
};
