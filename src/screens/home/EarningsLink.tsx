import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText, Skeleton, Touchable } from '../../components';
import { useApiQuery } from '../../hooks/useApiQuery';
import { useFormatter } from '../../hooks/useFormatter';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { dayEarningsLoaded } from '../../store/recordsReducer';
import { sizes } from '../../theme';

/** `totalCents` is the server's total, or the last one that this phone saw for `date`. */
const useDayEarnings = (date: string) => {
  const dispatch = useAppDispatch();
  const cached = useAppSelector(state => state.records.dayEarnings);
  const { data, isLoading } = useApiQuery(
    '/earnings',
    { query: { from: date, to: date } },
    { refetchOnSync: true },
  );
  const loadedCents = data?.items[0]?.totalCents;

  useEffect(() => {
    if (loadedCents !== undefined) {
      dispatch(dayEarningsLoaded({ date, totalCents: loadedCents }));
    }
  }, [date, loadedCents, dispatch]);

  const cachedCents = cached?.date === date ? cached.totalCents : undefined;
  return { totalCents: loadedCents ?? cachedCents, isLoading };
};

export const EarningsLink = ({ today }: { today: string }) => {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { formatMoney } = useFormatter();
  const { totalCents, isLoading } = useDayEarnings(today);

  if (totalCents === undefined) {
    return isLoading ? <Skeleton width={110} height={18} /> : null;
  }
  return (
    <Touchable
      onPress={() => navigate('Tabs', { screen: 'Earnings' })}
      style={styles.link}
    >
      <AppText variant="detail" color="textSecondary">
        <AppText
          variant="bodyStrong"
          color={totalCents > 0 ? 'success' : 'text'}
        >
          {formatMoney(totalCents)}
        </AppText>{' '}
        {t('home.earned')}
      </AppText>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  link: { minHeight: sizes.touchTarget, justifyContent: 'center' },
});
