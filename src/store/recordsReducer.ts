/**
 * The rows that the server has confirmed. This is a plain reducer, because Immer would walk and
 * freeze thousands of rows on every start.
 */
import { createAction, type UnknownAction } from '@reduxjs/toolkit';

import type {
  Availability,
  Business,
  Client,
  Job,
  Payment,
  Service,
  SyncResponse,
  TimeBlock,
} from '../services/api/models';
import { isJsonEqual } from '../utils/json';
import { accountLoaded } from './accountLoaded';

export interface Row {
  id: string;
}

export type Table<TableRow extends Row> = Readonly<Record<string, TableRow>>;

export interface Tables {
  services: Table<Service>;
  clients: Table<Client>;
  jobs: Table<Job>;
  timeBlocks: Table<TimeBlock>;
  payments: Table<Payment>;
}

export interface DayEarnings {
  date: string;
  totalCents: number;
}

export interface RecordsState extends Tables {
  cursor: { since: number; epoch: string } | null;
  business: Business | null;
  availability: Availability | null;
  /** The last total that Home showed, for use offline. */
  dayEarnings: DayEarnings | null;
}

export const emptyRecords: RecordsState = {
  cursor: null,
  business: null,
  availability: null,
  dayEarnings: null,
  services: {},
  clients: {},
  jobs: {},
  timeBlocks: {},
  payments: {},
};

export const changesPulled = createAction<SyncResponse>('records/pulled');

/** A job older than the synced history, which a screen loaded by its id. */
export const pastJobLoaded = createAction<Job>('records/pastJobLoaded');

export const dayEarningsLoaded = createAction<DayEarnings>(
  'records/dayEarningsLoaded',
);

const updateTable = <TableRow extends Row>(
  table: Table<TableRow>,
  changedRows: TableRow[],
  deletedIds: string[],
): Table<TableRow> => {
  if (changedRows.length === 0 && deletedIds.length === 0) {
    return table;
  }
  const updatedTable = { ...table };
  for (const id of deletedIds) {
    delete updatedTable[id];
  }
  for (const row of changedRows) {
    updatedTable[row.id] = row;
  }
  return updatedTable;
};

/** Keeps the identity of an unchanged value, so that the screens that read it do not render. */
const keepIfEqual = <Value>(previous: Value, next: Value): Value =>
  isJsonEqual(previous, next) ? previous : next;

const applyChanges = (
  state: RecordsState,
  changes: SyncResponse,
): RecordsState => {
  const base = changes.isFull ? emptyRecords : state;
  const { deleted } = changes;
  return {
    cursor: keepIfEqual(state.cursor, {
      since: changes.revision,
      epoch: changes.epoch,
    }),
    business: keepIfEqual(state.business, changes.business),
    availability: keepIfEqual(state.availability, changes.availability),
    dayEarnings: state.dayEarnings,
    services: updateTable(base.services, changes.services, deleted.services),
    clients: updateTable(base.clients, changes.clients, deleted.clients),
    jobs: updateTable(base.jobs, changes.jobs, deleted.jobs),
    timeBlocks: updateTable(
      base.timeBlocks,
      changes.timeBlocks,
      deleted.timeBlocks,
    ),
    payments: updateTable(base.payments, changes.payments, deleted.payments),
  };
};

export const recordsReducer = (
  state: RecordsState = emptyRecords,
  action: UnknownAction,
): RecordsState => {
  if (accountLoaded.match(action)) {
    return action.payload.records;
  }
  if (changesPulled.match(action)) {
    return applyChanges(state, action.payload);
  }
  if (pastJobLoaded.match(action) && !state.jobs[action.payload.id]) {
    return { ...state, jobs: updateTable(state.jobs, [action.payload], []) };
  }
  if (dayEarningsLoaded.match(action)) {
    return { ...state, dayEarnings: action.payload };
  }
  return state;
};
