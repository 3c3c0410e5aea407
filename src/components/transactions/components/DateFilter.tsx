import Calendar from 'lucide-react-native/icons/calendar';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useToday } from '../../../hooks';
import { Button, Chip, Dialog, OptionPickerModal } from '../../ui';
import type { PickerOption } from '../../ui';
import { formatRange, RANGE_PRESETS, resolveRange } from '../utils/dateRanges';
import type { RangePreset, RangeSelection } from '../utils/dateRanges';
import { DateRangeFields } from './DateRangeFields';

type DateOption = RangePreset | 'custom' | undefined;

interface DateFilterProps {
  selection: RangeSelection | undefined;
  onChange: (selection: RangeSelection | undefined) => void;
}

export function DateFilter({ selection, onChange }: DateFilterProps) {
  const { t } = useTranslation();
  const today = useToday();
  const currentRange = resolveRange(selection ?? 'last7Days', today);
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const [isCustomRequested, setIsCustomRequested] = useState(false);
  const [isCustomVisible, setIsCustomVisible] = useState(false);
  const [customRange, setCustomRange] = useState(currentRange);
  const title = t('transactions.filter.date');
  const label = selection && formatRange(selection, t);
  const options: PickerOption<DateOption>[] = [
    { value: undefined, label: t('transactions.filter.anyDate') },
    ...RANGE_PRESETS.map((value) => ({ value, label: formatRange(value, t) })),
    { value: 'custom', label: t('transactions.range.custom') },
  ];

  function handleSelect(option: DateOption) {
    if (option === 'custom') {
      setCustomRange(currentRange);
      setIsCustomRequested(true);
    } else {
      onChange(option);
    }
  }

  function handlePickerHidden() {
    setIsCustomVisible(isCustomRequested);
    setIsCustomRequested(false);
  }

  function handleApply() {
    setIsCustomVisible(false);
    onChange(customRange);
  }

  return (
    <>
      <Chip
        label={label ?? title}
        accessibilityLabel={label && `${title}: ${label}`}
        icon={Calendar}
        isSelected={selection !== undefined}
        onPress={() => setIsPickerVisible(true)}
      />
      <OptionPickerModal
        isVisible={isPickerVisible}
        title={title}
        options={options}
        value={typeof selection === 'object' ? 'custom' : selection}
        onSelect={handleSelect}
        onClose={() => setIsPickerVisible(false)}
        onHidden={handlePickerHidden}
      />
      <Dialog
        isVisible={isCustomVisible}
        title={t('transactions.range.custom')}
        onClose={() => setIsCustomVisible(false)}
        footer={
          <>
            <Button
              label={t('transactions.range.apply')}
              onPress={handleApply}
            />
            <Button
              label={t('common.cancel')}
              variant="link"
              onPress={() => setIsCustomVisible(false)}
            />
          </>
        }
      >
        <DateRangeFields range={customRange} onChange={setCustomRange} />
      </Dialog>
    </>
  );
}
