import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices, useToday } from '../../../hooks';
import type { Day } from '../../../types';
import { formatDayAs } from '../../../utils';
import { SelectField } from '../../ui';
import type { ClosedRange } from '../utils/dateRanges';

const BOUNDS = ['from', 'to'] as const;

interface DateRangeFieldsProps {
  range: ClosedRange;
  onChange: (range: ClosedRange) => void;
}

/** A bound that passes the other one takes it along, so the range is always valid. */
export function DateRangeFields({ range, onChange }: DateRangeFieldsProps) {
  const { t } = useTranslation();
  const { DatePickerModal } = useServices();
  const today = useToday();
  const [editedBound, setEditedBound] = useState<keyof ClosedRange>();

  function handleSelect(day: Day) {
    setEditedBound(undefined);
    onChange({
      from: editedBound === 'from' || day < range.from ? day : range.from,
      to: editedBound === 'to' || day > range.to ? day : range.to,
    });
  }

  return (
    <>
      {BOUNDS.map((bound) => (
        <SelectField
          key={bound}
          label={t(`transactions.range.${bound}`)}
          value={formatDayAs(range[bound], 'd MMMM yyyy')}
          onPress={() => setEditedBound(bound)}
        />
      ))}
      {editedBound && (
        <DatePickerModal
          title={t(`transactions.range.${editedBound}`)}
          value={range[editedBound]}
          maximumDay={today}
          onSelect={handleSelect}
          onCancel={() => setEditedBound(undefined)}
        />
      )}
    </>
  );
}
