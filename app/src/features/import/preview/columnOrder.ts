import { columnRoles, type ColumnRole } from '@flashcard/core/formats/source';

/** A phone shows about two columns, so the term and meaning come first and the ignored columns last. */
export function sortColumnsByRole(roles: readonly ColumnRole[]): { index: number; role: ColumnRole }[] {
  return roles
    .map((role, index) => ({ index, role }))
    .sort((a, b) => columnRoles.indexOf(a.role) - columnRoles.indexOf(b.role) || a.index - b.index);
}

/** Only one column can be the term, so the previous term column takes over the role that `index` had. */
export function assignRole(roles: readonly ColumnRole[], index: number, role: ColumnRole): ColumnRole[] {
  return roles.map((otherRole, otherIndex) => {
    if (otherIndex === index) return role;
    return role === 'term' && otherRole === 'term' ? (roles[index] ?? 'ignored') : otherRole;
  });
}
