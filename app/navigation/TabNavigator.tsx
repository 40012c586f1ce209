import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon, Text } from '../components/common';
import { fonts } from '../config/theme';
import { PresentationContext } from '../context/PresentationContext';
import { FeedScreen } from '../screens/community/FeedScreen';
import { HomeScreen } from '../screens/home/HomeScreen';
import { LeaguesScreen } from '../screens/leagues/LeaguesScreen';
import { LogbookScreen } from '../screens/logbook/LogbookScreen';
import { StatsScreen } from '../screens/stats/StatsScreen';
import type { TabParams } from './params';

const Tabs = createBottomTabNavigator<TabParams>();

const TAB_BAR_HEIGHT = 56;

const TABS = [
  { name: 'Home', component: HomeScreen, icon: 'home' },
  { name: 'Logbook', component: LogbookScreen, icon: 'book' },
  { name: 'Stats', component: StatsScreen, icon: 'stats-chart' },
  { name: 'Leagues', component: LeaguesScreen, icon: 'trophy' },
  { name: 'Feed', component: FeedScreen, icon: 'people' },
] as const;

export function TabNavigator() {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <PresentationContext value="tab">
      <Tabs.Navigator
        screenOptions={{
          headerShown: false,
          freezeOnBlur: true,
          tabBarLabelPosition: 'below-icon',
          tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom },
        }}
      >
        {TABS.map(({ name, component, icon }) => (
          <Tabs.Screen
            key={name}
            name={name}
            component={component}
            options={{
              tabBarAccessibilityLabel: t(`tabs.${name}`),
              tabBarButtonTestID: `tab-${name}`,
              tabBarIcon: ({ focused }) => (
                <Icon
                  name={focused ? icon : `${icon}-outline`}
                  size={24}
                  color={focused ? 'accentText' : 'textMuted'}
                />
              ),
              tabBarLabel: ({ focused }) => (
                <Text
                  size={11}
                  color={focused ? 'accentText' : 'textMuted'}
                  numberOfLines={1}
                  allowFontScaling={false}
                  style={{ fontFamily: fonts.semiBold, marginHorizontal: -4 }}
                >
                  {t(`tabs.${name}`)}
                </Text>
              ),
            }}
          />
        ))}
      </Tabs.Navigator>
    </PresentationContext>
  );
}
