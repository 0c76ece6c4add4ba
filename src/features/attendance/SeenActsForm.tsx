import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getErrorMessage } from '@/api/errors';
import { setSeenArtistsMutation, type Act } from '@/api/generated';
import { AppIcon } from '@/components/AppIcon';
import { AppText } from '@/components/AppText';
import { Artwork } from '@/components/Artwork';
import { HeaderButton } from '@/components/HeaderButton';
import { InlineMessage } from '@/components/InlineMessage';
import { ScreenHeader } from '@/components/ScreenHeader';
import { ScreenList } from '@/components/ScreenList';
import { SectionHeader } from '@/components/SectionHeader';
import { Touchable } from '@/components/Touchable';
import { spacing } from '@/theme';
import { joinDetails } from '@/utils/text';

import { useSaveAndClose } from './useSaveAndClose';

export function SeenActsForm({ eventId, acts }: { eventId: string; acts: Act[] }): ReactNode {
  const { t } = useTranslation();
  const [editedIds, setEditedIds] = useState<string[] | null>(null);
  const seenIds = editedIds ?? acts.filter((act) => act.isSeen).map((act) => act.id);
  const closeAfterSave = useSaveAndClose(
    acts.some((act) => act.isSeen !== seenIds.includes(act.id)),
  );
  const saveMutation = useMutation({ ...setSeenArtistsMutation(), meta: { hasInlineError: true } });
  const isEmpty = seenIds.length === 0;

  function saveActs(): void {
    const request = { path: { event_id: eventId }, body: { artistIds: seenIds } };
    saveMutation.mutate(request, { onSuccess: closeAfterSave });
  }

  function renderAct(act: Act): ReactElement {
    const isSeen = seenIds.includes(act.id);
    const name = joinDetails([act.name, act.disambiguation]);
    return (
      <Touchable
        role="checkbox"
        aria-label={name}
        aria-checked={isSeen}
        onPress={() =>
          setEditedIds(isSeen ? seenIds.filter((id) => id !== act.id) : [...seenIds, act.id])
        }
        style={styles.row}
      >
        <Artwork seed={act.id} name={act.name} size={40} shape="circle" />
        <AppText variant="bodyStrong" numberOfLines={2} style={styles.name}>
          {name}
        </AppText>
        <AppIcon
          name={isSeen ? 'checkCircle' : 'circle'}
          color={isSeen ? 'primary' : 'secondaryText'}
          size={26}
        />
      </Touchable>
    );
  }

  return (
    <>
      <ScreenHeader
        variant="modal"
        title={t('attendance.acts.title')}
        actions={
          <HeaderButton
            label={t('common.save')}
            isDisabled={isEmpty || saveMutation.isPending}
            onPress={saveActs}
          />
        }
      />
      <ScreenList
        items={acts}
        getKey={(act) => act.id}
        renderItem={renderAct}
        estimatedItemSize={56}
        header={
          <>
            <View style={styles.intro}>
              <AppText variant="detail" color="secondaryText">
                {t('attendance.acts.message')}
              </AppText>
              {saveMutation.error && (
                <InlineMessage tone="error" message={getErrorMessage(saveMutation.error)} />
              )}
            </View>
            <SectionHeader
              title={
                isEmpty
                  ? t('attendance.acts.required')
                  : t('attendance.acts.count', { seenCount: seenIds.length, count: acts.length })
              }
              action={{
                label: t(isEmpty ? 'attendance.acts.selectAll' : 'attendance.acts.selectNone'),
                onPress: () => setEditedIds(isEmpty ? acts.map((act) => act.id) : []),
              }}
            />
          </>
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  intro: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm, gap: spacing.md },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  name: { flex: 1 },
});
