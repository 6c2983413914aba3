/** Keeps a retry of a refused edit from overwriting what the user has entered since. */
import type { JobPatch } from '../services/api/models';
import type { Mutation } from './queueSlice';

/** These say how to apply a patch, and change nothing by themselves. */
const OPTION_FIELDS = [
  'scope',
  'allowConflict',
  'notifyClient',
  'statusChangedAt',
  'arrivesAt',
];

/** For a field of a newer patch, the other fields that an older patch must no longer send. */
const DEPENDENT_FIELDS: Record<string, (keyof JobPatch)[]> = {
  // An end is an instant, so it is valid only with the start that it was entered for.
  start: ['end'],
  // The server resets the duration and the price for a new service or new add-ons.
  end: ['serviceId', 'addOnIds'],
  priceCents: ['serviceId', 'addOnIds'],
};

const listValueFields = (patch: JobPatch) =>
  Object.keys(patch).filter(field => !OPTION_FIELDS.includes(field));

const listSupersededFields = (laterMutations: Mutation[], jobId: string) =>
  laterMutations
    .flatMap(later =>
      later.jobId === jobId && later.type === 'update'
        ? listValueFields(later.body)
        : [],
    )
    .flatMap(field => [field, ...(DEPENDENT_FIELDS[field] ?? [])]);

/**
 * Removes from each refused edit the fields that a later edit with one of `supersedingStatuses`
 * sets, and drops an emptied edit.
 */
export const removeSupersededEdits = (
  queue: Mutation[],
  supersedingStatuses: Mutation['status'][],
): Mutation[] =>
  queue.flatMap((mutation, index) => {
    if (mutation.type !== 'update' || mutation.status !== 'refused') {
      return mutation;
    }
    const supersededFields = listSupersededFields(
      queue
        .slice(index + 1)
        .filter(({ status }) => supersedingStatuses.includes(status)),
      mutation.jobId,
    );
    const body: JobPatch = Object.fromEntries(
      Object.entries(mutation.body).filter(
        ([field]) => !supersededFields.includes(field),
      ),
    );
    return listValueFields(body).length > 0 ? { ...mutation, body } : [];
  });
