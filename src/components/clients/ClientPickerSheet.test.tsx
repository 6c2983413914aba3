import { screen } from '@testing-library/react-native';

import { renderWithStore } from '../../../test/render';
import { ClientPickerSheet } from './ClientPickerSheet';

beforeAll(() => jest.useFakeTimers());

const picker = (
  <ClientPickerSheet isOpen onClose={jest.fn()} onSelect={jest.fn()} />
);

test('the picker opens on the list of clients', async () => {
  await renderWithStore(picker);

  expect(await screen.findByText('Priya Nair')).toBeOnTheScreen();
});

test('without clients, the picker opens on the form and offers no list', async () => {
  await renderWithStore(picker, { records: { clients: [] } });

  expect(await screen.findByText('Save client')).toBeOnTheScreen();
  expect(screen.queryByText('Back to the list')).toBeNull();
});
