import {fillText} from './texts/fillText.js';
import {REFUSALS} from './texts/index.js';

const inEnglish = ({code, values}) => fillText(REFUSALS[code][1], values);

/**
 * A request that the rules turn down. `message` and `fields` are English;
 * `code`, `values` and `problems` let the app say the same in its own language.
 */
export class Refusal extends Error {
  constructor(code, {values = {}, field, problems} = {}) {
    super(inEnglish({code, values}));
    this.code = code;
    this.status = REFUSALS[code][0];
    this.values = values;
    this.problems = problems ?? (field ? {[field]: {code, values}} : {});
  }

  toJSON() {
    const {code, message, values, problems} = this;
    const fields = Object.fromEntries(
      Object.entries(problems).map(([name, problem]) => [
        name,
        inEnglish(problem),
      ]),
    );
    return {code, message, fields, values, problems};
  }
}
