import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { sendMagicLink } from '@/api/generated';

/** The mutation that e-mails a link and its code to an address. The caller shows its error. */
export function useSendCode(): UseMutationResult<unknown, Error, string> {
  return useMutation({
    mutationFn: (email: string) => sendMagicLink({ body: { email } }),
    meta: { hasInlineError: true, isReadOnly: true },
  });
}
