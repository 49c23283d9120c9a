/** Gives a function from an employee's id to their rows. */
export function byEmployee(rows) {
  const groups = new Map();
  for (const row of rows) {
    const group = groups.get(row.employeeId);
    if (group) {
      group.push(row);
    } else {
      groups.set(row.employeeId, [row]);
    }
  }
  return id => groups.get(id) ?? [];
}
