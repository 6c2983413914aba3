import {
  buildSelectionFields,
  isSelected,
  setAllSelected,
  toggleRow,
} from './rowSelection';
import type { ImportRow } from './useImportRequest';

const buildRow = (
  rowNumber: number,
  skipReason: ImportRow['skipReason'],
): ImportRow => ({
  rowNumber,
  name: 'Ann Lee',
  phoneE164: null,
  email: null,
  address: null,
  notes: '',
  warnings: [],
  outcome: skipReason ? 'skipped' : 'added',
  skipReason,
  matchedClientName: null,
});

const newRow = buildRow(2, null);
const archivedRow = buildRow(3, 'inactive');
const rows = [newRow, archivedRow, buildRow(4, 'name_missing')];

test('an unticked row is sent as excluded, and a ticked archived row as included', () => {
  const toggledRows = toggleRow(toggleRow(new Set(), newRow), archivedRow);

  expect(buildSelectionFields(rows, toggledRows)).toEqual({
    excludedRows: '2',
    includedRows: '3',
  });
});

test('selecting all leaves out the rows that cannot be imported', () => {
  const toggledRows = setAllSelected(rows, true);

  expect(rows.map(row => isSelected(row, toggledRows))).toEqual([
    true,
    true,
    false,
  ]);
});

test('selecting none clears every row', () => {
  const toggledRows = setAllSelected(rows, false);

  expect(rows.filter(row => isSelected(row, toggledRows))).toEqual([]);
});
