import FilePen from 'lucide-react-native/icons/file-pen-line';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import ConfirmDialog from '../../components/ConfirmDialog';
import Notice from '../../components/Notice';

/** Says why a form has opened filled in, and offers an empty one. */
const ResumedNotice = ({ onStartOver }: { onStartOver(): void }) => {
  const { t } = useTranslation();
  const [asking, setAsking] = useState(false);

  return (
    <>
      <Notice
        icon={FilePen}
        message={t('payments.draft.resumed')}
        action={{
          label: t('payments.draft.startOver'),
          onPress: () => setAsking(true),
        }}
      />
      <ConfirmDialog
        visible={asking}
        title={t('payments.draft.question')}
        message={t('payments.draft.consequence')}
        confirmLabel={t('common.delete')}
        onConfirm={onStartOver}
        onCancel={() => setAsking(false)}
        destructive
      />
    </>
  );
};

export default ResumedNotice;
