import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { GroupRow, RowGroup } from '@/components/RowGroup';
import { ScreenList } from '@/components/ScreenList';
import { SectionHeader } from '@/components/SectionHeader';
import { canReadLibrary, useLibraryPermission } from '@/features/library/libraryPermission';
import { runScan } from '@/features/library/scan/scanSession';
import { useChoosePhotos } from '@/features/library/useChoosePhotos';
import { useImportAction } from '@/features/library/useImportAction';
import { useImportPreferences } from '@/stores/importPreferencesStore';
import { spacing } from '@/theme';

import { ImportHero } from './ImportHero';
import { ImportSettings } from './ImportSettings';
import { MatchedEventRow } from './MatchedEventRow';
import { PermissionNotice } from './PermissionNotice';
import { UploadStatusCards } from './UploadStatusCards';

const PRIVACY_FACTS = [
  { name: 'match', icon: 'phone' },
  { name: 'upload', icon: 'upload' },
  { name: 'share', icon: 'lock' },
] as const;

/** The Import screen before a scan: the two ways in, what is sent, settings and earlier matches. */
export function ImportStart(): ReactNode {
  const { t } = useTranslation();
  const { matchedEvents } = useImportPreferences();
  const { permission, ensurePermission, requestAccess } = useLibraryPermission();
  const choosePhotos = useChoosePhotos();
  const scanStart = useImportAction(async (context) => {
    if (permission?.access === 'denied') {
      await requestAccess();
    }
    if (canReadLibrary(await ensurePermission())) {
      void runScan(context);
    }
  });

  const header = (
    <>
      <View style={styles.header}>
        <PermissionNotice />
        <UploadStatusCards />
        <ImportHero title={t('library.intro.title')} message={t('library.intro.message')}>
          <Button icon="sparkles" label={t('library.findConcerts')} onPress={scanStart.mutate} />
          <Button
            variant="secondary"
            icon="photos"
            label={t('library.choosePhotos')}
            onPress={choosePhotos}
          />
        </ImportHero>
        <RowGroup title={t('library.privacy.title')}>
          {PRIVACY_FACTS.map(({ name, icon }) => (
            <GroupRow
              key={name}
              icon={icon}
              label={t(`library.privacy.${name}Title`)}
              description={t(`library.privacy.${name}`)}
            />
          ))}
        </RowGroup>
        <ImportSettings />
      </View>
      {matchedEvents.length > 0 && <SectionHeader title={t('library.matches.title')} />}
    </>
  );

  return (
    <ScreenList
      header={header}
      items={matchedEvents}
      getKey={(event) => event.id}
      renderItem={(event) => <MatchedEventRow event={event} />}
      estimatedItemSize={64}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.lg, paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
});
