import { createTestServices } from '../../test/testServices';
import { createSignedInStore, signInAs } from '../../test/testStore';
import { alertTapped, tappedJobOpened } from './alertsSlice';
import { syncSucceeded } from './connectionSlice';
import type { AppStore } from './createStore';
import { tokenRejected } from './sessionSlice';

let store: AppStore;

beforeEach(async () => {
  store = await createSignedInStore(createTestServices());
});

const expireSession = () => store.dispatch(tokenRejected('token-of-user-1'));

const openJobFromAlert = () => {
  store.dispatch(alertTapped('job-1'));
  store.dispatch(tappedJobOpened());
};

const getJobIdToOpen = () => store.getState().alerts.tappedJobId;

test('an alert tapped on the sign-in screen opens its job after sign-in', async () => {
  expireSession();
  store.dispatch(alertTapped('job-1'));

  await signInAs(store, 'user-1');

  expect(getJobIdToOpen()).toBe('job-1');
});

test('a job opened from an alert opens again if the session turns out to be expired', async () => {
  openJobFromAlert();
  expireSession();

  await signInAs(store, 'user-1');

  expect(getJobIdToOpen()).toBe('job-1');
});

test('a job opened from an alert in a valid session does not open after a later expiry', async () => {
  openJobFromAlert();
  store.dispatch(syncSucceeded());
  expireSession();

  await signInAs(store, 'user-1');

  expect(getJobIdToOpen()).toBeNull();
});

test("another user's sign-in does not open the tapped job", async () => {
  expireSession();
  store.dispatch(alertTapped('job-1'));

  await signInAs(store, 'user-2');

  expect(getJobIdToOpen()).toBeNull();
});
