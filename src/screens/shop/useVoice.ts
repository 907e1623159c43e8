import { voiceOf } from '../../../domain/products/productRules';
import { useLanguage } from '../../i18n/useLanguage';

export const useVoice = () => voiceOf(useLanguage());
