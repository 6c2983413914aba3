import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { renderWithStore } from '../../../test/render';
import { syncFailed } from '../../store/connectionSlice';
import { updateJob } from '../../store/jobThunks';
import { BusinessUnavailableScreen } from './BusinessUnavailableScreen';

beforeAll(() => jest.useFakeTimers());

const renderFailedSync = async () => {
  const { store } = await renderWithStore(<BusinessUnavailableScreen />);
  await act(async () => store.dispatch(syncFailed()));
  return store;
};

const openSignOutSheet = async () => {
  fireEvent.press(screen.getByRole('button', { name: 'Sign out' }));
  await screen.findByText('Sign out?');
};

test('a user whose first sync fails can sign out', async () => {
  const store = await renderFailedSync();
  await openSignOutSheet();

  fireEvent.press(screen.getAllByRole('button', { name: 'Sign out' }).at(-1));

  await waitFor(() => expect(store.getState().session.account).toBeNull());
});

test('signing out warns of an edit that outlived the cache', async () => {
  const store = await renderFailedSync();
  await act(() => store.dispatch(updateJob('job-1', { notes: 'Bring wax' })));

  await openSignOutSheet();

  expect(
    screen.getByRole('button', { name: 'Sign out anyway' }),
  ).toBeOnTheScreen();
});
