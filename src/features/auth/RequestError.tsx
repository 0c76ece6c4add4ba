import type { ReactNode } from 'react';

import { getErrorMessage } from '@/api/errors';
import { InlineMessage } from '@/components/InlineMessage';

/** Shows a failed request inside a form. Renders nothing without an error. */
export function RequestError({ error }: { error: unknown }): ReactNode {
  return error ? <InlineMessage tone="error" message={getErrorMessage(error)} /> : null;
}
