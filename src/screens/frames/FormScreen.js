import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {memo, useState} from 'react';
import Header from '../../components/headers/Header';
import {hasData, Pending} from '../../components/layout/Loaded';
import ScrollBody from '../../components/layout/ScrollBody';
import ConfirmDialog, {
  getDiscardTexts,
} from '../../components/modals/ConfirmDialog';
import {useText} from '../../translations/useText';
import DiscardDraftButton from './DiscardDraftButton';
import Screen from './Screen';
import SubmitButton from './SubmitButton';

const FormHeader = memo(function FormHeader({title, subtitle, draftId}) {
  const navigation = useNavigation();
  return (
    <Header
      title={title}
      subtitle={subtitle}
      onClose={navigation.goBack}
      actions={draftId && <DiscardDraftButton draftId={draftId} />}
    />
  );
});

/**
 * A form with its pinned button. Give `read` when the fields need data first.
 * Unless the form keeps a draft, leaving it asks before what was typed is lost.
 */
export default function FormScreen({
  title,
  subtitle,
  form,
  read,
  submitLabel,
  disabled,
  children,
}) {
  const navigation = useNavigation();
  const {t} = useText();
  const [leaving, setLeaving] = useState(null);
  usePreventRemove(form.dirty && !form.draftId, ({data: {action}}) => {
    if (form.isSaved()) {
      navigation.dispatch(action);
    } else {
      setLeaving(action);
    }
  });
  const ready = !read || hasData(read);
  return (
    <Screen
      white
      asOf={read?.asOf}
      header={
        <FormHeader title={title} subtitle={subtitle} draftId={form.draftId} />
      }
      footer={
        ready && (
          <SubmitButton
            form={form}
            label={submitLabel ?? t('common.save')}
            disabled={disabled}
          />
        )
      }>
      {ready ? (
        <ScrollBody px="xl">{children}</ScrollBody>
      ) : (
        <Pending read={read} />
      )}
      {leaving && (
        <ConfirmDialog
          {...getDiscardTexts(t)}
          onConfirm={() => navigation.dispatch(leaving)}
          onCancel={() => setLeaving(null)}
        />
      )}
    </Screen>
  );
}
