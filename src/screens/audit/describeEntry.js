import {changedFields, fieldsOf, spellOut} from './changedFields';
import {ENTITIES} from './entities';

function getDefaultTitleKey({before, after}) {
  if (!before || !after) {
    return after ? 'audit.added' : 'audit.removed';
  }
  return after.struckOut ? 'audit.struckOut' : 'audit.changed';
}

/** Which record it was or, for one that its owner's name identifies, which fields changed. */
function particularsOf(entry, knownBy, text) {
  return knownBy
    ? fieldsOf(entry.after ?? entry.before, entry, text)
        .filter(({name}) => knownBy.includes(name))
        .map(({value}) => value)
    : changedFields(entry, text).map(({label}) => label);
}

export function describeEntry(entry, text) {
  const {t} = text;
  const {entity, employeeName, actorName} = entry;
  const {
    icon = 'history',
    getTitleKey = getDefaultTitleKey,
    knownBy,
  } = ENTITIES[entity] ?? {};
  return {
    icon,
    title: t(getTitleKey(entry), {
      record: t(`auditEntity.${entity}`, {defaultValue: spellOut(entity)}),
    }),
    subject: [employeeName, ...particularsOf(entry, knownBy, text)]
      .filter(Boolean)
      .join(' · '),
    author: actorName ?? t('audit.system'),
  };
}
