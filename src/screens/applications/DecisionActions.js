import {useState} from 'react';
import {useSelector} from 'react-redux';
import Button from '../../components/buttons/Button';
import ButtonRow from '../../components/buttons/ButtonRow';
import Note from '../../components/cards/Note';
import {selectReachable} from '../../redux/slices/connection';
import {useText} from '../../translations/useText';
import DecisionDialog from './DecisionDialog';

export default function DecisionActions({application}) {
  const {t} = useText();
  const reachable = useSelector(selectReachable);
  const [decision, setDecision] = useState(null);
  const button = (name, kind) =>
    application.actions.includes(name) && (
      <Button
        kind={kind}
        label={t(`decision.${name}.action`)}
        onPress={() => setDecision(name)}
      />
    );
  return (
    <>
      {reachable ? (
        <>
          <ButtonRow>
            {button('return', 'secondary')}
            {button('reject', 'danger')}
          </ButtonRow>
          {button('sanction', 'primary')}
        </>
      ) : (
        <Note tone="problem" text={t('common.connectionRequired')} />
      )}
      {decision && (
        <DecisionDialog
          application={application}
          decision={decision}
          onClose={() => setDecision(null)}
        />
      )}
    </>
  );
}
