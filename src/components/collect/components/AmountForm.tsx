import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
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
  countCharacters,
  formatRupees,
  parseRupees,
  validateCollectionAmount,
} from '../../../utils';
import { Button, FieldError, Keypad, Text, TextField } from '../../ui';
import type { KeypadKey } from '../../ui';
import {
  clearAmount,
  pressAmountKey,
  reserveRequestId,
  setNote,
  useCollectionDraft,
} from '../hooks/useCollectionDraft';
import { AmountDisplay } from './AmountDisplay';

const MAX_NOTE_LENGTH = 50;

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
  const noteLength = countCharacters(note.trim());
  const isNoteTooLong = noteLength > MAX_NOTE_LENGTH;

  function handleSubmit() {
    if (amountCode || isNoteTooLong) {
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
      <TextField
        variant="filled"
        icon={Pencil}
        label={t('collect.note.label')}
        placeholder={t('collect.note.placeholder')}
        value={note}
        onChangeText={setNote}
        returnKeyType="done"
        autoComplete="off"
        error={
          isNoteTooLong
            ? t('collect.note.tooLong', { maxLength: MAX_NOTE_LENGTH })
            : undefined
        }
        right={
          note !== '' && (
            <Text
              variant="caption"
              color={isNoteTooLong ? 'danger' : 'textSecondary'}
              isTabular
            >
              {noteLength}/{MAX_NOTE_LENGTH}
            </Text>
          )
        }
      />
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
