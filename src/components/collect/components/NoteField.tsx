import Pencil from 'lucide-react-native/icons/pencil';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { countCharacters } from '../../../utils';
import { Text, TextField } from '../../ui';
import { setNote } from '../hooks/useCollectionDraft';

const MAX_NOTE_LENGTH = 50;

export function isNoteTooLong(note: string): boolean {
  return countCharacters(note.trim()) > MAX_NOTE_LENGTH;
}

interface NoteFieldProps {
  note: string;
}

/** Memoized, so that a press on the amount keypad does not render it. */
export const NoteField = memo(function NoteTextField({ note }: NoteFieldProps) {
  const { t } = useTranslation();
  const isTooLong = isNoteTooLong(note);

  return (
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
        isTooLong
          ? t('collect.note.tooLong', { maxLength: MAX_NOTE_LENGTH })
          : undefined
      }
      right={
        note !== '' && (
          <Text
            variant="caption"
            color={isTooLong ? 'danger' : 'textSecondary'}
            isTabular
          >
            {countCharacters(note.trim())}/{MAX_NOTE_LENGTH}
          </Text>
        )
      }
    />
  );
});
