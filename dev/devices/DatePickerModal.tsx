import { useState } from 'react';
import type { CSSProperties } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Dialog } from '../../src/components/ui';
import type { DatePickerModalProps } from '../../src/services/device/types';
import { colors, radius, spacing } from '../../src/theme';

const inputStyle: CSSProperties = {
  padding: spacing.lg,
  border: `1px solid ${colors.border}`,
  borderRadius: radius.control,
  background: colors.background,
  colorScheme: 'dark',
  fontSize: 16,
};

export function DatePickerModal({
  title,
  value,
  minimumDay,
  maximumDay,
  onSelect,
  onCancel,
}: DatePickerModalProps) {
  const { t } = useTranslation();
  const [day, setDay] = useState(value);
  const [isValid, setIsValid] = useState(true);

  return (
    <Dialog isVisible title={title} onClose={onCancel}>
      <input
        type="date"
        required
        aria-label={title}
        value={day}
        min={minimumDay}
        max={maximumDay}
        onChange={({ target }) => {
          setDay(target.value);
          setIsValid(target.validity.valid);
        }}
        style={inputStyle}
      />
      <Button
        label={t('common.done')}
        isDisabled={!isValid}
        onPress={() => onSelect(day)}
      />
      <Button label={t('common.cancel')} variant="link" onPress={onCancel} />
    </Dialog>
  );
}
