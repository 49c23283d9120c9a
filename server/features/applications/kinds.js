import leaveKinds from '../leave/applicationKinds.js';
import loanKinds from '../loans/applicationKinds.js';

/**
 * What sets one kind of application apart. The rest is shared.
 *
 *   form         its yup form
 *   remarkField  what the API calls the officer's remark
 *   assess(context, applicant, input, applicationId, returned)
 *                refuses it, or gives {particulars} and any columns that it holds;
 *                `returned` is the application that is being resubmitted
 *   sanctionInputs   optional; an SQL value over `applications a`, read with the application
 *   sanction(context, applicant, application, decision)
 *                writes the registers, or gives {writes} to run in the statement that
 *                changes the state; may give {particulars} to add
 *   afterChange(context, applicant, application)   optional; follows every state change
 *   background(context, applicant, application)   what an officer needs to decide it
 *   noticeValues(particulars)   for its notifications, `<kind>_<what happened>`
 */
export const KINDS = {...leaveKinds, ...loanKinds};
