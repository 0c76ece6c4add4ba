import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { HeaderButton } from '@/components/HeaderButton';
import { ScreenHeader } from '@/components/ScreenHeader';
import { useCurrentUser } from '@/features/auth/useCurrentUser';
import { ModerationQueues } from '@/features/moderation/ModerationQueues';
import { ModeratorOnly } from '@/features/moderation/ModeratorOnly';

export function ModerationScreen(): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const { data: user } = useCurrentUser();

  return (
    <>
      <ScreenHeader
        title={t('moderation.title')}
        actions={
          user?.role === 'moderator' && (
            <>
              <HeaderButton
                icon="people"
                label={t('moderation.members.title')}
                onPress={() => router.push('/moderation/members')}
              />
              <HeaderButton
                icon="history"
                label={t('moderation.log.title')}
                onPress={() => router.push('/moderation/log')}
              />
            </>
          )
        }
      />
      <ModeratorOnly>
        <ModerationQueues />
      </ModeratorOnly>
    </>
  );
}
