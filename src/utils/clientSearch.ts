import type { Client } from '../services/api/models';
import { normalizeSearchText } from './text';

interface ClientEntry {
  client: Client;
  /** The initial of the name, or `#`. */
  section: string;
  sortKey: string;
  searchText: string;
}

export type ClientListItem =
  | { type: 'header'; key: string; title: string }
  | {
      type: 'client';
      key: string;
      client: Client;
      isFirst: boolean;
      isLast: boolean;
    };

const OTHER_SECTION = '#';
const PHONE_QUERY = /^[\d\s()+.\-\u202a-\u202e]+$/;

/** The store keeps the identity of unchanged clients, so a sync normalizes only changed ones. */
const entryCache = new WeakMap<Client, ClientEntry>();

const createEntry = (client: Client): ClientEntry => {
  const name = normalizeSearchText(client.name);
  const street = normalizeSearchText(client.address?.text ?? '');
  const initial = name.charAt(0);
  const isLetter = initial !== initial.toUpperCase();
  return {
    client,
    section: isLetter ? initial.toUpperCase() : OTHER_SECTION,
    sortKey: `${isLetter ? 0 : 1}${name}`,
    searchText: `${name} ${street}`,
  };
};

const getEntry = (client: Client): ClientEntry => {
  const entry = entryCache.get(client) ?? createEntry(client);
  entryCache.set(client, entry);
  return entry;
};

/** Sorts by name. Comparing precomputed keys avoids a native Intl.Collator call per comparison. */
export const buildClientIndex = (clients: readonly Client[]): ClientEntry[] =>
  clients
    .map(getEntry)
    .sort(
      (a, b) => Number(a.sortKey > b.sortKey) - Number(a.sortKey < b.sortKey),
    );

export const isPhoneQuery = (query: string): boolean =>
  PHONE_QUERY.test(query) && /\d/.test(query);

/** Keeps the entries whose name and street contain every word, or whose phone has the digits. */
export const searchClients = (
  index: readonly ClientEntry[],
  query: string,
): readonly ClientEntry[] => {
  const words = normalizeSearchText(query).split(/\s+/).filter(Boolean);
  if (words.length === 0) {
    return index;
  }
  // E.164 has no trunk prefix: 099 123 456 is stored as +59899123456.
  const digits = isPhoneQuery(query)
    ? query.replace(/\D/g, '').replace(/^0+(?=\d)/, '')
    : '';
  return index.filter(
    ({ client, searchText }) =>
      (digits !== '' && client.phoneE164?.includes(digits)) ||
      words.every(word => searchText.includes(word)),
  );
};

/** Flattens sorted entries into the headers and rows of a virtualized list. */
export const buildListItems = (
  entries: readonly Pick<ClientEntry, 'client' | 'section'>[],
): ClientListItem[] => {
  const items: ClientListItem[] = [];
  entries.forEach(({ client, section }, index) => {
    const isFirst = entries[index - 1]?.section !== section;
    const isLast = entries[index + 1]?.section !== section;
    if (isFirst) {
      items.push({ type: 'header', key: `header:${section}`, title: section });
    }
    items.push({
      type: 'client',
      key: section + client.id,
      client,
      isFirst,
      isLast,
    });
  });
  return items;
};
