import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorBanner } from './Banner';
import { Button } from './Button';
import type { IconName } from './Icon';
import { Sheet } from './Sheet';
import { SheetIntro } from './SheetIntro';

interface ConfirmationSheetProps {
  isOpen: boolean;
  onClose: () => void;
  /** Does not close the sheet, so that a refusal can be shown as `error`. */
  onConfirm: () => void;
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  icon?: IconName;
  isDestructive?: boolean;
  isLoading?: boolean;
  isConfirmDisabled?: boolean;
  error?: string | null;
}

export const ConfirmationSheet = ({
  isOpen,
  onClose,
  onConfirm,
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  icon = isDestructive ? 'trash-can-outline' : 'help-circle-outline',
  isLoading,
  isConfirmDisabled,
  error,
  children,
}: PropsWithChildren<ConfirmationSheetProps>) => {
  const { t } = useTranslation();
  return (
    <Sheet isOpen={isOpen} onClose={onClose}>
      <SheetIntro
        icon={icon}
        tone={isDestructive ? 'error' : 'primary'}
        title={title}
        message={message}
      />
      {children}
      <ErrorBanner message={error} />
      <Button
        variant={isDestructive ? 'destructive' : 'primary'}
        label={confirmLabel}
        isLoading={isLoading}
        isDisabled={isConfirmDisabled}
        onPress={onConfirm}
      />
      <Button
        variant="plain"
        size="compact"
        label={cancelLabel ?? t('common.cancel')}
        onPress={onClose}
      />
    </Sheet>
  );
};
