export function CheckInTasks(): null {
  return null;
}
