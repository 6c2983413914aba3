import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Avatar, ScreenHeader, StatusBadge, Touchable } from '../../components';
import { useFormatter } from '../../hooks/useFormatter';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { useBusiness } from '../../hooks/useRecords';
import { sizes } from '../../theme';
import { capitalize } from '../../utils/dateFormatter';

const getPartOfDay = (clockTime: string) => {
  if (clockTime < '12:00') {
    return 'morning';
  }
  return clockTime < '18:00' ? 'afternoon' : 'evening';
};

export const HomeHeader = ({ now, today }: { now: number; today: string }) => {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { formatDate, toClockTime } = useFormatter();
  const { isPro, logoUrl, ownerName, planStatus } = useBusiness();
  const isNarrow = useIsNarrow();
  const planName = t(isPro ? 'common.pro' : 'common.free');
  const proTone = planStatus === 'past_due' ? 'travel' : 'primary';

  return (
    <ScreenHeader
      variant="large"
      overline={capitalize(formatDate(today, 'long'))}
      title={t(`home.greeting.${getPartOfDay(toClockTime(now))}`, {
        name: ownerName.split(' ')[0],
      })}
      trailing={
        <View style={styles.actions}>
          <Touchable
            aria-label={t('home.planLabel', { plan: planName })}
            onPress={() => navigate('Plan')}
            style={styles.target}
          >
            <StatusBadge label={planName} tone={isPro ? proTone : 'neutral'} />
          </Touchable>
          {!isNarrow && (
            <Touchable
              aria-label={t('home.profileLabel')}
              onPress={() => navigate('Tabs', { screen: 'Settings' })}
              style={styles.target}
            >
              <Avatar name={ownerName} imageUrl={logoUrl} tone="primary" />
            </Touchable>
          )}
        </View>
      }
    />
  );
};

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', gap: 2, marginRight: -2 },
  target: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
