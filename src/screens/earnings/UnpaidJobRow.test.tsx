import { fireEvent, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { buildBusiness, buildJob } from '../../../test/factories';
import { renderWithStore } from '../../../test/render';
import { Stack } from '../../navigation/stack';
import { UnpaidJobRow } from './UnpaidJobRow';

beforeAll(() => jest.useFakeTimers());

test('without payouts, an unpaid job leads straight to its charge', async () => {
  await renderWithStore(
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="UnpaidJobs">
        {() => <UnpaidJobRow job={buildJob({ status: 'completed' })} />}
      </Stack.Screen>
      <Stack.Screen name="Charge">
        {({ route }) => <Text>Charging {route.params?.jobId}</Text>}
      </Stack.Screen>
    </Stack.Navigator>,
    { records: { business: buildBusiness({ payoutsEnabled: false }) } },
  );

  fireEvent.press(screen.getByRole('button', { name: 'Charge: Priya Nair' }));

  expect(screen.getByText('Charging job-1')).toBeOnTheScreen();
});
