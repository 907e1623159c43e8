import CollectionsScreen from './CollectionsScreen';
import ComingUpScreen from './ComingUpScreen';
import MandateScreen from './MandateScreen';
import RibaBillScreen from './RibaBillScreen';

export const collectionsScreens = {
  Collections: () => CollectionsScreen,
  RibaBill: () => RibaBillScreen,
  Mandate: () => MandateScreen,
  ComingUp: () => ComingUpScreen,
};
