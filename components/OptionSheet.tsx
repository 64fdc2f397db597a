// A sheet that picks one of a few values, and closes on the pick.
import type { ReactElement } from 'react';
import { OptionRow } from './ListRow';
import { Sheet } from './Sheet';
import { Card } from './Stack';

interface OptionSheetProps<Value extends string> {
  title: string;
  labels: Record<Value, string>;
  value: Value;
  onChange: (value: Value) => unknown;
  onClose: () => void;
}

export function OptionSheet<Value extends string>({
  title,
  labels,
  value,
  onChange,
  onClose,
}: OptionSheetProps<Value>): ReactElement {
  function pickValue(option: Value): unknown {
    onClose();
    return onChange(option);
  }
  return (
    <Sheet title={title} onClose={onClose}>
      <Card role="radiogroup" aria-label={title}>
        {(Object.keys(labels) as Value[]).map((option) => (
          <OptionRow
            key={option}
            label={labels[option]}
            isSelected={option === value}
            onPress={() => pickValue(option)}
          />
        ))}
      </Card>
    </Sheet>
  );
}
