import { NavigationRouteContext } from '@react-navigation/native';
import { act, renderHook } from '@testing-library/react-native';

import { buildBusiness, buildSyncResponse } from '../../test/factories';
import { createProviders } from '../../test/render';
import { signInAs } from '../../test/testStore';
import { changesPulled } from '../store/recordsReducer';
import { tokenRejected } from '../store/sessionSlice';
import { useDraftForm } from './useDraftForm';

const ROUTE = { key: 'form', name: 'ClientForm', params: { clientId: 'ana' } };
const SAVED_VALUES = { name: 'Ana', notes: '' };

/** Opens a form, and types a note into it. */
const openEditedForm = async () => {
  const { wrapper: Providers, store } = await createProviders();
  const openForm = (defaultValues = SAVED_VALUES) =>
    renderHook(() => useDraftForm('client:ana', { defaultValues }), {
      wrapper: ({ children }) => (
        <Providers>
          <NavigationRouteContext value={ROUTE}>
            {children}
          </NavigationRouteContext>
        </Providers>
      ),
    });
  const { result, unmount } = openForm();
  act(() => result.current.setValue('notes', 'Two dogs'));
  return { form: result.current, closeForm: unmount, openForm, store };
};

test('a reopened form has the draft, over the newer values of other fields', async () => {
  const { closeForm, openForm } = await openEditedForm();
  closeForm();

  const { result } = openForm({ name: 'Ana Ruiz', notes: '' });

  expect(result.current.getValues()).toEqual({
    name: 'Ana Ruiz',
    notes: 'Two dogs',
  });
});

test('undoing the edit removes the draft', async () => {
  const { form, store } = await openEditedForm();

  act(() => form.setValue('notes', ''));

  expect(store.getState().drafts.valuesByKey).toEqual({});
});

test('a draft discarded during a submit stays discarded', async () => {
  const { form, store } = await openEditedForm();

  await act(() => form.handleSubmit(form.discardDraft)());

  expect(store.getState().drafts.valuesByKey).toEqual({});
});

test('a setup step is not reopened after an expired session', async () => {
  const { closeForm, store } = await openEditedForm();
  const business = buildBusiness({ setupState: 'profile' });
  act(() => store.dispatch(changesPulled(buildSyncResponse({ business }))));
  await act(async () => store.dispatch(tokenRejected('token-of-user-1')));

  closeForm();

  expect(store.getState().drafts.interruptedRoute).toBeNull();
});

test('an expired session keeps the draft and its screen for the next sign-in', async () => {
  const { closeForm, store } = await openEditedForm();
  await act(async () => store.dispatch(tokenRejected('token-of-user-1')));
  closeForm();

  await signInAs(store, 'user-1');

  expect(store.getState().drafts).toEqual({
    valuesByKey: { 'client:ana': { notes: 'Two dogs' } },
    interruptedRoute: { name: 'ClientForm', params: ROUTE.params },
  });
});
