import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import {
  useErrorText,
  useIsKeyboardVisible,
  useIsOnline,
} from '../../../hooks';
import { spacing } from '../../../theme';
import {
  formatRupees,
  parseRupees,
  validateCollectionAmount,
} from '../../../utils';
import { Button, FieldError, Keypad, Text } from '../../ui';
import type { KeypadKey } from '../../ui';
import {
  clearAmount,
  pressAmountKey,
  reserveRequestId,
  useCollectionDraft,
} from '../hooks/useCollectionDraft';
import { AmountDisplay } from './AmountDisplay';
import { isNoteTooLong, NoteField } from './NoteField';

// Android's back button hides the keyboard but leaves the note focused.
function handleKeyPress(key: KeypadKey) {
  Keyboard.dismiss();
  pressAmountKey(key);
}

export function AmountForm() {
  const { t } = useTranslation();
  const { describeFieldError } = useErrorText();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const isKeyboardVisible = useIsKeyboardVisible();
  const { amountText, note } = useCollectionDraft();
  const [submittedText, setSubmittedText] = useState<string>();

  const amountPaise = parseRupees(amountText).paise ?? null;
  const amountCode =
    amountText === '' ? undefined : validateCollectionAmount(amountText);
  // "0.5" may still be being typed, so too small an amount is reported only on submit.
  const isAmountErrorShown =
    amountCode === 'collection_amount_too_large' ||
    submittedText === amountText;
  const amountError =
    amountCode && isAmountErrorShown
      ? describeFieldError(amountCode)
      : undefined;

  function handleSubmit() {
    if (amountCode || isNoteTooLong(note)) {
      setSubmittedText(amountText);
      return;
    }
    Keyboard.dismiss();
    navigation.navigate('Collection', {
      requestId: reserveRequestId(),
      draft: { amountPaise, note: note.trim() },
    });
  }

  return (
    <>
      <View style={styles.amount}>
        <AmountDisplay amountText={amountText} />
        <FieldError message={amountError} isCentered />
        {!isOnline && !amountError && (
          <Text variant="label" color="textSecondary" isCentered>
            {t('collect.amount.offline')}
          </Text>
        )}
      </View>
      <NoteField note={note} />
      {!isKeyboardVisible && (
        <Keypad
          hasDecimalPoint
          onKeyPress={handleKeyPress}
          onClear={clearAmount}
        />
      )}
      <Button
        label={
          amountPaise === null
            ? t('collect.amount.showAnyAmount')
            : t('collect.amount.show', { amount: formatRupees(amountPaise) })
        }
        isDisabled={!isOnline}
        onPress={handleSubmit}
      />
    </>
  );
}

const styles = StyleSheet.create({
  amount: { flexGrow: 1, justifyContent: 'center', gap: spacing.xs },
});
