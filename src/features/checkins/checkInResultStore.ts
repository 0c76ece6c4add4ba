import { create } from 'zustand';

import type { CheckInResponse, EventCard } from '@/api/generated';

export interface CheckInResult {
  event: EventCard;
  response: CheckInResponse;
}

/** The check-in that the success sheet shows. */
export const useCheckInResultStore = create<{ result: CheckInResult | null }>(() => ({
  result: null,
}));
