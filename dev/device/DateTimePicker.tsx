import { useState } from 'react';
import { createPortal } from 'react-dom';
import { useTranslation } from 'react-i18next';

import type { DateTimePickerProps } from '../../src/services/deviceServices';

const showDialog = (dialog: HTMLDialogElement | null) => dialog?.showModal();

export const DateTimePicker = ({
  mode,
  value,
  onConfirm,
  onCancel,
}: DateTimePickerProps) => {
  const { t } = useTranslation();
  const [inputValue, setInputValue] = useState(value);

  return createPortal(
    <dialog
      ref={showDialog}
      className="date-time-picker"
      onClose={onCancel}
      onClick={event => event.stopPropagation()}
    >
      <form
        onSubmit={event => {
          event.preventDefault();
          onConfirm(inputValue);
        }}
      >
        <input
          aria-label="Picker value"
          type={mode}
          required
          value={inputValue}
          onChange={event => setInputValue(event.target.value)}
        />
        <button type="button" onClick={onCancel}>
          {t('common.cancel')}
        </button>
        <button type="submit">{t('common.done')}</button>
      </form>
    </dialog>,
    document.body,
  );
};
