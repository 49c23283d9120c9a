import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import {actingRole} from '@sevabahi/rules/access.js';
import {memo} from 'react';
import TabBar from '../components/layout/TabBar';
import Loaded from '../components/layout/Loaded';
import {SUBJECTS} from '../constants/subjects';
import {useHome} from '../hooks/useMe';
import HomeScreen from '../screens/tabs/HomeScreen';
import MoreScreen from '../screens/tabs/MoreScreen';
import {useText} from '../translations/useText';
import {SCREENS} from './screens';

const Tabs = createBottomTabNavigator();
const TAB_SCREENS = {...SCREENS, Home: HomeScreen, More: MoreScreen};
const OPTIONS = {headerShown: false};

const TABS = {
  Home: {icon: 'home-outline', title: 'home.title'},
  ServiceBook: {icon: SUBJECTS.serviceBook.icon, title: 'serviceBook.title'},
  Leave: {icon: SUBJECTS.leave.icon, title: 'leave.title'},
  Inbox: {icon: 'inbox-outline', title: 'inbox.title'},
  Incumbency: {icon: 'sitemap-outline', title: 'incumbency.title'},
  PensionQueue: {icon: SUBJECTS.pension.icon, title: 'pensionQueue.title'},
  Records: {icon: 'account-group-outline', title: 'records.title'},
  Import: {icon: 'database-import-outline', title: 'imports.title'},
  More: {icon: 'menu', title: 'home.more'},
};

const TABS_OF_ROLE = {
  employee: ['ServiceBook', 'Leave'],
  officer: ['Inbox', 'Incumbency'],
  pensionAuthority: ['PensionQueue'],
  admin: ['Records', 'Import'],
};

function RoleTabBar({state, navigation}) {
  const {t} = useText();
  return (
    <TabBar
      tabs={state.routeNames.map(name => ({
        value: name,
        icon: TABS[name].icon,
        label: t(TABS[name].title),
      }))}
      value={state.routeNames[state.index]}
      onChange={name => navigation.navigate(name)}
    />
  );
}

const TabNavigator = memo(function TabNavigator({role}) {
  return (
    <Tabs.Navigator
      screenOptions={OPTIONS}
      detachInactiveScreens
      tabBar={props => <RoleTabBar {...props} />}>
      {['Home', ...TABS_OF_ROLE[role], 'More'].map(name => (
        <Tabs.Screen key={name} name={name} component={TAB_SCREENS[name]} />
      ))}
    </Tabs.Navigator>
  );
});

export default function RoleTabs() {
  return (
    <Loaded read={useHome()}>
      {me => <TabNavigator role={actingRole(me)} />}
    </Loaded>
  );
}
