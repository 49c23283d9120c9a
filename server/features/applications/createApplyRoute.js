import {withSenderId} from '@sevabahi/rules/forms/fields.js';
import {SIGNED_IN} from '../../http/access.js';
import {selectSubmitInputs, submitApplication} from './actions.js';
import {KINDS} from './kinds.js';

/** The route at `path` that submits an application of this `kind`. */
export const createApplyRoute = (path, kind) => ({
  route: `POST ${path}`,
  access: SIGNED_IN,
  body: withSenderId(KINDS[kind].form),
  status: 201,
  prefetch: (_, {body}) => selectSubmitInputs(kind, body),
  handle: (context, {body}) => submitApplication(context, kind, body),
});
