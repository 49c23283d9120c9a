import {houseRentForm, rateForm} from '@sevabahi/rules/forms/salary.js';
import {PAY_RATES, RATES} from '@sevabahi/rules/rates.js';

export const showValue = ({t, format}, unit, value) =>
  unit === 'percent' ? t('loans.percent', {value}) : format.rupees(value);

/** The rate `name` and the house rent of an `office` are both dated values, and share their screens. */
export const seriesOf = (t, {name, office}) =>
  office
    ? {
        title: t('payroll.task.houseRent.title'),
        subtitle: office.name,
        unit: 'percent',
        url: `/admin/offices/${office.id}/house-rents`,
        removeUrl: '/admin/house-rents',
        schema: houseRentForm,
        changesPay: true,
      }
    : {
        title: t(`rate.${name}`),
        unit: RATES[name],
        url: '/admin/rates',
        params: {name},
        removeUrl: '/admin/rates',
        schema: rateForm,
        changesPay: name in PAY_RATES,
      };
