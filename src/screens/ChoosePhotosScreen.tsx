import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ScreenHeader } from '@/components/ScreenHeader';
import { MemberOnly } from '@/features/auth/MemberOnly';
import { AssetPicker } from '@/features/library/components/AssetPicker';

export function ChoosePhotosScreen(): ReactNode {
  const { t } = useTranslation();
  const { eventId } = useLocalSearchParams<{ eventId?: string }>();

  return (
    <>
      <ScreenHeader variant="modal" title={t('library.choosePhotos')} />
      <MemberOnly>
        <AssetPicker eventId={eventId} />
      </MemberOnly>
    </>
  );
}
