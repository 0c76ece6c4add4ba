import type { ReactNode } from 'react';

import { ScreenHeader } from '@/components/ScreenHeader';

export function SignInScreen(): ReactNode {
  return <ScreenHeader title="SignIn" variant="modal" />;
}
