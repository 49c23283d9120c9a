import leaveKinds from '../leave/applicationKinds.js';
import loanKinds from '../loans/applicationKinds.js';

/**
 * What sets one kind of application apart. The rest is shared.
 *
 *   form         its yup form
 *   remarkField  what the API calls the officer's remark
 *   selectAssessmentInputs(employeeId, input)   optional; an SQL value, read before `assess`
 *   assess(context, applicant, input, assessmentInputs)
 *                refuses it, or gives {particulars} and any columns that it holds. It may
 *                run without a lock or a transaction, so it must not write
 *   sanctionInputs   optional; an SQL value over `applications a`, read with the application
 *   prepareSanction(context, applicant, application, decision)
 *                optional; refuses it, or gives the {writes} to run in the statement that
 *                changes the state, and any {particulars} to add
 *   listFollowUps(context, application)
 *                the functions of (context, applicant, application) to call after that
 *                statement, in its transaction. `application` is in its new state
 *   background(context, applicant, application)   what an officer needs to decide it
 *   noticeValues(particulars)   for its notifications, `<kind>_<what happened>`
 */
export const KINDS = {...leaveKinds, ...loanKinds};
