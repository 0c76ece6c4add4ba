import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Artwork } from '@/components/Artwork';
import { IconButton } from '@/components/IconButton';
import { ListRow } from '@/components/ListRow';
import { GroupRow, RowGroup } from '@/components/RowGroup';
import { ArtistPickerSheet } from '@/features/search/ArtistPickerSheet';
import { spacing } from '@/theme';
import { joinDetails } from '@/utils/text';

import type { LineUpEntry } from './eventFormValues';
import { FormSection } from './FormSection';
import type { EventFormControl } from './useEventForm';

function getEntryKey({ id, name }: LineUpEntry): string {
  return id ?? name.toLowerCase();
}

interface EntryRowProps {
  entry: LineUpEntry;
  /** Absent for the headliner. */
  onMoveUp?: () => void;
  onRemove: () => void;
}

function EntryRow({ entry, onMoveUp, onRemove }: EntryRowProps): ReactNode {
  const { t } = useTranslation();
  const { name } = entry;

  return (
    <ListRow
      leading={<Artwork seed={getEntryKey(entry)} name={name} size={40} shape="circle" />}
      title={name}
      details={joinDetails([
        !onMoveUp && t('proposals.lineUp.headliner'),
        entry.id === null && t('proposals.lineUp.newArtist'),
        entry.disambiguation,
      ])}
      action={
        <View style={styles.buttons}>
          {onMoveUp && (
            <IconButton
              icon="chevronUp"
              color="secondaryText"
              label={t('proposals.lineUp.moveUp', { name })}
              onPress={onMoveUp}
            />
          )}
          <IconButton
            icon="close"
            color="secondaryText"
            label={t('proposals.lineUp.remove', { name })}
            onPress={onRemove}
          />
        </View>
      }
    />
  );
}

export function LineUpField({ control }: { control: EventFormControl }): ReactNode {
  const { t } = useTranslation();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { field, fieldState } = useController({ control, name: 'artists' });
  const entries = field.value;

  function addEntry({ id, name, disambiguation }: LineUpEntry): void {
    const entry = { id, name, disambiguation };
    if (!entries.map(getEntryKey).includes(getEntryKey(entry))) {
      field.onChange([...entries, entry]);
    }
  }

  function moveEntryUp(entry: LineUpEntry, index: number): void {
    const reorderedEntries = entries.filter((other) => other !== entry);
    reorderedEntries.splice(index - 1, 0, entry);
    field.onChange(reorderedEntries);
  }

  return (
    <FormSection title={t('proposals.lineUp.title')} errorMessage={fieldState.error?.message}>
      <RowGroup>
        {entries.map((entry, index) => (
          <EntryRow
            key={getEntryKey(entry)}
            entry={entry}
            onMoveUp={index > 0 ? () => moveEntryUp(entry, index) : undefined}
            onRemove={() => field.onChange(entries.filter((other) => other !== entry))}
          />
        ))}
        <GroupRow
          icon="add"
          label={t(
            entries.length > 0 ? 'proposals.lineUp.addAnother' : 'proposals.lineUp.addFirst',
          )}
          onPress={() => setIsPickerOpen(true)}
        />
      </RowGroup>
      <ArtistPickerSheet
        isOpen={isPickerOpen}
        onSelect={addEntry}
        onSelectNewName={(name) => addEntry({ id: null, name, disambiguation: null })}
        onClose={() => setIsPickerOpen(false)}
      />
    </FormSection>
  );
}

const styles = StyleSheet.create({ buttons: { flexDirection: 'row', marginRight: -spacing.md } });
