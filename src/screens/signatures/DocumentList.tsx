import { useNavigation } from '@react-navigation/native';
import FileBadge from 'lucide-react-native/icons/file-badge';
import FileCheck from 'lucide-react-native/icons/file-check';
import FileText from 'lucide-react-native/icons/file-text';
import { useTranslation } from 'react-i18next';
import type {
  DocumentSummary,
  Signable,
} from '../../../domain/signatures/signature';
import { useFormat } from '../../helper/useFormat';
import ListRow from '../components/ListRow';
import RowGroup from '../components/RowGroup';
import Section from '../components/Section';
import Text from '../components/Text';

const LOOKS = {
  unopened: { icon: FileText, iconTone: 'accent' },
  opened: { icon: FileCheck, iconTone: 'positive' },
  readOnly: { icon: FileText, iconTone: 'neutral' },
  signed: { icon: FileBadge, iconTone: 'soft' },
} as const;

interface Props {
  subject: Signable;
  /** It can no longer be signed. */
  closed?: boolean;
}

/** The documents to open before signing or, afterwards, their signed copies. */
const DocumentList = ({ subject: { documents, signature }, closed }: Props) => {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const mode = signature ? 'signed' : closed ? 'readOnly' : 'toSign';

  const stateOf = ({ opened }: DocumentSummary) => {
    if (mode !== 'toSign') return mode;
    return opened ? 'opened' : 'unopened';
  };
  const open = (document: DocumentSummary) =>
    navigation.navigate('Document', {
      document,
      mode,
      following: documents.filter(each => each !== document && !each.opened),
    });

  return (
    <Section
      title={t(`signatures.headings.${mode}`, { count: documents.length })}
    >
      <RowGroup>
        {documents.map(document => (
          <ListRow
            key={document.id}
            {...LOOKS[stateOf(document)]}
            title={document.title}
            subtitle={t(`signatures.states.${stateOf(document)}`, {
              pages: t('signatures.pages', { count: document.pageCount }),
            })}
            chevron
            needsNetwork
            onPress={() => open(document)}
          />
        ))}
      </RowGroup>
      {signature && (
        <Text variant="caption" tone="muted">
          {t('signatures.signedBy', {
            name: signature.signerName,
            when: format.moment(signature.signedAt),
            reference: signature.reference,
          })}
        </Text>
      )}
    </Section>
  );
};

export default DocumentList;
