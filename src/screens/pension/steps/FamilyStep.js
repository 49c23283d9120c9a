import {
  MOST_FAMILY,
  MOST_NOMINEES,
  needsGuardian,
  RELATIONS,
} from '@sevabahi/rules/forms/pension.js';
import {Box, Row, Text} from '../../../components/basics';
import Button from '../../../components/buttons/Button';
import IconButton from '../../../components/buttons/IconButton';
import Card from '../../../components/cards/Card';
import {FailureNote} from '../../../components/cards/Note';
import SectionHeading from '../../../components/headers/SectionHeading';
import DateField from '../../../components/inputs/DateField';
import SelectField from '../../../components/inputs/SelectField';
import TextField from '../../../components/inputs/TextField';
import {useToday} from '../../../hooks/useMe';
import {useText} from '../../../translations/useText';
import {keepSharesEqual, typedRelative} from '../typedPapers';

function RelativeFields({field, person, isNominee, showsShare}) {
  const {t} = useText();
  const today = useToday();
  const labelled = name => ({
    ...field(name),
    label: t(`pensionField.${name}`),
    required: true,
  });
  return (
    <>
      <TextField {...labelled('fullName')} autoCapitalize="words" />
      <SelectField
        {...labelled('relation')}
        options={RELATIONS.map(value => ({
          value,
          label: t(`pensionSheet.relation.${value}`),
        }))}
      />
      <DateField {...labelled('dateOfBirth')} />
      {isNominee && needsGuardian(person, today) && (
        <TextField
          {...labelled('guardianName')}
          hint={t('refusal.guardian_required')}
          autoCapitalize="words"
        />
      )}
      {showsShare && (
        <TextField
          {...labelled('sharePercent')}
          inputMode="numeric"
          maxLength={3}
        />
      )}
    </>
  );
}

function Relatives({form, list, least, most}) {
  const {t} = useText();
  const people = form.values[list];
  const isNominee = list === 'nominees';
  const change = changed =>
    form.setValues({
      [list]: isNominee ? keepSharesEqual(people, changed) : changed,
    });
  return (
    <>
      <Box gap="xs">
        <SectionHeading title={t(`pensionList.${list}.title`)} />
        <Text variant="subtitle">{t(`pensionList.${list}.lead`)}</Text>
      </Box>
      {people.map((person, index) => {
        const title = t(`pensionList.${list}.numbered`, {number: index + 1});
        return (
          <Card key={person.key} role="group" aria-label={title}>
            <Row>
              <Text variant="cardTitle" flex={1}>
                {title}
              </Text>
              {people.length > least && (
                <IconButton
                  icon="trash-can-outline"
                  color="error"
                  label={t('pension.remove', {title})}
                  onPress={() => change(people.filter(one => one !== person))}
                />
              )}
            </Row>
            <RelativeFields
              field={name => form.field(`${list}[${index}].${name}`)}
              person={person}
              isNominee={isNominee}
              // A sole nominee's share is always 100%.
              showsShare={isNominee && people.length > 1}
            />
          </Card>
        );
      })}
      <FailureNote failure={form.problems?.[list]} />
      {people.length < most && (
        <Button
          kind="secondary"
          icon="account-plus-outline"
          label={t(`pensionList.${list}.add`)}
          onPress={() => change([...people, typedRelative()])}
        />
      )}
    </>
  );
}

export default function FamilyStep({form}) {
  return (
    <>
      <Relatives form={form} list="nominees" least={1} most={MOST_NOMINEES} />
      <Relatives form={form} list="family" least={0} most={MOST_FAMILY} />
    </>
  );
}
