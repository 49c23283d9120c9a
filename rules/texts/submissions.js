export const refusals = {
  correction_is_a_request: [400, 'A correction is asked for in a request.'],
  grievance_closed_by_sender: [
    403,
    'Only the employee who sent a grievance can close it.',
  ],
  submission_closed: [409, 'This submission has been closed.'],
  already_sent_up: [409, 'A grievance can be sent up only once.'],
  not_a_grievance: [422, 'Only a grievance can be sent up.'],
  no_higher_office: [422, 'There is no higher office with an officer.'],
  too_soon_to_send_up: [
    422,
    'Your office still has time to answer. You can send this up from {{date, date}}.',
  ],
  thread_full: [
    422,
    'A submission holds at most {{max}} replies. Close it and start another.',
  ],
  not_own_event: [422, 'This event is not in your Service Book.'],
};

// None names the subject, since a notification can show on a locked phone.
export const notices = {
  report_submitted: '{{fullName}} sent a report',
  report_followedUp: '{{fullName}} wrote again about a report',
  report_withdrawn: '{{fullName}} closed a report',
  report_replied: '{{fullName}} replied to your report',
  report_closed: '{{fullName}} closed your report',
  request_submitted: '{{fullName}} sent a request',
  request_followedUp: '{{fullName}} wrote again about a request',
  request_withdrawn: '{{fullName}} closed a request',
  request_replied: '{{fullName}} replied to your request',
  request_closed: '{{fullName}} closed your request',
  grievance_submitted: '{{fullName}} sent a grievance',
  grievance_followedUp: '{{fullName}} wrote again about a grievance',
  grievance_withdrawn: '{{fullName}} closed a grievance',
  grievance_replied: '{{fullName}} replied to your grievance',
  grievance_sentUp: '{{fullName}} sent a grievance up to your office',
};
