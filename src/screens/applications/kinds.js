import leaveKinds from '../leave/applicationKinds';

/**
 * How each kind of application is shown. The rest of its screens are shared.
 *
 *   card(application, text)   its RecordCard's {icon, title, subtitle, facts}
 *   Details                   its own cards on the application's screen
 *   formScreen                where it is edited after a return
 */
export const KINDS = {...leaveKinds};
