import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {Keyboard} from 'react-native';
import {useSystemBack} from '../../hooks/useSystemBack';

const FIELDS_OF_STEP = {
  summary: /^commutePercent/,
  family: /^(nominees|family)/,
  bank: /^bankAccount/,
  declaration: /^declarationAccepted/,
};

const CLEAR_BY_THEMSELVES = ['shares_not_100', 'declaration_required'];

export const STEPS = Object.keys(FIELDS_OF_STEP);

/** Walks the papers' form step by step. The step is one of its values, so a draft reopens where it was left. */
export function usePensionSteps(form) {
  const navigation = useNavigation();
  const [stoppedAt, setStoppedAt] = useState(null);
  const {step} = form.values;
  const index = STEPS.indexOf(step);
  const faultsOf = name =>
    Object.keys(form.problems ?? {}).filter(path =>
      FIELDS_OF_STEP[name].test(path),
    );

  function goTo(name) {
    Keyboard.dismiss();
    form.setValues({step: name});
  }
  function next() {
    // An earlier step can have gone wrong since, as when a limit was lowered.
    const faulty = STEPS.slice(0, index + 1).find(
      name => faultsOf(name).length > 0,
    );
    setStoppedAt(faulty);
    if (faulty) {
      // Touching a whole list would forget which of its fields were touched.
      form.touch(
        faultsOf(faulty).filter(path => !Array.isArray(form.values[path])),
      );
      goTo(faulty);
    } else if (step === STEPS.at(-1)) {
      form.submit();
    } else {
      goTo(STEPS[index + 1]);
    }
  }
  const back = () => (index > 0 ? goTo(STEPS[index - 1]) : navigation.goBack());
  useSystemBack(index > 0, back);

  // What is at fault may be scrolled out of sight, so it is also said by the button.
  function failure() {
    const [fault, another] = stoppedAt === step ? faultsOf(step) : [];
    if (!fault) {
      return form.valid ? form.failure : undefined;
    }
    const problem = form.problems[fault];
    return !another && CLEAR_BY_THEMSELVES.includes(problem.code)
      ? problem
      : {code: 'check_fields'};
  }
  return {step, number: index + 1, next, back, failure: failure()};
}
