import {Refusal} from '../Refusal.js';

const OPTIONS = {
  abortEarly: false,
  stripUnknown: true,
  disableStackTrace: true,
};

/** Gives the cleaned `value`, or `problems`: the first one of each field, by its path. */
export function checkForm(schema, input) {
  try {
    return {value: schema.validateSync(input, OPTIONS)};
  } catch (error) {
    const problems = {};
    // yup itself throws, naming no field, on keys such as "constructor".
    for (const {path, message} of error.inner ?? []) {
      if (path) {
        problems[path] ??= message;
      }
    }
    return {problems};
  }
}

export function readForm(schema, input) {
  const {value, problems} = checkForm(schema, input);
  if (problems) {
    throw new Refusal('invalid_input', {problems});
  }
  return value;
}
