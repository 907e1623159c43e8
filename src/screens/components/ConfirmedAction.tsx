import { useState, type ReactNode } from 'react';
import { useErrorText } from '../../helper/useErrorText';
import { useSingleFlight } from '../../helper/useSingleFlight';
import ConfirmDialog from './ConfirmDialog';
import { showToast } from './toast';

interface Props {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  perform(): Promise<{ error?: unknown }>;
  onDone?(): void;
  /** Draws the control that puts the question. */
  children(ask: () => void): ReactNode;
}

/** Asks before a call that cannot be undone, and says so if the call fails. */
const ConfirmedAction = ({ perform, onDone, children, ...question }: Props) => {
  const errorText = useErrorText();
  const { busy, run } = useSingleFlight();
  const [asking, setAsking] = useState(false);

  const confirm = () =>
    run(async () => {
      const { error } = await perform();
      setAsking(false);
      if (error) showToast(errorText(error), 'error');
      else onDone?.();
    });

  return (
    <>
      {children(() => setAsking(true))}
      <ConfirmDialog
        {...question}
        visible={asking}
        loading={busy}
        onConfirm={confirm}
        onCancel={() => setAsking(false)}
        destructive
        needsNetwork
      />
    </>
  );
};

export default ConfirmedAction;
