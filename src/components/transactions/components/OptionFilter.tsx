import { useState } from 'react';
import { Chip, OptionPickerModal } from '../../ui';
import type { PickerOption } from '../../ui';

interface OptionFilterProps<Value> {
  title: string;
  /** The label of the option that removes the filter. */
  anyLabel: string;
  options: PickerOption<Value>[];
  value: Value | undefined;
  onChange: (value: Value | undefined) => void;
}

export function OptionFilter<Value extends string>({
  title,
  anyLabel,
  options,
  value,
  onChange,
}: OptionFilterProps<Value>) {
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const label = options.find((option) => option.value === value)?.label;

  return (
    <>
      <Chip
        label={label ?? title}
        accessibilityLabel={label && `${title}: ${label}`}
        hasChevron
        isSelected={value !== undefined}
        onPress={() => setIsPickerVisible(true)}
      />
      <OptionPickerModal<Value | undefined>
        isVisible={isPickerVisible}
        title={title}
        options={[{ value: undefined, label: anyLabel }, ...options]}
        value={value}
        onSelect={onChange}
        onClose={() => setIsPickerVisible(false)}
      />
    </>
  );
}
