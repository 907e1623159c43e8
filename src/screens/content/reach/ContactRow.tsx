import Building2 from 'lucide-react-native/icons/building-2';
import Mail from 'lucide-react-native/icons/mail';
import Phone from 'lucide-react-native/icons/phone';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import type { Contact } from '../../../../domain/content/contact';
import ListRow from '../../components/ListRow';
import Text from '../../components/Text';
import { useReach } from './useReach';

const KINDS = {
  emergency: { icon: ShieldAlert, tone: 'warning', action: 'call' },
  phone: { icon: Phone, tone: 'accent', action: 'call' },
  email: { icon: Mail, tone: 'accent', action: 'write' },
  post: { icon: Building2, tone: 'accent', action: 'copy' },
} as const;

const ContactRow = ({ contact }: { contact: Contact }) => {
  const reach = useReach();
  const { icon, tone, action } = KINDS[contact.kind];
  return (
    <ListRow
      icon={icon}
      iconTone={tone}
      title={contact.label}
      subtitle={contact.note}
      onPress={() => reach[action](contact.value)}
    >
      <Text variant="strong" tone="accent">
        {contact.value}
      </Text>
    </ListRow>
  );
};

export default ContactRow;
