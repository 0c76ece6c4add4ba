import { useLocalSearchParams, useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { SheetContent } from '@/components/SheetContent';
import { ReportForm } from '@/features/reports/ReportForm';
import { useSession } from '@/stores/sessionStore';

type ReportParams = { mediaId: string; ownerId?: string; ownerName?: string };

export function ReportScreen(): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const session = useSession();
  const { mediaId, ownerId, ownerName } = useLocalSearchParams<ReportParams>();

  if (!session) {
    return (
      <SheetContent title={t('moderation.report.signedOutTitle')}>
        <Button label={t('common.signIn')} onPress={() => router.push('/sign-in')} />
      </SheetContent>
    );
  }
  const owner = ownerId && ownerName ? { id: ownerId, displayName: ownerName } : null;
  return <ReportForm mediaId={mediaId} owner={owner} />;
}
