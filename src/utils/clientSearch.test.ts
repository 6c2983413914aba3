import { buildClient } from '../../test/factories';
import {
  buildClientIndex,
  buildListItems,
  searchClients,
} from './clientSearch';

const buildAddress = (text: string) => ({ text, lat: 0, lng: 0 });

const index = buildClientIndex([
  buildClient({
    id: '1',
    name: 'Zoë O’Brien',
    phoneE164: '+12125550142',
    address: buildAddress('40 Alder Road'),
  }),
  buildClient({
    id: '2',
    name: 'Álvaro Peña',
    phoneE164: '+59899123456',
    address: buildAddress('Steinstraße 7'),
  }),
  buildClient({ id: '3', name: '24h Towing', phoneE164: null, address: null }),
  buildClient({ id: '4', name: 'amy Lee', phoneE164: null, address: null }),
]);

describe('searchClients', () => {
  it.each([
    ['a name without its accents', 'alvaro pena', 'Álvaro Peña'],
    ['a name without its apostrophe', 'obrien', 'Zoë O’Brien'],
    ['words in any order', ' brien  zoë ', 'Zoë O’Brien'],
    ['a street', 'steinstrasse', 'Álvaro Peña'],
    ['a house number', '40', 'Zoë O’Brien'],
    ['a name with a street', 'zoe alder', 'Zoë O’Brien'],
    ['a formatted phone', '(212) 555-01', 'Zoë O’Brien'],
    ['a pasted phone', '\u202d+1 212 555 0142\u202c', 'Zoë O’Brien'],
    ['a phone with its trunk prefix', '099 123', 'Álvaro Peña'],
  ])('finds a client by %s', (_, query, expectedName) => {
    const names = searchClients(index, query).map(({ client }) => client.name);

    expect(names).toEqual([expectedName]);
  });

  it('returns everybody for a blank query', () => {
    expect(searchClients(index, '  ')).toHaveLength(4);
  });

  it('treats pattern characters as text', () => {
    expect(searchClients(index, '.*')).toEqual([]);
  });
});

describe('buildListItems', () => {
  it('groups by unaccented initial, with other characters last', () => {
    const labels = buildListItems(index).map(item =>
      item.type === 'header' ? item.title : item.client.name,
    );

    expect(labels).toEqual([
      'A',
      'Álvaro Peña',
      'amy Lee',
      'Z',
      'Zoë O’Brien',
      '#',
      '24h Towing',
    ]);
  });
});
