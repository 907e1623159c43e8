import { setSwitches, type Switches } from '../switches';
import { useSwitch } from '../useSwitch';

interface Props<Name extends keyof Switches> {
  name: Name;
  label: string;
  options: Record<string, Switches[Name]>;
}

const Choice = <Name extends keyof Switches>({
  name,
  label,
  options,
}: Props<Name>) => {
  const chosen = useSwitch(name);
  return (
    <fieldset>
      <legend>{label}</legend>
      <div className="segments">
        {Object.entries(options).map(([text, value]) => (
          <label key={text}>
            <input
              type="radio"
              name={name}
              checked={value === chosen}
              onChange={() => setSwitches({ [name]: value })}
            />
            {text}
          </label>
        ))}
      </div>
    </fieldset>
  );
};

export default Choice;
