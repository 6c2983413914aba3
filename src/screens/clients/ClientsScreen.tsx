import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { memo, useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  AppText,
  EmptyState,
  IconButton,
  ListCardItem,
  PullToRefresh,
  Screen,
  ScreenHeader,
  SearchField,
} from '../../components';
import { useClientSearch } from '../../hooks/useClientSearch';
import { useJobs } from '../../hooks/useJobs';
import { useNow } from '../../hooks/useNow';
import { useClients } from '../../hooks/useRecords';
import { useRefresh } from '../../hooks/useRefresh';
import { spacing } from '../../theme';
import { summarizeActivity } from '../../utils/clientActivity';
import { buildListItems, type ClientListItem } from '../../utils/clientSearch';
import { ClientActivityRow } from './ClientActivityRow';

const ClientList = memo(({ query }: { query: string }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { refresh } = useRefresh();
  const entries = useClientSearch(query);
  const items = useMemo(() => buildListItems(entries), [entries]);
  const jobs = useJobs();
  const now = useNow();
  const activities = useMemo(() => summarizeActivity(jobs, now), [jobs, now]);

  const renderItem = ({ item }: { item: ClientListItem }) =>
    item.type === 'header' ? (
      <AppText
        role="heading"
        variant="label"
        color="textSecondary"
        style={styles.letter}
      >
        {item.title}
      </AppText>
    ) : (
      <ListCardItem isFirst={item.isFirst} isLast={item.isLast}>
        <ClientActivityRow
          client={item.client}
          activity={activities.get(item.client.id)}
          now={now}
          showsContactDetails={query !== ''}
        />
      </ListCardItem>
    );

  return (
    <FlashList
      data={items}
      renderItem={renderItem}
      keyExtractor={item => item.key}
      getItemType={item => item.type}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      refreshControl={<PullToRefresh onRefresh={refresh} />}
      contentContainerStyle={styles.list}
      ListEmptyComponent={
        <View style={styles.noMatches}>
          <EmptyState
            icon="account-search-outline"
            tone="neutral"
            title={t('clients.list.noMatches.title')}
            message={t('clients.list.noMatches.message')}
            action={{
              label: t('clients.list.noMatches.add'),
              variant: 'secondary',
              onPress: () =>
                navigation.navigate('ClientForm', { searchQuery: query }),
            }}
          />
        </View>
      }
    />
  );
});

export const ClientsScreen = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { refresh } = useRefresh();
  const hasClients = useClients().length > 0;
  const [query, setQuery] = useState('');
  // The typed letter appears first, and the list follows.
  const listQuery = useDeferredValue(query.trim());
  const openForm = () => navigation.navigate('ClientForm');
  const openImport = () => navigation.navigate('ClientImport');

  const header = (
    <ScreenHeader
      variant="large"
      title={t('common.tabs.Clients')}
      trailing={
        <>
          <IconButton
            icon="account-arrow-down-outline"
            label={t('clientImport.title')}
            onPress={openImport}
          />
          <IconButton
            icon="plus"
            label={t('clients.form.newTitle')}
            onPress={openForm}
          />
        </>
      }
    />
  );

  if (!hasClients) {
    return (
      <Screen header={header} onRefresh={refresh}>
        <EmptyState
          icon="account-multiple-outline"
          title={t('clients.list.empty.title')}
          message={t('clients.list.empty.message')}
          action={{
            label: t('clients.list.empty.add'),
            icon: 'plus',
            onPress: openForm,
          }}
          secondaryAction={{
            label: t('clients.list.empty.import'),
            onPress: openImport,
          }}
        />
      </Screen>
    );
  }

  return (
    <Screen header={header} isScrollable={false}>
      <View style={styles.search}>
        <SearchField
          label={t('clients.list.search')}
          value={query}
          onChangeText={setQuery}
        />
      </View>
      <ClientList query={listQuery} />
    </Screen>
  );
};

const styles = StyleSheet.create({
  search: { paddingVertical: spacing.xs, paddingHorizontal: spacing.gutter },
  list: { paddingBottom: spacing.gutter, paddingHorizontal: spacing.gutter },
  letter: { paddingTop: spacing.md, paddingBottom: spacing.sm },
  noMatches: { paddingTop: spacing.sm },
});
