import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, Icon, Touchable, type IconName } from '../components';
import { useIsKeyboardVisible } from '../hooks/useIsKeyboardVisible';
import { useIsNarrow } from '../hooks/useIsNarrow';
import { createThemedStyles, sizes } from '../theme';
import type { TabParamList } from './routes';

const TAB_ICONS: Record<
  keyof TabParamList,
  { active: IconName; inactive: IconName }
> = {
  Home: { active: 'home-variant', inactive: 'home-variant-outline' },
  Calendar: { active: 'calendar-blank', inactive: 'calendar-blank-outline' },
  Clients: { active: 'account-multiple', inactive: 'account-multiple-outline' },
  Earnings: { active: 'wallet', inactive: 'wallet-outline' },
  Settings: { active: 'cog', inactive: 'cog-outline' },
};

export const TabBar = ({ state, navigation, insets }: BottomTabBarProps) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const isNarrow = useIsNarrow();

  if (useIsKeyboardVisible()) {
    return null;
  }
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map((route, index) => {
        const name = route.name as keyof TabParamList;
        const isActive = index === state.index;
        const color = isActive ? 'primary' : 'textSecondary';
        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-selected={isActive}
            style={styles.tab}
            onPress={() => {
              // useScrollToTop listens to this event.
              navigation.emit({
                type: 'tabPress',
                target: route.key,
                canPreventDefault: true,
              });
              navigation.navigate(name);
            }}
          >
            <Icon
              name={TAB_ICONS[name][isActive ? 'active' : 'inactive']}
              size={26}
              color={color}
            />
            <AppText
              variant={isActive ? 'captionStrong' : 'caption'}
              color={color}
              numberOfLines={1}
              maxFontSizeMultiplier={1.2}
              style={isNarrow && styles.narrowLabel}
            >
              {t(`common.tabs.${name}`)}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
};

const useStyles = createThemedStyles(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  tab: {
    flex: 1,
    minHeight: sizes.control,
    alignItems: 'center',
    gap: 2,
    paddingTop: 8,
    paddingBottom: 4,
  },
  narrowLabel: { fontSize: 11, letterSpacing: -0.2 },
}));
