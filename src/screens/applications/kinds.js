import leaveKinds from '../leave/applicationKinds';
import loanKinds from '../loans/applicationKinds';

/**
 * How each kind of application is shown. The rest of its screens are shared.
 *
 *   card(application, text)   its RecordCard's {icon, title, subtitle, facts}
 *   Details                   its own cards on the application's screen
 *   formScreen                where it is edited after a return
 *   Actions                   optional; what else can be done with it
 *   SanctionFields            optional; what the officer fills in to sanction it
 */
export const KINDS = {...leaveKinds, ...loanKinds};
