export function LibraryTasks(): null {
  return null;
}
