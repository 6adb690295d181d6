import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSelector } from 'react-redux';

import { selectBadgeCount } from '../application/selectors';
import { Icon } from '../components/Icon';
import { RecentsScreen } from '../screens/Recents/RecentsScreen';
import { ScheduleScreen } from '../screens/Schedule/ScheduleScreen';
import { SettingsScreen } from '../screens/Settings/SettingsScreen';
import { createStyles } from '../theme/createStyles';
import { fontFamilies } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';

const TAB_BAR_HEIGHT = 54;

const Tabs = createBottomTabNavigator();

function createTabOptions(title, iconName) {
  return {
    title,
    tabBarAccessibilityLabel: title,
    tabBarIcon: ({ focused }) => (
      <Icon
        name={iconName}
        size={24}
        color={focused ? 'primary' : 'onSurfaceVariant'}
      />
    ),
  };
}

export function TabNavigator() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const badgeCount = useSelector(selectBadgeCount);
  const badgeOptions = badgeCount > 0 && {
    tabBarBadge: badgeCount,
    tabBarAccessibilityLabel: t('navigation.scheduleWithBadge', {
      count: badgeCount,
    }),
  };

  return (
    <Tabs.Navigator
      screenOptions={({ route }) => ({
        headerShown: false,
        tabBarActiveTintColor: colors.primary,
        tabBarInactiveTintColor: colors.onSurfaceVariant,
        tabBarStyle: route.params?.isTabBarHidden
          ? styles.hiddenBar
          : [styles.bar, { height: TAB_BAR_HEIGHT + insets.bottom }],
        tabBarLabelStyle: styles.label,
        tabBarBadgeStyle: styles.badge,
      })}
    >
      <Tabs.Screen
        name="Schedule"
        component={ScheduleScreen}
        options={{
          ...createTabOptions(t('navigation.schedule'), 'calendar-clock'),
          ...badgeOptions,
        }}
      />
      <Tabs.Screen
        name="Recents"
        component={RecentsScreen}
        options={createTabOptions(t('navigation.recents'), 'history')}
      />
      <Tabs.Screen
        name="Settings"
        component={SettingsScreen}
        options={createTabOptions(t('navigation.settings'), 'cog-outline')}
      />
    </Tabs.Navigator>
  );
}

const useStyles = createStyles(({ colors }) => ({
  bar: {
    borderTopWidth: 1,
    borderColor: colors.outlineVariant,
    backgroundColor: colors.surface,
  },
  hiddenBar: { display: 'none' },
  label: { fontFamily: fontFamilies.semiBold, fontSize: 11, lineHeight: 14 },
  badge: {
    end: -9,
    fontFamily: fontFamilies.bold,
    fontSize: 11,
    color: colors.onBadge,
    backgroundColor: colors.badge,
  },
}));
