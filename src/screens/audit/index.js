import AuditEntryScreen from './AuditEntryScreen';
import AuditScreen from './AuditScreen';

export default {Audit: AuditScreen, AuditEntry: AuditEntryScreen};
