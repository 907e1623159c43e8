import Landmark from 'lucide-react-native/icons/landmark';
import Leaf from 'lucide-react-native/icons/leaf';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import Users from 'lucide-react-native/icons/users';
import type { InstrumentType } from '../../../domain/investments/instrument';
import { PALETTE } from '../../theme';

export const TYPE_LOOKS = {
  fund: { icon: Leaf, colour: PALETTE.blue },
  govBond: { icon: Landmark, colour: PALETTE.teal },
  bankBond: { icon: ScrollText, colour: PALETTE.amber },
  bankShare: { icon: Users, colour: PALETTE.violet },
} satisfies Record<InstrumentType, object>;
