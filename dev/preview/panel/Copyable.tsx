import { useState } from 'react';

const CONFIRM_MS = 1200;

const Copyable = ({ name, value }: { name: string; value: string }) => {
  const [copied, setCopied] = useState(false);

  const copy = async () => {
    await navigator.clipboard.writeText(value);
    setCopied(true);
    setTimeout(() => setCopied(false), CONFIRM_MS);
  };

  return (
    <button className="copyable" onClick={copy}>
      <small aria-live="polite">{copied ? 'Copied' : name}</small>
      {value}
    </button>
  );
};

export default Copyable;
