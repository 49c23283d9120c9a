/** The address of one's own register, or of `employee`'s when one is given. */
export const registerUrl = (path, employee) =>
  employee ? `/employees/${employee.id}${path}` : path;
