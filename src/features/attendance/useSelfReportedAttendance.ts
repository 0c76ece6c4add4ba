import {
  addSelfReportedAttendance,
  removeSelfReportedAttendance,
  type EventDetail,
} from '@/api/generated';
import { useOptimisticToggle } from '@/features/favorites/useOptimisticToggle';

export function useSelfReportedAttendance(event: EventDetail): [boolean, () => void] {
  const request = { path: { event_id: event.id } };
  return useOptimisticToggle({
    key: `attendance:${event.id}`,
    serverValue: event.viewer?.hasSelfReportedAttendance ?? false,
    sendValue: (hasAttended) =>
      hasAttended ? addSelfReportedAttendance(request) : removeSelfReportedAttendance(request),
  });
}
