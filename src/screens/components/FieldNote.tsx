import { useAnnouncement } from '../../helper/accessibility';
import { useErrorText } from '../../helper/useErrorText';
import Text from './Text';

interface Props {
  id?: string;
  /** An error code or a sentence. It takes the hint's place. */
  error?: string;
  hint?: string;
}

const FieldNote = ({ id, error, hint }: Props) => {
  const errorText = useErrorText();
  const problem = error && errorText(error);
  useAnnouncement(problem);

  if (problem) {
    return (
      <Text key="error" id={id} role="alert" variant="caption" tone="error">
        {problem}
      </Text>
    );
  }
  return hint ? (
    <Text id={id} variant="caption" tone="muted">
      {hint}
    </Text>
  ) : null;
};

export default FieldNote;
