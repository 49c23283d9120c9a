import {useState} from 'react';
import SmallButton from '../../components/buttons/SmallButton';
import Card from '../../components/cards/Card';
import DateField from '../../components/inputs/DateField';
import SelectField from '../../components/inputs/SelectField';
import Toolbar from '../../components/lists/Toolbar';
import {useToday} from '../../hooks/useMe';
import {useText} from '../../translations/useText';
import EmployeeField from '../records/EmployeeField';
import {ENTITIES} from './entities';

/** The log's filter. A log that is already about one record (`isScoped`) does not ask whose. */
export default function AuditFilter({form, isScoped, onClear}) {
  const {t} = useText();
  const today = useToday();
  const [open, setOpen] = useState(false);
  return (
    <>
      <Toolbar>
        <SmallButton
          icon={open ? 'chevron-up' : 'filter-variant'}
          label={t('audit.filter')}
          aria-expanded={open}
          active={Boolean(onClear)}
          onPress={() => setOpen(!open)}
        />
        {onClear && (
          <SmallButton
            icon="close"
            label={t('common.clearFilter')}
            onPress={onClear}
          />
        )}
      </Toolbar>
      {/* Hidden, not removed, so that its fields keep the names that were chosen. */}
      <Card style={{display: open ? 'flex' : 'none'}}>
        {!isScoped && (
          <EmployeeField
            {...form.field('employeeId')}
            label={t('audit.whose')}
            noneLabel={t('audit.anyone')}
          />
        )}
        <EmployeeField
          {...form.field('actorId')}
          label={t('audit.by')}
          noneLabel={t('audit.anyone')}
        />
        <SelectField
          {...form.field('entity')}
          label={t('audit.record')}
          options={[
            {value: '', label: t('common.all')},
            ...Object.keys(ENTITIES).map(value => ({
              value,
              label: t(`auditEntity.${value}`),
            })),
          ]}
        />
        <DateField
          {...form.field('fromDate')}
          label={t('auditField.fromDate')}
          today={today}
        />
        <DateField
          {...form.field('toDate')}
          label={t('auditField.toDate')}
          today={today}
        />
      </Card>
    </>
  );
}
