import { createBottomTabNavigator, type BottomTabBarProps, type BottomTabHeaderProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Header } from '../components/Header';
import { AboveTabBar } from '../contexts/layout';
import { HomeScreen } from '../screens/HomeScreen';
import { laterScreen } from './lazyScreen';
import type { TabRoutes } from './routes';
import { tabLayout } from './screenLayout';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabRoutes>();

const Search = laterScreen('SearchScreen');
const Sell = laterScreen('SellScreen');
const Offers = laterScreen('OffersScreen');
const Profile = laterScreen('ProfileScreen');

const OWN_HEADER = { headerShown: false };

const tabBar = (props: BottomTabBarProps): ReactElement => <TabBar {...props} />;
const header = ({ options }: BottomTabHeaderProps): ReactElement => (
  <Header title={options.title ?? ''} right={options.headerRight?.({ canGoBack: false })} />
);

export function Tabs(): ReactElement {
  const { t } = useTranslation();

  return (
    <AboveTabBar value>
      <Tab.Navigator
        tabBar={tabBar}
        screenLayout={tabLayout}
        screenOptions={({ route }) => ({ title: t(`screens.${route.name}`), header })}
      >
        <Tab.Screen name="Home" component={HomeScreen} options={OWN_HEADER} />
        <Tab.Screen name="Search" component={Search} options={OWN_HEADER} />
        <Tab.Screen name="Sell" component={Sell} />
        <Tab.Screen name="Offers" component={Offers} />
        <Tab.Screen name="Profile" component={Profile} />
      </Tab.Navigator>
    </AboveTabBar>
  );
}
