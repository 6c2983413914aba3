import { NavigationRouteContext } from '@react-navigation/native';
import { useCallback, useContext, useEffect, useRef, useState } from 'react';
import {
  useForm,
  type DefaultValues,
  type FieldValues,
  type UseFormProps,
  type UseFormReturn,
} from 'react-hook-form';

import {
  draftChanged,
  draftDiscarded,
  draftInterrupted,
} from '../store/draftsSlice';
import { useAppStore } from '../store/hooks';
import { copyJson, isJsonEqual } from '../utils/json';

type DraftFormOptions<Values extends FieldValues> = Omit<
  UseFormProps<Values>,
  'defaultValues'
> & { defaultValues: DefaultValues<Values> };

export type DraftForm<Values extends FieldValues> = UseFormReturn<Values> & {
  /** Call it after saving, or when the user drops the input. */
  discardDraft(): void;
  isDraftRestored: boolean;
};

/** A draft holds only the edited fields, so that it never hides newer values of the others. */
const pickChangedFields = (values: FieldValues, initial: FieldValues) =>
  Object.fromEntries(
    Object.entries(values).filter(
      ([name, value]) => !isJsonEqual(value, initial[name]),
    ),
  );

/** Remembers the screen if an expired session closes it while it has a draft. */
const useReturnAfterSignIn = (key: string) => {
  const store = useAppStore();
  const route = useContext(NavigationRouteContext);

  useEffect(
    () => () => {
      const { session, drafts, records } = store.getState();
      const isInterrupted =
        session.status === 'expired' && drafts.valuesByKey[key];
      // Setup resumes at its saved step, and its routes do not exist afterwards.
      if (
        route &&
        isInterrupted &&
        records.business?.setupState === 'complete'
      ) {
        store.dispatch(
          draftInterrupted({ name: route.name, params: route.params }),
        );
      }
    },
    [key, route, store],
  );
};

/** react-hook-form's useForm, with the input stored on the phone under `key` until discarded. */
export const useDraftForm = <Values extends FieldValues>(
  key: string,
  options: DraftFormOptions<Values>,
): DraftForm<Values> => {
  const store = useAppStore();
  const [draft] = useState(() => store.getState().drafts.valuesByKey[key]);
  const initialValues = useRef<FieldValues>(options.defaultValues);
  // The store freezes its state and react-hook-form mutates its values, so they share none.
  const form = useForm<Values>({
    ...options,
    defaultValues: { ...options.defaultValues, ...copyJson(draft ?? {}) },
  });
  const { subscribe } = form;

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values }) => {
          const changes = pickChangedFields(values, initialValues.current);
          store.dispatch(
            Object.keys(changes).length > 0
              ? draftChanged({ key, values: copyJson(changes) })
              : draftDiscarded(key),
          );
        },
      }),
    [key, store, subscribe],
  );
  useReturnAfterSignIn(key);

  const { getValues } = form;
  const discardDraft = useCallback(() => {
    // react-hook-form notifies again when a submit ends, which must not bring the draft back.
    initialValues.current = copyJson(getValues());
    store.dispatch(draftDiscarded(key));
  }, [getValues, key, store]);

  return { ...form, discardDraft, isDraftRestored: draft !== undefined };
};
