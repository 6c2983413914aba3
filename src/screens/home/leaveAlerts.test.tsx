import { act, screen } from '@testing-library/react-native';

import {
  buildJob,
  buildSyncResponse,
  getMondayInstant,
} from '../../../test/factories';
import { renderWithStore } from '../../../test/render';
import { createTestServices } from '../../../test/testServices';
import { useBackgroundWork } from '../../hooks/useBackgroundWork';
import { updateJob } from '../../store/jobThunks';
import { changesPulled } from '../../store/recordsReducer';
import { resumeApp } from '../../store/resumeApp';
import { tokenRejected } from '../../store/sessionSlice';
import { signOut } from '../../store/sessionThunks';
import { addMinutes, DAY_MS } from '../../utils/time';
import { HomeScreen } from './HomeScreen';

beforeAll(() => jest.useFakeTimers());

const HomeWithBackgroundWork = () => {
  useBackgroundWork();
  return <HomeScreen />;
};

const flushEffects = () => act(() => jest.advanceTimersByTimeAsync(100));

const openHome = async (jobs, phoneState = {}) => {
  const services = createTestServices();
  Object.assign(services.phone, phoneState);
  const { store, phone } = await renderWithStore(<HomeWithBackgroundWork />, {
    services,
    records: { jobs },
  });
  await flushEffects();
  return {
    phone,
    dispatch: async action => {
      await act(async () => store.dispatch(action));
      await flushEffects();
    },
    listAlertTimes: () =>
      [...phone.pendingAlerts.values()].map(alert =>
        new Date(alert.fireAt).toISOString(),
      ),
  };
};

test('acceptance 3: a 10:00 job with 25 minutes of travel shows 9:30 and alerts at 9:30', async () => {
  const { listAlertTimes } = await openHome([
    buildJob({ travelFromPrevMin: 25 }),
  ]);

  expect(screen.getByRole('button', { name: /^Leave by/ })).toHaveTextContent(
    /9:30 AM/,
  );
  expect(listAlertTimes()).toEqual([getMondayInstant('09:30')]);
});

test('a moved job has one alert, at its new time', async () => {
  const { dispatch, listAlertTimes } = await openHome([buildJob()]);

  await dispatch(updateJob('job-1', { start: getMondayInstant('14:00') }));

  expect(listAlertTimes()).toEqual([getMondayInstant('13:30')]);
});

test.each(['canceled', 'en_route', 'completed'])(
  'a job that is %s has no alert',
  async status => {
    const { dispatch, listAlertTimes } = await openHome([buildJob()]);

    await dispatch(updateJob('job-1', { status }));

    expect(listAlertTimes()).toEqual([]);
  },
);

test('of 90 future jobs the soonest 50 have alerts, refilled on resume', async () => {
  const jobs = Array.from({ length: 90 }, (_, day) =>
    buildJob({
      id: `day-${day}`,
      start: addMinutes(getMondayInstant('10:00'), day * 24 * 60),
    }),
  );
  const { phone, dispatch } = await openHome(jobs);
  const listIds = (from, to) => jobs.slice(from, to).map(job => job.id);
  expect([...phone.pendingAlerts.keys()]).toEqual(listIds(0, 50));

  phone.now += 2 * DAY_MS;
  await dispatch(resumeApp());

  expect([...phone.pendingAlerts.keys()]).toEqual(listIds(2, 52));
});

test('a leave-by time in the past shows "Leave now" and schedules nothing', async () => {
  const now = Date.parse(getMondayInstant('09:45'));

  const { listAlertTimes } = await openHome([buildJob()], { now });

  expect(screen.getByText('Leave now')).toBeTruthy();
  expect(listAlertTimes()).toEqual([]);
});

test('an alert whose leave-by time moves into the past fires at once', async () => {
  const now = Date.parse(getMondayInstant('09:28'));
  const { dispatch, listAlertTimes } = await openHome([buildJob()], { now });

  const jobs = [buildJob({ travelFromPrevMin: 35 })];
  await dispatch(changesPulled(buildSyncResponse({ jobs })));

  expect(listAlertTimes()).toEqual([new Date(now + 2_000).toISOString()]);
});

test('without exact alarms, the alert is inexact and Home links to the setting', async () => {
  const permissions = {
    notifications: 'granted',
    areExactAlarmsAllowed: false,
  };

  const { phone } = await openHome([buildJob()], { permissions });

  expect(phone.pendingAlerts.get('job-1').isExact).toBe(false);
  expect(
    screen.getByRole('button', { name: /alerts may be late.*Open settings/ }),
  ).toBeTruthy();
});

test('without notification permission, Home says that alerts are off', async () => {
  const permissions = { notifications: 'denied', areExactAlarmsAllowed: true };

  const { listAlertTimes } = await openHome([buildJob()], { permissions });

  expect(screen.getByText(/Leave-time alerts are off/)).toBeTruthy();
  expect(listAlertTimes()).toEqual([]);
});

describe('after the first job of the day', () => {
  const jobs = [
    buildJob({
      id: 'first',
      start: getMondayInstant('06:30'),
      status: 'completed',
    }),
    buildJob(),
  ];
  // 5.6 km from the client: 9 minutes at 40 km/h.
  const position = { lat: 40.75, lng: -73.75 };

  test("the alert follows the phone's position", async () => {
    const { listAlertTimes } = await openHome(jobs, { position });

    expect(listAlertTimes()).toEqual([getMondayInstant('09:46')]);
  });

  test('without a position, the alert follows the planned drive', async () => {
    const { listAlertTimes } = await openHome(jobs);

    expect(listAlertTimes()).toEqual([getMondayInstant('09:30')]);
  });

  test('the position is read again after 15 minutes', async () => {
    const { phone, listAlertTimes } = await openHome(jobs, { position });
    phone.position = jobs[1].address;

    phone.now += 15 * 60_000;
    await act(() => jest.advanceTimersByTimeAsync(30_000));
    await flushEffects();

    expect(listAlertTimes()).toEqual([getMondayInstant('09:55')]);
  });
});

test('signing out clears the alerts', async () => {
  const { dispatch, listAlertTimes } = await openHome([buildJob()]);

  await dispatch(signOut());

  expect(listAlertTimes()).toEqual([]);
});

test('an expired session keeps the alerts', async () => {
  const { dispatch, listAlertTimes } = await openHome([buildJob()]);

  await dispatch(tokenRejected('token-of-user-1'));

  expect(listAlertTimes()).toHaveLength(1);
});
