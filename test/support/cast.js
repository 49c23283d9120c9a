import {ROUTE_CASES} from './routeCases/index.js';

/**
 * Fresh people for one call of a route: a `caller` of this role, and the `subject`
 * whose record it is about, who is the caller, a colleague or an outsider.
 */
export async function createCasting(world) {
  const otherOffice = await world.addOffice();
  const otherOfficer = await world.addEmployee({
    role: 'officer',
    officeId: otherOffice.id,
  });

  return async function castFor(route, role, whose) {
    const {subjectFields} = ROUTE_CASES[route];
    const caller = await world.addEmployee({
      ...(whose === 'own' && subjectFields),
      role,
    });
    const subjectsOfficer = whose === 'other' ? otherOfficer : world.officer;
    const subject =
      whose === 'own'
        ? caller
        : await world.addEmployee({
            ...subjectFields,
            officeId: subjectsOfficer.officeId,
          });
    return {world, caller, subject, subjectsOfficer};
  };
}
