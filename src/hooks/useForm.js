import {weakMapMemoize} from '@reduxjs/toolkit';
import {checkForm, readForm} from '@sevabahi/rules/forms/checkForm.js';
import {getIn, useFormik} from 'formik';
import {useCallback, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {describeFailure} from '../translations/describeFailure';

/**
 * A form checked by the same `schema` as its route. `onSubmit(body, values)` gets
 * the cleaned and the typed values, and gives back the failure if there was one.
 * Spread `field(name)` on an input; show `failure`, which no field claimed, near the button.
 */
export function useForm({schema, initialValues, initialFailure, onSubmit}) {
  const [sent, setSent] = useState({
    failure: initialFailure,
    values: initialValues,
  });
  const [shownFields] = useState(() => new Set());
  const formik = useFormik({
    initialValues,
    validateOnChange: false,
    validateOnBlur: false,
    validate: values => checkForm(schema, values).problems,
    onSubmit: async values =>
      setSent({
        values,
        failure: await onSubmit(readForm(schema, values), values),
      }),
  });
  const {values, touched, submitCount, isSubmitting} = formik;
  const {setFieldValue, setFieldTouched, setValues} = formik;
  const {t} = useTranslation();
  const {problems} = useMemo(() => checkForm(schema, values), [schema, values]);

  // The server's word holds only for the values that it saw.
  const unchanged =
    sent.failure && JSON.stringify(sent.values) === JSON.stringify(values);
  const failure = unchanged && !isSubmitting ? sent.failure : undefined;

  // A field keeps its handlers, so a memoized input does not render for a key typed in another.
  const getHandlers = useMemo(
    () =>
      weakMapMemoize(name => ({
        onChange: value => setFieldValue(name, value),
        onBlur: () => setFieldTouched(name),
      })),
    [setFieldValue, setFieldTouched],
  );
  const mergeValues = useCallback(
    changes => setValues(current => ({...current, ...changes})),
    [setValues],
  );

  function field(name) {
    shownFields.add(name);
    const visited = submitCount > 0 || getIn(touched, name);
    const problem = (visited && problems?.[name]) || failure?.problems?.[name];
    return {
      value: getIn(values, name),
      error: problem && describeFailure(t, problem),
      ...getHandlers(name),
    };
  }

  // The field at fault may be scrolled out of sight, so the button says that there is one.
  const atAField =
    (submitCount > 0 && problems) ||
    Object.keys(failure?.problems ?? {}).some(name => shownFields.has(name));
  return {
    values,
    field,
    setValues: mergeValues,
    submit: () => isSubmitting || formik.submitForm(),
    busy: isSubmitting,
    dirty: formik.dirty,
    valid: !problems,
    problems,
    touch: names => names.forEach(name => formik.setFieldTouched(name)),
    failure: atAField ? {code: 'check_fields', refused: true} : failure,
  };
}
