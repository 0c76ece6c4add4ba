import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { GroupRow, RowGroup } from '@/components/RowGroup';
import { ScreenScrollView } from '@/components/ScreenScrollView';
import { canReadLibrary, useLibraryPermission } from '@/features/library/libraryPermission';
import { runScan } from '@/features/library/scan/scanSession';
import { useChoosePhotos } from '@/features/library/useChoosePhotos';
import { useImportAction } from '@/features/library/useImportAction';

import { ImportHero } from './ImportHero';
import { ImportSettings } from './ImportSettings';
import { MatchedEventsLink } from './MatchedEventsLink';
import { PermissionNotice } from './PermissionNotice';
import { UploadStatusCards } from './UploadStatusCards';

const PRIVACY_FACTS = [
  { name: 'match', icon: 'phone' },
  { name: 'upload', icon: 'upload' },
  { name: 'share', icon: 'lock' },
] as const;

/** The Import screen before a scan: the two ways in, earlier matches, what is sent and settings. */
export function ImportStart(): ReactNode {
  const { t } = useTranslation();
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

  return (
    <ScreenScrollView>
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
      <MatchedEventsLink />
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
    </ScreenScrollView>
  );
}
