import { act, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Dimensions } from 'react-native';

import { buildBusiness } from '../../../test/factories';
import { renderWithStore } from '../../../test/render';
import type { Business } from '../../services/api/models';
import { ChargeActions } from './ChargeActions';

beforeAll(() => jest.useFakeTimers());

const renderActions = (businessFields: Partial<Business> = {}, width = 390) => {
  Dimensions.set({ window: { width, height: 568, scale: 2, fontScale: 1 } });
  return renderWithStore(
    <ChargeActions
      pendingMethod={undefined}
      onCharge={jest.fn()}
      onRecordCash={jest.fn()}
    />,
    { records: { business: buildBusiness(businessFields) } },
  );
};

const showKeyboard = () =>
  act(() => DeviceEventEmitter.emit('keyboardWillShow', {}));

const listLabels = (): string[] =>
  screen.getAllByRole('button').map(button => button.props.accessibilityLabel);

test('cash comes first until payouts are enabled', async () => {
  await renderActions({ payoutsEnabled: false });

  expect(listLabels()).toEqual(['Paid in cash', 'Show QR', 'Text link']);
});

test('a server without a card processor offers only cash', async () => {
  await renderActions({
    capabilities: { ...buildBusiness().capabilities, cardPayments: false },
  });

  expect(listLabels()).toEqual(['Paid in cash']);
});

test('a small phone keeps only the main action above the keyboard', async () => {
  await renderActions({}, 320);

  showKeyboard();

  expect(listLabels()).toEqual(['Show QR']);
});

test('a regular phone keeps every action above the keyboard', async () => {
  await renderActions();

  showKeyboard();

  expect(listLabels()).toEqual(['Show QR', 'Text link', 'Paid in cash']);
});
