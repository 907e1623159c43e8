import type { LucideIcon } from 'lucide-react-native';
import Banknote from 'lucide-react-native/icons/banknote';
import BriefcaseBusiness from 'lucide-react-native/icons/briefcase-business';
import Drama from 'lucide-react-native/icons/drama';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import House from 'lucide-react-native/icons/house';
import Landmark from 'lucide-react-native/icons/landmark';
import Percent from 'lucide-react-native/icons/percent';
import PiggyBank from 'lucide-react-native/icons/piggy-bank';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Send from 'lucide-react-native/icons/send';
import Shapes from 'lucide-react-native/icons/shapes';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Sun from 'lucide-react-native/icons/sun';
import TrainFront from 'lucide-react-native/icons/train-front';
import Utensils from 'lucide-react-native/icons/utensils';
import type { Category } from '../../../domain/accounts/categories';

export const CATEGORY_ICONS: Record<Category, LucideIcon> = {
  income: BriefcaseBusiness,
  transfers: Send,
  groceries: ShoppingBasket,
  dining: Utensils,
  shopping: ShoppingBag,
  housing: House,
  utilities: Sun,
  phone: Smartphone,
  transport: TrainFront,
  health: HeartPulse,
  leisure: Drama,
  donations: HeartHandshake,
  bills: ReceiptText,
  taxes: Landmark,
  cash: Banknote,
  savings: PiggyBank,
  loans: HandCoins,
  fees: Percent,
  other: Shapes,
};
