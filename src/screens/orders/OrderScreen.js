import {actingRole} from '@sevabahi/rules/access.js';
import {isDate} from '@sevabahi/rules/dates.js';
import {neededDetail, orderForm} from '@sevabahi/rules/forms/orders.js';
import {
  detailsOfType,
  ORDER_TYPES,
  runsOffice,
  TYPES_WITH_EFFECT,
} from '@sevabahi/rules/orders.js';
import Note from '../../components/cards/Note';
import DateField from '../../components/inputs/DateField';
import SelectField from '../../components/inputs/SelectField';
import {useMe, useToday} from '../../hooks/useMe';
import {useText} from '../../translations/useText';
import FormScreen from '../frames/FormScreen';
import {useRecordForm} from '../records/useRecordForm';
import {EVENT_ICONS} from '../serviceBook/describeEvent';
import DetailFields from './DetailFields';

const VERIFICATION = 'serviceVerification';
const CHOICES = ORDER_TYPES.flatMap(type =>
  type === 'other' ? [VERIFICATION, type] : type,
);

function blankOrder(choice, {designation, officeId, officeName, joiningDate}) {
  if (choice === 'joining') {
    return {
      type: choice,
      effectiveDate: joiningDate,
      details: {designation, officeId, office: officeName},
    };
  }
  return choice === VERIFICATION
    ? {type: 'other', details: {kind: choice}}
    : {type: choice, details: {}};
}

function TimingNote({order: {type, effectiveDate}, today}) {
  const {t} = useText();
  if (
    !isDate(effectiveDate) ||
    effectiveDate === today ||
    !TYPES_WITH_EFFECT.includes(type)
  ) {
    return null;
  }
  return (
    <Note
      text={t(effectiveDate > today ? 'orders.future' : 'orders.backDated')}
    />
  );
}

/** Records an order for `employee`. Its `type`, `kind`, `effectiveDate` and `toDate` may come filled in. */
export default function OrderScreen({navigation, route: {params}}) {
  const {employee, effectiveDate, toDate} = params;
  const {t} = useText();
  const me = useMe();
  const today = useToday();
  const blank = blankOrder(
    params.kind === VERIFICATION ? VERIFICATION : params.type,
    employee,
  );
  const form = useRecordForm({
    url: `/employees/${employee.id}/service-events`,
    schema: orderForm,
    initialValues: {
      ...blank,
      effectiveDate: effectiveDate ?? blank.effectiveDate ?? today,
      details: {kind: params.kind, toDate, ...blank.details},
    },
    savedMessage: t('orders.saved'),
    onAdded(order) {
      const {officeId} = order.details;
      // The screens behind this one are no longer the officer's to see.
      const hasLeft =
        officeId && order.effectiveDate <= today && !runsOffice(me, officeId);
      return hasLeft ? navigation.popToTop() : navigation.goBack();
    },
  });
  const {type, details} = form.values;
  const chosen = details.kind === VERIFICATION ? VERIFICATION : type;

  function choose(choice) {
    const order = blankOrder(choice, employee);
    const {orderNumber, remarks} = details;
    form.setValues({
      effectiveDate: type === 'joining' ? today : form.values.effectiveDate,
      ...order,
      details: {orderNumber, remarks, ...order.details},
      relievesHolder: undefined,
    });
  }
  return (
    <FormScreen
      title={t('orders.record')}
      subtitle={employee.fullName}
      form={form}
      submitLabel={t('orders.save')}>
      <SelectField
        {...form.field('type')}
        label={t('orders.type')}
        required
        options={CHOICES.map(value => ({
          value,
          icon: EVENT_ICONS[value] ?? 'check-decagram-outline',
          label: t(`eventType.${value}`),
        }))}
        value={chosen}
        onChange={choice => choice !== chosen && choose(choice)}
      />
      <DateField
        {...form.field('effectiveDate')}
        label={t('orders.effectiveDate')}
        today={today}
        required
      />
      <TimingNote order={form.values} today={today} />
      {type && (
        <DetailFields
          key={chosen}
          form={form}
          names={detailsOfType(type)}
          needed={neededDetail(form.values)}
          ownOfficeId={employee.officeId}
        />
      )}
      {type && actingRole(me) === 'officer' && (
        <Note text={t('orders.permanent')} />
      )}
    </FormScreen>
  );
}
