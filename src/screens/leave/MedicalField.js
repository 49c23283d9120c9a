import CheckField from '../../components/inputs/CheckField';
import {useText} from '../../translations/useText';

/** In the Sanction dialog: whether leave without pay still counts towards a pension. */
export default function MedicalField({application, form}) {
  const {t} = useText();
  return application.unpaid ? (
    <CheckField
      {...form.field('medical')}
      label={t('leave.medical')}
      hint={t(
        form.values.medical ? 'leave.medicalHint' : 'leave.notMedicalHint',
      )}
    />
  ) : null;
}
