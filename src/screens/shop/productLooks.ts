import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Gauge from 'lucide-react-native/icons/gauge';
import Globe from 'lucide-react-native/icons/globe';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import Lock from 'lucide-react-native/icons/lock';
import PiggyBank from 'lucide-react-native/icons/piggy-bank';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Sprout from 'lucide-react-native/icons/sprout';
import Undo2 from 'lucide-react-native/icons/undo-2';
import Wallet from 'lucide-react-native/icons/wallet';
import Zap from 'lucide-react-native/icons/zap';
import CreditCardArt from '../../images/CreditCardArt';
import CurrentAccountArt from '../../images/CurrentAccountArt';
import PersonalLoanArt from '../../images/PersonalLoanArt';
import TimeDepositArt from '../../images/TimeDepositArt';

export const BENEFITS = ['first', 'second', 'third'] as const;

export const PRODUCT_LOOKS = {
  currentAccount: {
    icon: Wallet,
    Art: CurrentAccountArt,
    benefits: { first: Zap, second: ReceiptText, third: Sprout },
  },
  timeDeposit: {
    icon: PiggyBank,
    Art: TimeDepositArt,
    benefits: { first: Lock, second: CalendarCheck, third: PiggyBank },
  },
  creditCard: {
    icon: CreditCard,
    Art: CreditCardArt,
    benefits: { first: CalendarCheck, second: Gauge, third: Globe },
  },
  personalLoan: {
    icon: HandCoins,
    Art: PersonalLoanArt,
    benefits: { first: Lock, second: Zap, third: Undo2 },
  },
};
