import ArrowRight from 'lucide-react-native/icons/move-right';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CarFront from 'lucide-react-native/icons/car-front';
import Landmark from 'lucide-react-native/icons/landmark';
import Mail from 'lucide-react-native/icons/mail';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Send from 'lucide-react-native/icons/send';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Zap from 'lucide-react-native/icons/zap';
import type { OperationKind } from '../../../../domain/payments/operation';

/** Each kind's icon, the route of its form, and what Outcome calls it. */
export const KIND_LOOKS = {
  transfer: { icon: Send, form: 'Transfer', noun: 'transfer' },
  instantTransfer: { icon: Zap, form: 'Transfer', noun: 'transfer' },
  topUp: { icon: Smartphone, form: 'TopUp', noun: 'topUp' },
  f24: { icon: Landmark, form: 'F24', noun: 'payment' },
  vehicleTax: { icon: CarFront, form: 'VehicleTax', noun: 'payment' },
  postalSlip: { icon: Mail, form: 'Slip', noun: 'payment' },
  arrowSlip: { icon: ArrowRight, form: 'Slip', noun: 'payment' },
  mav: { icon: ReceiptText, form: 'Slip', noun: 'payment' },
  rav: { icon: ReceiptText, form: 'Slip', noun: 'payment' },
  cbill: { icon: ReceiptText, form: 'Slip', noun: 'payment' },
  riba: { icon: CalendarClock, form: 'Collections', noun: 'payment' },
} as const satisfies Record<OperationKind, object>;
