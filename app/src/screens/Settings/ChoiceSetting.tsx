import { useState, type ReactElement } from 'react';
import { ChoiceRow, Column, MenuRow, Sheet, type IconName } from '../../components';

interface ChoiceSettingProps<Value extends string> {
  icon: IconName;
  label: string;
  choices: readonly Value[];
  labelOf: (value: Value) => string;
  value: Value;
  onChange: (value: Value) => void;
}

export function ChoiceSetting<Value extends string>(
  props: ChoiceSettingProps<Value>,
): ReactElement {
  const { icon, label, choices, labelOf, value, onChange } = props;
  const [open, setOpen] = useState(false);
  return (
    <>
      <MenuRow icon={icon} label={label} value={labelOf(value)} onPress={() => setOpen(true)} />
      <Sheet visible={open} title={label} onClose={() => setOpen(false)}>
        <Column role="radiogroup" aria-label={label}>
          {choices.map(choice => (
            <ChoiceRow
              key={choice}
              label={labelOf(choice)}
              selected={choice === value}
              onPress={() => {
                setOpen(false);
                onChange(choice);
              }}
            />
          ))}
        </Column>
      </Sheet>
    </>
  );
}
