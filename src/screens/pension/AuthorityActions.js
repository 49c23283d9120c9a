import {useNavigation} from '@react-navigation/native';
import {pensionDecisionForm} from '@sevabahi/rules/forms/pension.js';
import {decisionNeedsRemark} from '@sevabahi/rules/pension/cases.js';
import {useState} from 'react';
import Button from '../../components/buttons/Button';
import ButtonRow from '../../components/buttons/ButtonRow';
import Note from '../../components/cards/Note';
import CheckField from '../../components/inputs/CheckField';
import TextField from '../../components/inputs/TextField';
import ConfirmDialog from '../../components/modals/ConfirmDialog';
import {useAction} from '../../hooks/useAction';
import {useOnlineForm} from '../../hooks/useOnlineForm';
import {useToast} from '../../providers/ToastProvider';
import {useText} from '../../translations/useText';
import MissingNote from './sheet/MissingNote';

const LOOKS = {
  return: {kind: 'secondary', icon: 'undo-variant'},
  reopen: {kind: 'secondary', icon: 'lock-open-variant-outline'},
  approve: {kind: 'primary', icon: 'check'},
};

function CaseDialog({pensionCase, decision, onClose}) {
  const navigation = useNavigation();
  const {t} = useText();
  const confirm = useToast();
  const {id, version, serviceSummary, applicant} = pensionCase;
  const form = useOnlineForm({
    url: `/pension-cases/${id}/decision`,
    schema: pensionDecisionForm,
    initialValues: {decision, version, remark: '', confirmed: false},
    onDone() {
      confirm(t(`pensionDecision.${decision}.done`));
      onClose();
      // A reopened case is there to be approved again.
      if (decision !== 'reopen') {
        navigation.goBack();
      }
    },
  });
  const {remark, confirmed} = form.values;
  const missing = decision === 'approve' ? serviceSummary.missing : [];
  const required = decisionNeedsRemark(decision, serviceSummary);
  return (
    <ConfirmDialog
      icon={LOOKS[decision].icon}
      title={t(`pensionDecision.${decision}.title`)}
      body={t(`pensionDecision.${decision}.body`, {name: applicant.fullName})}
      confirmLabel={t(`pensionDecision.${decision}.action`)}
      disabled={
        (required && !remark.trim()) || (missing.length > 0 && !confirmed)
      }
      dirty={form.dirty}
      busy={form.busy}
      failure={form.failure}
      onConfirm={form.submit}
      onCancel={() => onClose(form.failure?.refused)}>
      <MissingNote missing={missing} />
      {missing.length > 0 && (
        <CheckField
          {...form.field('confirmed')}
          label={t('pension.confirmMissing')}
        />
      )}
      <TextField
        {...form.field('remark')}
        label={t('application.remark')}
        required={required}
        multiline
      />
    </ConfirmDialog>
  );
}

/** `onStale` reads the case again, after a refusal has shown that it changed. */
export default function AuthorityActions({pensionCase, onStale}) {
  const {t} = useText();
  const {offline} = useAction();
  const [decision, setDecision] = useState(null);
  const {actions, serviceSummary} = pensionCase;
  const hasGaps = serviceSummary.gaps.length > 0;
  function close(wasRefused) {
    setDecision(null);
    if (wasRefused) {
      onStale();
    }
  }
  return (
    <>
      {(offline || hasGaps) && (
        <Note
          tone="problem"
          text={t(
            offline ? 'common.connectionRequired' : 'pension.cannotApprove',
          )}
        />
      )}
      <ButtonRow>
        {Object.entries(LOOKS).map(
          ([name, {kind}]) =>
            actions.includes(name) && (
              <Button
                key={name}
                kind={kind}
                label={t(`pensionDecision.${name}.action`)}
                disabled={offline || (name === 'approve' && hasGaps)}
                onPress={() => setDecision(name)}
              />
            ),
        )}
      </ButtonRow>
      {decision && (
        <CaseDialog
          pensionCase={pensionCase}
          decision={decision}
          onClose={close}
        />
      )}
    </>
  );
}
