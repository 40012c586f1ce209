import { useState } from 'react';

import { ListRow, OptionSheet, type IconName, type Option } from '../common';

interface SelectRowProps<Value> {
  title: string;
  icon: IconName;
  options: readonly Option<Value>[];
  value: Value;
  /** Shown while `value` is none of the options. */
  placeholder?: string;
  onChange(value: Value): void;
}

/** A list row that shows the chosen option and opens the list of options. */
export function SelectRow<Value extends string | number | null>({
  icon,
  placeholder,
  ...sheetProps
}: SelectRowProps<Value>) {
  const [isOpen, setIsOpen] = useState(false);
  const selected = sheetProps.options.find(({ value }) => value === sheetProps.value);
  return (
    <>
      <ListRow
        icon={icon}
        title={sheetProps.title}
        subtitle={selected?.label ?? placeholder}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet {...sheetProps} isVisible={isOpen} onClose={() => setIsOpen(false)} />
    </>
  );
}
