export function AccountsSection(): null {
  return null;
}
