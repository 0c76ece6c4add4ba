import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { getErrorMessage } from '@/api/errors';
import { setEventNoteMutation } from '@/api/generated';
import { HeaderButton } from '@/components/HeaderButton';
import { ScreenHeader } from '@/components/ScreenHeader';
import { ScreenScrollView } from '@/components/ScreenScrollView';
import { TextField } from '@/components/TextField';

import { useSaveAndClose } from './useSaveAndClose';

const MAX_NOTE_LENGTH = 5000;

export function NoteForm({ eventId, note }: { eventId: string; note: string }): ReactNode {
  const { t } = useTranslation();
  const [editedText, setEditedText] = useState<string | null>(null);
  const text = editedText ?? note;
  const closeAfterSave = useSaveAndClose(text !== note);
  const saveMutation = useMutation({ ...setEventNoteMutation(), meta: { hasInlineError: true } });

  function saveNote(): void {
    const request = { path: { event_id: eventId }, body: { text } };
    saveMutation.mutate(request, { onSuccess: closeAfterSave });
  }

  return (
    <>
      <ScreenHeader
        variant="modal"
        title={t('attendance.note.title')}
        actions={
          <HeaderButton
            label={t('common.save')}
            isDisabled={saveMutation.isPending}
            onPress={saveNote}
          />
        }
      />
      <ScreenScrollView>
        <TextField
          multiline
          autoFocus
          isLabelHidden
          label={t('attendance.note.title')}
          placeholder={t('attendance.note.placeholder')}
          hint={t('attendance.note.hint')}
          errorMessage={saveMutation.error ? getErrorMessage(saveMutation.error) : undefined}
          maxLength={MAX_NOTE_LENGTH}
          value={text}
          onChangeText={setEditedText}
          style={styles.input}
        />
      </ScreenScrollView>
    </>
  );
}

const styles = StyleSheet.create({ input: { minHeight: 200 } });
