import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { HeaderButton } from '@/components/HeaderButton';
import { ScreenHeader } from '@/components/ScreenHeader';
import { MemberOnly } from '@/features/auth/MemberOnly';
import { GalleryList, type GalleryMode } from '@/features/media/gallery/GalleryList';
import { useSession } from '@/stores/sessionStore';

function GalleryHeaderActions({ mode }: { mode: GalleryMode }): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();

  if (mode.isSelecting) {
    return <HeaderButton label={t('common.done')} onPress={mode.stopSelecting} />;
  }
  return (
    <>
      {mode.hasItems && (
        <HeaderButton
          icon="select"
          label={t('media.actions.select')}
          onPress={mode.startSelecting}
        />
      )}
      <HeaderButton label={t('media.gallery.import')} onPress={() => router.push('/import')} />
    </>
  );
}

export function GalleryScreen(): ReactNode {
  const { t } = useTranslation();
  const session = useSession();
  const title = t('media.gallery.title');

  return (
    <>
      {!session && <ScreenHeader title={title} />}
      <MemberOnly>
        <GalleryList
          renderHeader={(mode) => (
            <ScreenHeader title={title} actions={<GalleryHeaderActions mode={mode} />} />
          )}
        />
      </MemberOnly>
    </>
  );
}
