import { fireEvent, screen } from '@testing-library/react-native';

import { renderWithStore } from '../../test/render';
import { useDraftForm } from '../hooks/useDraftForm';
import { DraftBanner } from './DraftBanner';
import { FormField } from './FormField';
import { ToastHost } from './Toast';

const DEFAULT_VALUES = { name: '' };

const Form = () => {
  const form = useDraftForm<typeof DEFAULT_VALUES>('client:new', {
    defaultValues: DEFAULT_VALUES,
  });
  return (
    <>
      <DraftBanner form={form} defaultValues={DEFAULT_VALUES} />
      <FormField control={form.control} name="name" label="Name" />
      <ToastHost />
    </>
  );
};

const discardRestoredDraft = async () => {
  await renderWithStore(<Form key="first" />);
  fireEvent.changeText(screen.getByLabelText('Name'), 'Ann Lee');
  screen.rerender(<Form key="second" />);
  fireEvent.press(screen.getByText('Discard it'));
};

test('discarding a restored draft empties the form', async () => {
  await discardRestoredDraft();

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('');
});

test('Undo brings a discarded draft back', async () => {
  await discardRestoredDraft();

  fireEvent.press(screen.getByText('Undo'));

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Ann Lee');
});
