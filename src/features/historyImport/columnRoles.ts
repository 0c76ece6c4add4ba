import type { ColumnRole } from '@/api/generated';

const REPEATABLE_ROLES: ColumnRole[] = [
  'artists',
  'supporting_artists',
  'unseen_artists',
  'note',
  'ignored',
];

/** Gives column `index` the `role`, and takes a role that only one column can have from the other. */
export function assignColumnRole(
  roles: ColumnRole[],
  index: number,
  role: ColumnRole,
): ColumnRole[] {
  const isExclusive = !REPEATABLE_ROLES.includes(role);
  const nextRoles = roles.map((other) => (isExclusive && other === role ? 'ignored' : other));
  nextRoles[index] = role;
  return nextRoles;
}
