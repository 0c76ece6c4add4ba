export function LibrarySection(): null {
  return null;
}
