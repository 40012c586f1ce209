import { useState } from 'react';

import { Chip, OptionSheet } from '../common';

interface FilterChipProps<Value> {
  title: string;
  options: { value: Value; label: string }[];
  value: Value;
  onChange(value: Value): void;
}

/** Shows the filter's name while its value is `all`, and otherwise the chosen option. */
export function FilterChip<Value extends string>(props: FilterChipProps<Value>) {
  const { title, options, value } = props;
  const [isOpen, setIsOpen] = useState(false);
  const label = options.find((option) => option.value === value)?.label ?? title;
  const isActive = value !== 'all';
  return (
    <>
      <Chip
        label={isActive ? label : title}
        aria-label={`${title}, ${label}`}
        trailingIcon="chevron-down"
        isSelected={isActive}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet {...props} isVisible={isOpen} onClose={() => setIsOpen(false)} />
    </>
  );
}
