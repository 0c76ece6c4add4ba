import type { ReactNode } from 'react';

import { ScreenHeader } from '@/components/ScreenHeader';
import { ScreenScrollView } from '@/components/ScreenScrollView';
import { MemberOnly } from '@/features/auth/MemberOnly';

/** The frame of a Settings sub-screen that needs a session. */
export function MemberPage({ title, children }: { title: string; children: ReactNode }): ReactNode {
  return (
    <>
      <ScreenHeader title={title} />
      <MemberOnly>
        <ScreenScrollView>{children}</ScreenScrollView>
      </MemberOnly>
    </>
  );
}
