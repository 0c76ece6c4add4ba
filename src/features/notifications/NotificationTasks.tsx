export function NotificationTasks(): null {
  return null;
}
