import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import HomeScreen from '../screens/home/HomeScreen';
import { builtOnArrival } from './builtOnArrival';
import type { TabParams } from './routes';
import TabBar from './TabBar';

const Tab = createBottomTabNavigator<TabParams>();

const ImpactScreen = builtOnArrival(
  () => import('../screens/content/ImpactScreen'),
);
const InvestmentsScreen = builtOnArrival(
  () => import('../screens/investments/InvestmentsScreen'),
);
const PayScreen = builtOnArrival(() => import('../screens/payments/PayScreen'));
const ShopScreen = builtOnArrival(() => import('../screens/shop/ShopScreen'));

const Tabs = () => (
  <Tab.Navigator
    screenOptions={{ headerShown: false }}
    tabBar={props => <TabBar {...props} />}
  >
    <Tab.Screen name="Home" component={HomeScreen} />
    <Tab.Screen name="Pay" component={PayScreen} />
    <Tab.Screen name="Investments" component={InvestmentsScreen} />
    <Tab.Screen name="Shop" component={ShopScreen} />
    <Tab.Screen name="Impact" component={ImpactScreen} />
  </Tab.Navigator>
);

export default Tabs;
