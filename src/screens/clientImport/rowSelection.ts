import type { ImportRow } from './useImportRequest';

/** The numbers of the rows whose checkbox differs from the server's default. */
export type ToggledRows = ReadonlySet<number>;

/** A row without a usable name cannot be imported. An archived one can. */
export const isSelectable = (row: ImportRow): boolean =>
  row.skipReason === null || row.skipReason === 'inactive';

export const isSelected = (row: ImportRow, toggledRows: ToggledRows): boolean =>
  (row.skipReason === null) !== toggledRows.has(row.rowNumber);

export const needsAttention = (row: ImportRow): boolean =>
  row.skipReason !== null || row.warnings.length > 0;

export const toggleRow = (
  toggledRows: ToggledRows,
  { rowNumber }: ImportRow,
): ToggledRows => {
  const rowNumbers = new Set(toggledRows);
  if (!rowNumbers.delete(rowNumber)) {
    rowNumbers.add(rowNumber);
  }
  return rowNumbers;
};

export const setAllSelected = (
  rows: ImportRow[],
  shouldSelect: boolean,
): ToggledRows =>
  new Set(
    rows
      .filter(
        row => isSelectable(row) && (row.skipReason === null) !== shouldSelect,
      )
      .map(row => row.rowNumber),
  );

/** The form fields that tell the server about the user's choices. */
export const buildSelectionFields = (
  rows: ImportRow[],
  toggledRows: ToggledRows,
) => {
  const joinRowNumbers = (selected: boolean) =>
    rows
      .filter(row => toggledRows.has(row.rowNumber))
      .filter(row => isSelected(row, toggledRows) === selected)
      .map(row => row.rowNumber)
      .join(',');
  return {
    includedRows: joinRowNumbers(true),
    excludedRows: joinRowNumbers(false),
  };
};
