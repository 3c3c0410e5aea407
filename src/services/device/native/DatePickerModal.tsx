import DateTimePicker from '@react-native-community/datetimepicker';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';
import { Button, Dialog } from '../../../components/ui';
import { getLanguage } from '../../../locales';
import { colors, spacing } from '../../../theme';
import { dayToLocalDate, localDateToDay } from '../../../utils';
import type { DatePickerModalProps } from '../types';

function getLimits({ minimumDay, maximumDay }: DatePickerModalProps) {
  return {
    minimumDate: minimumDay ? dayToLocalDate(minimumDay) : undefined,
    maximumDate: maximumDay ? dayToLocalDate(maximumDay) : undefined,
  };
}

function AndroidDatePickerModal(props: DatePickerModalProps) {
  const [initialProps] = useState(props);
  // The library reopens its dialog whenever a prop changes, as on every live payment.
  return useMemo(
    () => (
      <DateTimePicker
        {...getLimits(initialProps)}
        value={dayToLocalDate(initialProps.value)}
        onValueChange={(_, date) => initialProps.onSelect(localDateToDay(date))}
        onDismiss={initialProps.onCancel}
      />
    ),
    [initialProps]
  );
}

function IosDatePickerModal(props: DatePickerModalProps) {
  const { t } = useTranslation();
  const [date, setDate] = useState(() => dayToLocalDate(props.value));
  const [result, setResult] = useState<'selected' | 'cancelled'>();

  // Reporting only once hidden lets the caller open another dialog at once.
  function handleHidden() {
    if (result === 'selected') {
      props.onSelect(localDateToDay(date));
    } else {
      props.onCancel();
    }
  }

  return (
    <Dialog
      isVisible={!result}
      title={props.title}
      onClose={() => setResult('cancelled')}
      onHidden={handleHidden}
    >
      <DateTimePicker
        {...getLimits(props)}
        value={date}
        display="inline"
        themeVariant="dark"
        accentColor={colors.primary}
        locale={`${getLanguage()}-IN`}
        onValueChange={(_, selectedDate) => setDate(selectedDate)}
        style={styles.calendar}
      />
      <Button label={t('common.done')} onPress={() => setResult('selected')} />
      <Button
        label={t('common.cancel')}
        variant="link"
        onPress={() => setResult('cancelled')}
      />
    </Dialog>
  );
}

export const DatePickerModal =
  Platform.OS === 'ios' ? IosDatePickerModal : AndroidDatePickerModal;

const styles = StyleSheet.create({
  calendar: { alignSelf: 'center', marginHorizontal: -spacing.screen },
});
