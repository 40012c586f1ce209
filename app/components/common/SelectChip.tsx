import { useState } from 'react';
import type { ColorName } from '../../config/theme';
import { Chip } from './Chip';
import type { IconName } from './Icon';
import { OptionSheet, type Option } from './OptionSheet';

interface SelectChipProps<Value> {
  title: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange(value: NoInfer<Value>): void;
  icon?: IconName;
  background?: ColorName;
  isSelected?: boolean;
}

/** A chip that shows the chosen option and opens the list of options. */
export function SelectChip<Value extends string | number | null>({
  icon,
  background,
  isSelected,
  ...sheetProps
}: SelectChipProps<Value>) {
  const [isOpen, setIsOpen] = useState(false);
  const { title, options, value } = sheetProps;
  const label = options.find((option) => option.value === value)?.label ?? title;
  return (
    <>
      <Chip
        label={label}
        aria-label={`${title}, ${label}`}
        icon={icon}
        trailingIcon="chevron-down"
        background={background}
        isSelected={isSelected}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet {...sheetProps} isVisible={isOpen} onClose={() => setIsOpen(false)} />
    </>
  );
}
