import Signature from 'lucide-react-native/icons/signature';
import { useTranslation } from 'react-i18next';
import type { Signable } from '../../../domain/signatures/signature';
import Button from '../components/Button';
import Text from '../components/Text';

interface Props {
  subject: Signable;
  label: string;
  onPress(): void;
}

/** Stays off, and says why, until every document has been opened. */
const SignButton = ({ subject, label, onPress }: Props) => {
  const { t } = useTranslation();
  const count = subject.documents.filter(({ opened }) => !opened).length;
  return (
    <>
      {count > 0 && (
        <Text variant="caption" tone="muted" align="center">
          {t('signatures.stillToOpen', { count })}
        </Text>
      )}
      <Button
        icon={Signature}
        label={label}
        disabled={count > 0}
        needsNetwork
        onPress={onPress}
      />
    </>
  );
};

export default SignButton;
