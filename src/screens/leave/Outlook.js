import Note from '../../components/cards/Note';
import {useText} from '../../translations/useText';

/** An account's next credit, and what will lapse before it. */
export default function Outlook({nextCredit, lapse}) {
  const {t} = useText();
  if (!nextCredit && !lapse) {
    return null;
  }
  return (
    <Note
      title={
        lapse && t('leave.willLapse', {count: lapse.days, date: lapse.date})
      }
      text={
        nextCredit &&
        t('leave.nextCredit', {count: nextCredit.days, date: nextCredit.date})
      }
    />
  );
}
