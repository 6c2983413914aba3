import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';

import { renderWithStore } from '../../../test/render';
import type { Address } from '../../services/api/models';
import { Button } from '../Button';
import { AddressField } from './AddressField';
import { toAddressInput } from './addressInput';

const ALDER_ROAD = { text: '40 Alder Road', lat: 40.7, lng: -73.7 };

interface FormProps {
  address?: Address;
  isOptional?: boolean;
}

const renderForm = async ({ address, isOptional }: FormProps = {}) => {
  const onSave = jest.fn();
  const Form = () => {
    const { control, handleSubmit } = useForm({
      defaultValues: { address: toAddressInput(address) },
    });
    return (
      <>
        <AddressField
          control={control}
          name="address"
          label="Address"
          isOptional={isOptional}
        />
        <Button
          label="Save"
          onPress={handleSubmit(values => onSave(values.address.address))}
        />
      </>
    );
  };
  await renderWithStore(<Form />);
  return onSave;
};

const typeText = (label: string | RegExp, text: string) =>
  fireEvent.changeText(screen.getByLabelText(label), text);

const pressButton = (name: string) =>
  fireEvent.press(screen.getByRole('button', { name }));

test('an empty required address is refused', async () => {
  await renderForm();

  pressButton('Save');

  expect(await screen.findByText('Enter an address.')).toBeTruthy();
});

test('an empty optional address is saved as null', async () => {
  const onSave = await renderForm({ isOptional: true });

  pressButton('Save');

  await waitFor(() => expect(onSave).toHaveBeenCalledWith(null));
});

test('typed text without a chosen match blocks saving an optional address', async () => {
  const onSave = await renderForm({ isOptional: true });

  typeText('Address', '40');
  pressButton('Save');

  await screen.findByText('Choose one of the suggested addresses.');
  expect(onSave).not.toHaveBeenCalled();
});

test('editing a chosen address does not save its old position', async () => {
  const onSave = await renderForm({ address: ALDER_ROAD });

  typeText('Address', '41');
  pressButton('Save');

  await screen.findByText('Choose one of the suggested addresses.');
  expect(onSave).not.toHaveBeenCalled();
});

test('a unit is saved with the chosen address', async () => {
  const onSave = await renderForm({ address: ALDER_ROAD });

  typeText(/^Apartment or unit/, '3B');
  pressButton('Save');

  await waitFor(() =>
    expect(onSave).toHaveBeenCalledWith({ ...ALDER_ROAD, unit: '3B' }),
  );
});

test('a denied location permission offers the settings', async () => {
  await renderForm();

  pressButton('Use my current location');

  expect(await screen.findByText('Open settings')).toBeTruthy();
});
