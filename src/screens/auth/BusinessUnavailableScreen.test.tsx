import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { renderWithStore } from '../../../test/render';
import { syncFailed } from '../../store/connectionSlice';
import { BusinessUnavailableScreen } from './BusinessUnavailableScreen';

test('a user whose first sync fails can sign out', async () => {
  const { store } = await renderWithStore(<BusinessUnavailableScreen />);
  await act(async () => store.dispatch(syncFailed()));

  fireEvent.press(screen.getByRole('button', { name: 'Sign out' }));

  await waitFor(() => expect(store.getState().session.account).toBeNull());
});
