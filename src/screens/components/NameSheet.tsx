import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { tidyText } from '../../../domain/text';
import { toFailure } from '../../helper/failure';
import { useErrorText } from '../../helper/useErrorText';
import { useSingleFlight } from '../../helper/useSingleFlight';
import Button from './Button';
import Field from './Field';
import Notice from './Notice';
import Sheet from './Sheet';
import Text from './Text';

type Answer = Promise<{ error?: unknown }>;

interface Props {
  title: string;
  label: string;
  hint: string;
  name: string;
  maxLength: number;
  removal: { label: string; question: string; consequence: string };
  onRename(name: string): Answer;
  onRemove(): Answer;
  onClose(): void;
}

/** Renames something that the customer keeps, or removes it after asking. */
const NameSheet = ({
  title,
  name,
  removal,
  onRename,
  onRemove,
  onClose,
  ...field
}: Props) => {
  const { t } = useTranslation();
  const errorText = useErrorText();
  const { busy, run } = useSingleFlight();
  const [typed, setTyped] = useState(name);
  const [removing, setRemoving] = useState(false);
  const [problem, setProblem] = useState<string>();

  const attempt = (change: () => Answer) =>
    run(async () => {
      const { error } = await change();
      if (!error) return onClose();
      const [fieldCode] = Object.values(toFailure(error).fields ?? {});
      setProblem(errorText(fieldCode ?? error));
    });
  const rename = () => attempt(() => onRename(tidyText(typed)));
  const askToRemove = (asking: boolean) => {
    setProblem(undefined);
    setRemoving(asking);
  };

  if (removing) {
    return (
      <Sheet visible title={removal.question} onClose={onClose}>
        <Text tone="muted">{removal.consequence}</Text>
        {!!problem && <Notice tone="error" message={problem} />}
        <Button
          variant="destructive"
          label={removal.label}
          onPress={() => attempt(onRemove)}
          loading={busy}
          needsNetwork
        />
        <Button
          variant="text"
          label={t('common.cancel')}
          onPress={() => askToRemove(false)}
        />
      </Sheet>
    );
  }
  return (
    <Sheet visible title={title} onClose={onClose}>
      <Field
        {...field}
        value={typed}
        onChangeText={text => {
          setTyped(text);
          setProblem(undefined);
        }}
        onSubmitEditing={rename}
        error={problem}
        autoComplete="off"
        enterKeyHint="done"
        selectTextOnFocus
      />
      <Button
        label={t('common.save')}
        onPress={rename}
        loading={busy}
        needsNetwork
      />
      <Button
        variant="text"
        icon={Trash}
        label={removal.label}
        onPress={() => askToRemove(true)}
        needsNetwork
      />
    </Sheet>
  );
};

export default NameSheet;
