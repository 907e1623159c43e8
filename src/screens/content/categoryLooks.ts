import Drama from 'lucide-react-native/icons/drama';
import Globe from 'lucide-react-native/icons/globe';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import Scale from 'lucide-react-native/icons/scale';
import Sun from 'lucide-react-native/icons/sun';
import Trees from 'lucide-react-native/icons/trees';
import Wheat from 'lucide-react-native/icons/wheat';
import type { ArticleCategory } from '../../../domain/content/article';
import { PALETTE } from '../../theme';

export const CATEGORY_LOOKS = {
  socialCooperation: { icon: HeartHandshake, colour: PALETTE.blue },
  renewableEnergy: { icon: Sun, colour: PALETTE.teal },
  organicFarming: { icon: Wheat, colour: PALETTE.amber },
  culture: { icon: Drama, colour: PALETTE.violet },
  internationalCooperation: { icon: Globe, colour: PALETTE.coral },
  environment: { icon: Trees, colour: PALETTE.green },
  ethicalFinance: { icon: Scale, colour: PALETTE.blue },
} satisfies Record<ArticleCategory, object>;
