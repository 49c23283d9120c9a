import {form, id, listOf, rule, text, withSenderId} from './fields.js';

export const attachmentIds = most =>
  listOf(id().required(), most)
    .default([])
    .test(rule('invalid_value', ids => new Set(ids).size === ids.length));

/** The fields that may come with an uploaded file. */
export const uploadForm = withSenderId(form({name: text(500)}));
