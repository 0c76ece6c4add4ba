import { useLocalSearchParams, useRouter } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { SessionResponse } from '@/api/generated';
import { EmptyView } from '@/components/EmptyView';
import { InlineMessage } from '@/components/InlineMessage';
import { ScreenHeader } from '@/components/ScreenHeader';
import { ScreenScrollView } from '@/components/ScreenScrollView';
import { useCloseScreen } from '@/components/useCloseScreen';
import { SignInFlow } from '@/features/auth/SignInFlow';
import { getSession, startSession } from '@/stores/sessionStore';

export function SignInScreen(): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const closeScreen = useCloseScreen();
  const { email, code } = useLocalSearchParams<{ email?: string; code?: string }>();
  // Read once, so that the screen keeps its content while it closes after a sign-in.
  const [wasSignedIn] = useState(() => getSession() !== null);

  function completeSignIn({ token, user }: SessionResponse, isNewMember: boolean): void {
    startSession({ token, userId: user.id });
    if (isNewMember) {
      router.replace('/welcome');
    } else {
      closeScreen();
    }
  }

  return (
    <ScreenScrollView>
      <ScreenHeader title={t('common.signIn')} variant="modal" />
      {wasSignedIn ? (
        <>
          <EmptyView
            icon="checkCircle"
            title={t('auth.alreadySignedIn.title')}
            message={t('auth.alreadySignedIn.message')}
            action={{ label: t('common.done'), onPress: closeScreen }}
          />
          {code !== undefined && (
            <InlineMessage
              icon="key"
              message={t('auth.alreadySignedIn.passwordMessage', { code })}
            />
          )}
        </>
      ) : (
        <SignInFlow
          link={email && code ? { email, code } : null}
          onDiscardLink={() => router.setParams({ email: undefined, code: undefined })}
          onCompleted={completeSignIn}
        />
      )}
    </ScreenScrollView>
  );
}
