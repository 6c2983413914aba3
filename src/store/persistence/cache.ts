/** Stores the confirmed rows in shards, because Android limits one entry to about 2 MB. */
import { shallowEqual } from 'react-redux';

import type { Job, Payment, TimeBlock } from '../../services/api/models';
import type { KeyValueStorage } from '../../services/deviceServices';
import { isOwed } from '../../utils/jobs';
import { CACHED_HISTORY_DAYS } from '../../config/limits';
import { DAY_MS } from '../../utils/time';
import {
  emptyRecords,
  type RecordsState,
  type Row,
  type Table,
  type Tables,
} from '../recordsReducer';
import { getCachePrefix } from './storageKeys';

/** Increase it when a synced row changes shape. The cache is then discarded and pulled again. */
const CACHE_VERSION = 1;
const SHARD_COUNT = 32;
const HISTORY_MS = CACHED_HISTORY_DAYS * DAY_MS;
const HEADER_NAME = 'header';
const TABLE_NAMES: (keyof Tables)[] = [
  'services',
  'clients',
  'jobs',
  'timeBlocks',
  'payments',
];

type Header = Omit<RecordsState, keyof Tables> & { version: number };

const buildHeader = (records: RecordsState): Header => ({
  version: CACHE_VERSION,
  cursor: records.cursor,
  business: records.business,
  availability: records.availability,
  dayEarnings: records.dayEarnings,
});

/** Ids are random, so their last two characters spread the rows evenly. */
const getShardIndex = (id: string): number =>
  (id.charCodeAt(id.length - 1) +
    7 * id.charCodeAt(Math.max(id.length - 2, 0))) %
  SHARD_COUNT;

const splitIntoShards = (table: Table<Row>): Row[][] => {
  const shards = Array.from({ length: SHARD_COUNT }, (): Row[] => []);
  for (const row of Object.values(table)) {
    shards[getShardIndex(row.id)]?.push(row);
  }
  return shards;
};

/** Returns the entries to write so that a cache that holds `saved` holds `current`. */
export const getChangedCacheEntries = (
  userId: string,
  saved: RecordsState,
  current: RecordsState,
): Record<string, unknown> => {
  const prefix = getCachePrefix(userId);
  const entries: Record<string, unknown> = {};
  if (!shallowEqual(buildHeader(saved), buildHeader(current))) {
    entries[prefix + HEADER_NAME] = buildHeader(current);
  }
  for (const name of TABLE_NAMES) {
    if (saved[name] !== current[name]) {
      const savedShards = splitIntoShards(saved[name]);
      splitIntoShards(current[name]).forEach((shard, index) => {
        if (!shallowEqual(shard, savedShards[index])) {
          entries[`${prefix}${name}:${index}`] = shard;
        }
      });
    }
  }
  return entries;
};

const parseCache = (
  entries: Record<string, string | null>,
  prefix: string,
  now: number,
): RecordsState => {
  const { version, ...header }: Header = JSON.parse(
    entries[prefix + HEADER_NAME] ?? '{}',
  );
  if (version !== CACHE_VERSION) {
    throw new Error(`cache version=${version}, expected ${CACHE_VERSION}`);
  }

  const parseTable = <TableRow extends Row>(
    name: keyof Tables,
    isKept: (row: TableRow) => boolean = () => true,
  ): Table<TableRow> => {
    const table: Record<string, TableRow> = {};
    for (let index = 0; index < SHARD_COUNT; index++) {
      const shard = entries[`${prefix}${name}:${index}`] ?? '[]';
      for (const row of JSON.parse(shard) as TableRow[]) {
        if (isKept(row)) {
          table[row.id] = row;
        }
      }
    }
    return table;
  };

  // The same rows as a full sync returns.
  const isRecent = (instant: string) => Date.parse(instant) >= now - HISTORY_MS;
  return {
    ...header,
    services: parseTable('services'),
    clients: parseTable('clients'),
    jobs: parseTable<Job>('jobs', job => isRecent(job.start) || isOwed(job)),
    timeBlocks: parseTable<TimeBlock>('timeBlocks', row => isRecent(row.end)),
    payments: parseTable<Payment>('payments', row => isRecent(row.createdAt)),
  };
};

/** Discards a cache that is unreadable or of another version. The next sync is then a full one. */
export const loadCache = async (
  storage: KeyValueStorage,
  userId: string,
  now: number,
): Promise<RecordsState> => {
  const prefix = getCachePrefix(userId);
  const keys = (await storage.getAllKeys()).filter(key =>
    key.startsWith(prefix),
  );
  try {
    return parseCache(await storage.getMany(keys), prefix, now);
  } catch {
    await storage.removeMany(keys);
    return emptyRecords;
  }
};
