import { useState } from 'react';
import type { SampleGroup } from '../sample';
import Barcode from './Barcode';
import Copyable from './Copyable';

const SampleList = ({ title, samples }: SampleGroup) => {
  const [open, setOpen] = useState(false);
  return (
    <details
      name="samples"
      onToggle={event => setOpen(event.currentTarget.open)}
    >
      <summary>{title}</summary>
      {samples.map(({ label, values = {}, code }, index) => (
        <article key={index}>
          <h3>{label}</h3>
          <div className="sample">
            {open && code && <Barcode label={label} {...code} />}
            <div className="values">
              {Object.entries(values).map(([name, value]) => (
                <Copyable key={name} name={name} value={value} />
              ))}
            </div>
          </div>
        </article>
      ))}
    </details>
  );
};

export default SampleList;
