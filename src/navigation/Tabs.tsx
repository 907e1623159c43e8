import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import ImpactScreen from '../screens/content/ImpactScreen';
import HomeScreen from '../screens/home/HomeScreen';
import InvestmentsScreen from '../screens/investments/InvestmentsScreen';
import PayScreen from '../screens/payments/PayScreen';
import ShopScreen from '../screens/shop/ShopScreen';
import type { TabParams } from './routes';
import TabBar from './TabBar';

const Tab = createBottomTabNavigator<TabParams>();

const Tabs = () => (
  <Tab.Navigator
    screenOptions={{ headerShown: false }}
    tabBar={props => <TabBar {...props} />}
  >
    <Tab.Screen name="Home" getComponent={() => HomeScreen} />
    <Tab.Screen name="Pay" getComponent={() => PayScreen} />
    <Tab.Screen name="Investments" getComponent={() => InvestmentsScreen} />
    <Tab.Screen name="Shop" getComponent={() => ShopScreen} />
    <Tab.Screen name="Impact" getComponent={() => ImpactScreen} />
  </Tab.Navigator>
);

export default Tabs;
