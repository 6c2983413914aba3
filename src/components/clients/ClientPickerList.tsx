import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useClientSearch } from '../../hooks/useClientSearch';
import { useJobs } from '../../hooks/useJobs';
import { useNow } from '../../hooks/useNow';
import type { Client } from '../../services/api/models';
import { spacing } from '../../theme';
import { listRecentClientIds } from '../../utils/clientActivity';
import { buildListItems, type ClientListItem } from '../../utils/clientSearch';
import { AppText } from '../AppText';
import { Divider } from '../Card';
import { ListRow } from '../ListRow';
import { SearchField } from '../TextField';
import { ClientRow } from './ClientRow';

interface ClientPickerListProps {
  onSelect: (client: Client) => void;
  /** Receives the search text, which starts the new client's details. */
  onCreate: (query: string) => void;
}

const RECENT_CLIENT_COUNT = 4;
/** A shorter list needs no shortcut to its recent clients. */
const MIN_CLIENT_COUNT_FOR_RECENTS = 8;

const usePickerItems = (query: string): ClientListItem[] => {
  const { t } = useTranslation();
  const entries = useClientSearch(query);
  const jobs = useJobs();
  const now = useNow();

  return useMemo(() => {
    if (query || entries.length < MIN_CLIENT_COUNT_FOR_RECENTS) {
      return buildListItems(entries);
    }
    const section = t('clients.picker.recent');
    const recentEntries = listRecentClientIds(jobs, now, RECENT_CLIENT_COUNT)
      .flatMap(id => entries.find(({ client }) => client.id === id) ?? [])
      .map(({ client }) => ({ client, section }));
    return buildListItems([...recentEntries, ...entries]);
  }, [entries, jobs, now, query, t]);
};

export const ClientPickerList = ({
  onSelect,
  onCreate,
}: ClientPickerListProps) => {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const [query, setQuery] = useState('');
  const trimmedQuery = query.trim();
  const items = usePickerItems(trimmedQuery);

  const renderItem = ({ item }: { item: ClientListItem }) =>
    item.type === 'header' ? (
      <AppText
        role="heading"
        variant="label"
        color="textSecondary"
        style={styles.header}
      >
        {item.title}
      </AppText>
    ) : (
      <>
        {!item.isFirst && <Divider />}
        <ClientRow
          client={item.client}
          trailing={null}
          onPress={() => onSelect(item.client)}
        />
      </>
    );

  return (
    <>
      <View style={styles.search}>
        <SearchField
          label={t('clients.list.search')}
          value={query}
          onChangeText={setQuery}
        />
      </View>
      <BottomSheetFlatList
        data={items}
        keyExtractor={(item: ClientListItem) => item.key}
        renderItem={renderItem}
        ListHeaderComponent={
          <ListRow
            icon="account-plus-outline"
            title={t('clients.form.newTitle')}
            titleColor="primary"
            subtitle={trimmedQuery}
            onPress={() => onCreate(trimmedQuery)}
          />
        }
        ListEmptyComponent={
          <AppText color="textSecondary" align="center" style={styles.empty}>
            {t('common.noMatches')}
          </AppText>
        }
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={[styles.list, { paddingBottom: insets.bottom }]}
      />
    </>
  );
};

const styles = StyleSheet.create({
  search: { paddingVertical: spacing.xs, paddingHorizontal: spacing.gutter },
  list: { paddingHorizontal: spacing.gutter },
  header: { paddingTop: spacing.sm },
  empty: { padding: spacing.xl },
});
