import { useId, useState, type PropsWithChildren } from 'react';

import { usePanel } from './panelContext';

export const Section = ({
  title,
  children,
}: PropsWithChildren<{ title: string }>) => (
  <section aria-label={title}>
    <h2>{title}</h2>
    {children}
  </section>
);

interface ActionButtonProps {
  label: string;
  action: () => Promise<unknown>;
  isPrimary?: boolean;
}

export const ActionButton = ({
  label,
  action,
  isPrimary = false,
}: ActionButtonProps) => {
  const { runAction } = usePanel();
  const [isRunning, setIsRunning] = useState(false);
  return (
    <button
      className={isPrimary ? 'primary' : undefined}
      disabled={isRunning}
      onClick={async () => {
        setIsRunning(true);
        await runAction(action);
        setIsRunning(false);
      }}
    >
      {label}
    </button>
  );
};

interface OptionRowProps<Value> {
  label: string;
  options: Record<string, Value>;
  value: Value;
  onChange: (value: Value) => void;
}

/** A labeled segmented control. `options` maps each label to its value. */
export const OptionRow = <Value,>({
  label,
  options,
  value,
  onChange,
}: OptionRowProps<Value>) => {
  const labelId = useId();
  return (
    <div className="row">
      <span id={labelId}>{label}</span>
      <div role="group" aria-labelledby={labelId} className="segments">
        {Object.entries(options).map(([optionLabel, optionValue]) => (
          <button
            key={optionLabel}
            aria-pressed={optionValue === value}
            onClick={() => onChange(optionValue)}
          >
            {optionLabel}
          </button>
        ))}
      </div>
    </div>
  );
};

/** Splitting on a pattern with one group puts the matches at the odd indexes. */
export const LinkedText = ({ text }: { text: string }) => (
  <p className="body">
    {text.split(/(https?:\/\/\S*[^\s.,)])/).map((part, index) =>
      index % 2 === 1 ? (
        <a key={index} href={part} target="_blank" rel="noreferrer">
          {part}
        </a>
      ) : (
        part
      ),
    )}
  </p>
);
