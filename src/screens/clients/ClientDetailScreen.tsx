import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  Banner,
  IconButton,
  ListCard,
  ListCardItem,
  ListRow,
  PullToRefresh,
  Screen,
  ScreenHeader,
  SegmentedControl,
  SkeletonList,
} from '../../components';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useToday } from '../../hooks/useNow';
import { useClient } from '../../hooks/useRecords';
import { useRefresh } from '../../hooks/useRefresh';
import type { RootScreenProps } from '../../navigation/routes';
import type { Client } from '../../services/api/models';
import { spacing } from '../../theme';
import { ClientOverview } from './ClientOverview';
import { DeletedClientScreen } from './DeletedClientScreen';
import { HistoryRow } from './HistoryRow';
import { useClientHistory, type HistoryTab } from './useClientHistory';

interface HistoryStatusProps {
  history: ReturnType<typeof useClientHistory>;
  tab: HistoryTab;
}

const HISTORY_TABS: HistoryTab[] = ['jobs', 'payments'];

/** Explains why the history is empty or may be incomplete. */
const HistoryStatus = ({ history, tab }: HistoryStatusProps) => {
  const { t } = useTranslation();
  const isOnline = useIsOnline();

  if (history.error) {
    return isOnline ? (
      <Banner
        tone="neutral"
        icon="cloud-alert-outline"
        message={t('clients.history.loadFailed')}
        action={{ label: t('common.retry'), onPress: history.retry }}
      />
    ) : (
      <Banner
        tone="neutral"
        icon="wifi-off"
        message={t('clients.history.offline')}
      />
    );
  }
  if (history.rows.length > 0) {
    return null;
  }
  return history.isLoading ? (
    <SkeletonList rowCount={2} />
  ) : (
    <ListCard>
      <ListRow
        icon={tab === 'jobs' ? 'calendar-blank-outline' : 'wallet-outline'}
        title={t(`clients.history.empty.${tab}.title`)}
        subtitle={t(`clients.history.empty.${tab}.message`)}
      />
    </ListCard>
  );
};

const ClientDetail = ({ client }: { client: Client }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const { refresh } = useRefresh();
  const today = useToday();
  const [tab, setTab] = useState<HistoryTab>('jobs');
  const history = useClientHistory(client.id, tab);
  const { rows } = history;

  const editButton = (
    <IconButton
      icon="pencil-outline"
      label={t('clients.form.editTitle')}
      onPress={() => navigation.navigate('ClientForm', { clientId: client.id })}
    />
  );

  return (
    <Screen
      header={<ScreenHeader trailing={editButton} />}
      isScrollable={false}
    >
      <FlashList
        data={rows}
        keyExtractor={row => row.id}
        renderItem={({ item, index }) => (
          <ListCardItem
            isFirst={index === 0}
            isLast={index === rows.length - 1}
          >
            <HistoryRow row={item} today={today} />
          </ListCardItem>
        )}
        ListHeaderComponent={
          <View style={styles.header}>
            <ClientOverview client={client} />
            <SegmentedControl
              options={HISTORY_TABS.map(value => ({
                value,
                label: t(`clients.history.${value}`),
              }))}
              value={tab}
              onChange={setTab}
            />
          </View>
        }
        ListFooterComponent={
          <View style={rows.length > 0 && styles.footer}>
            <HistoryStatus history={history} tab={tab} />
          </View>
        }
        onEndReached={history.loadMore}
        maintainVisibleContentPosition={{ disabled: true }}
        refreshControl={<PullToRefresh onRefresh={refresh} />}
        contentContainerStyle={{
          paddingHorizontal: spacing.gutter,
          paddingBottom: insets.bottom + spacing.gutter,
        }}
      />
    </Screen>
  );
};

export const ClientDetailScreen = ({
  route,
}: RootScreenProps<'ClientDetail'>) => {
  const client = useClient(route.params.clientId);
  return client ? <ClientDetail client={client} /> : <DeletedClientScreen />;
};

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingBottom: spacing.md },
  footer: { paddingTop: spacing.md },
});
