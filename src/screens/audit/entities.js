import {SUBJECTS} from '../../constants/subjects';
import {changedFields, fieldsOf, spellOut} from './changedFields';

/** Each kind of audited record, with the field that tells one from another. */
export const ENTITIES = {
  employee: {icon: 'account-outline'},
  account: {icon: 'lock-open-variant-outline'},
  serviceEvent: {...SUBJECTS.serviceBook, knownBy: 'type'},
  office: {icon: 'office-building-outline', knownBy: 'name'},
  post: {icon: 'chair-rolling', knownBy: 'title'},
  additionalCharge: {icon: 'account-switch-outline', knownBy: 'officeName'},
  leaveEntry: {...SUBJECTS.leave, knownBy: 'leaveCode'},
  leaveType: {...SUBJECTS.leave, knownBy: 'name'},
  importBatch: {icon: 'file-upload-outline', knownBy: 'fileName'},
};

function titleKeyOf({before, after}) {
  if (!before || !after) {
    return after ? 'audit.added' : 'audit.removed';
  }
  return after.struckOut ? 'audit.struckOut' : 'audit.changed';
}

export function describeEntry(entry, text) {
  const {t} = text;
  const {entity, before, after, employeeName, actorName} = entry;
  const {icon = 'history', knownBy} = ENTITIES[entity] ?? {};
  const about = knownBy
    ? fieldsOf(after ?? before, entry, text).find(({name}) => name === knownBy)
        ?.value
    : before &&
      after &&
      changedFields(entry, text)
        .map(({label}) => label)
        .join(', ');
  return {
    icon,
    title: t(titleKeyOf(entry), {
      record: t(`auditEntity.${entity}`, {defaultValue: spellOut(entity)}),
    }),
    subject: [employeeName, about].filter(Boolean).join(' · '),
    author: actorName ?? t('audit.system'),
  };
}
