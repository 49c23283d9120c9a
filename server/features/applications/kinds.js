import leaveKinds from '../leave/applicationKinds.js';

/**
 * What sets one kind of application apart. The rest is shared.
 *
 *   form         its yup form
 *   remarkField  what the API calls the officer's remark
 *   assess(context, applicant, input, applicationId)
 *                refuses it, or gives {particulars} and any columns that it holds
 *   sanction(context, applicant, application, decision)   writes the registers
 *   background(context, applicant, application)   what an officer needs to decide it
 *   noticeValues(particulars)   for its notifications, `<kind>_<what happened>`
 */
export const KINDS = {...leaveKinds};
