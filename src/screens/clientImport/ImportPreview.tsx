import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  Button,
  ErrorBanner,
  LinkButton,
  ListCard,
  ListCardItem,
  ListRow,
  NeedsConnectionBanner,
  Screen,
  ScreenHeader,
  SectionHeader,
  SegmentedControl,
} from '../../components';
import { useFormatter } from '../../hooks/useFormatter';
import { useIsOnline } from '../../hooks/useIsOnline';
import { spacing } from '../../theme';
import { ImportCounts } from './ImportCounts';
import { ImportRowItem } from './ImportRowItem';
import {
  isSelected,
  needsAttention,
  setAllSelected,
  toggleRow,
  type ToggledRows,
} from './rowSelection';
import type { ImportResult } from './useImportRequest';

interface ImportPreviewProps {
  fileName: string;
  preview: ImportResult;
  toggledRows: ToggledRows;
  errorMessage: string | null;
  onToggledRowsChange: (toggledRows: ToggledRows) => void;
  onConfirm: () => void;
  onBack: () => void;
}

export const ImportPreview = ({
  fileName,
  preview: { rows, source },
  toggledRows,
  errorMessage,
  onToggledRowsChange,
  onConfirm,
  onBack,
}: ImportPreviewProps) => {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const isOnline = useIsOnline();
  const [filter, setFilter] = useState<'all' | 'attention'>('all');
  const attentionRows = rows.filter(needsAttention);
  const visibleRows = filter === 'all' ? rows : attentionRows;
  const selectedRows = rows.filter(row => isSelected(row, toggledRows));
  const selectedCount = selectedRows.length;
  const matchedCount = selectedRows.filter(row => row.matchedClientName).length;

  const listHeader = (
    <View style={styles.header}>
      <ListCard>
        <ListRow
          icon="file-table-outline"
          title={fileName}
          subtitle={t(`clientImport.source.${source}`)}
        />
      </ListCard>
      <ImportCounts
        addedCount={selectedCount - matchedCount}
        matchedCount={matchedCount}
        skippedCount={rows.length - selectedCount}
      />
      <SectionHeader
        title={t('clientImport.preview.rows')}
        trailing={
          <LinkButton
            label={t(`clientImport.preview.${selectedCount ? 'none' : 'all'}`)}
            onPress={() =>
              onToggledRowsChange(setAllSelected(rows, selectedCount === 0))
            }
          />
        }
      />
      {attentionRows.length > 0 && (
        <SegmentedControl
          options={[
            { value: 'all', label: t('clientImport.preview.filterAll') },
            {
              value: 'attention',
              label: t('clientImport.preview.filterAttention', {
                total: formatNumber(attentionRows.length),
              }),
            },
          ]}
          value={filter}
          onChange={setFilter}
        />
      )}
    </View>
  );

  return (
    <Screen
      isScrollable={false}
      header={
        <ScreenHeader title={t('clientImport.preview.title')} onBack={onBack} />
      }
      footer={
        <>
          {isOnline ? (
            <ErrorBanner message={errorMessage} />
          ) : (
            <NeedsConnectionBanner />
          )}
          <Button
            label={t('clientImport.preview.confirm', {
              count: selectedCount,
              total: formatNumber(selectedCount),
            })}
            isDisabled={!isOnline || selectedCount === 0}
            onPress={onConfirm}
          />
        </>
      }
    >
      <FlashList
        data={visibleRows}
        keyExtractor={row => String(row.rowNumber)}
        renderItem={({ item, index }) => (
          <ListCardItem
            isFirst={index === 0}
            isLast={index === visibleRows.length - 1}
          >
            <ImportRowItem
              row={item}
              isSelected={isSelected(item, toggledRows)}
              onToggle={() => onToggledRowsChange(toggleRow(toggledRows, item))}
            />
          </ListCardItem>
        )}
        ListHeaderComponent={listHeader}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.list}
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  header: {
    gap: spacing.md,
    paddingTop: spacing.xs,
    paddingBottom: spacing.md,
  },
  list: { paddingBottom: spacing.gutter, paddingHorizontal: spacing.gutter },
});
