import {
  postEditForm,
  postForm,
  reasonForm,
} from '@sevabahi/rules/forms/records.js';
import {useState} from 'react';
import Button from '../../components/buttons/Button';
import TextField from '../../components/inputs/TextField';
import {useText} from '../../translations/useText';
import FormScreen from '../frames/FormScreen';
import OfficeField from '../records/OfficeField';
import ReasonDialog from '../records/ReasonDialog';
import ReasonField from '../records/ReasonField';
import {useRecordForm} from '../records/useRecordForm';

/** Adds a post, to `office` if that is given, or edits `post`. */
export default function PostFormScreen({navigation, route}) {
  const {office, post} = route.params ?? {};
  const {t} = useText();
  const [removing, setRemoving] = useState(false);
  const form = useRecordForm({
    url: '/admin/posts',
    id: post?.id,
    schema: postForm,
    editSchema: postEditForm,
    initialValues: {officeId: office?.id, title: post?.title},
    savedMessage: t('incumbency.postSaved'),
  });
  return (
    <FormScreen
      title={t(post ? 'incumbency.editPost' : 'incumbency.addPost')}
      subtitle={office?.name}
      form={form}>
      {!office && (
        <OfficeField
          {...form.field('officeId')}
          label={t('employee.office')}
          required
        />
      )}
      <TextField
        {...form.field('title')}
        label={t('incumbency.postTitle')}
        hint={t('incumbency.postTitleHint')}
        autoCapitalize="words"
        required
      />
      {post && <ReasonField form={form} />}
      {post?.incumbencies.length === 0 && !form.dirty && (
        <Button
          kind="danger"
          label={t('incumbency.remove')}
          onPress={() => setRemoving(true)}
        />
      )}
      {removing && (
        <ReasonDialog
          icon="trash-can-outline"
          title={t('incumbency.removeTitle')}
          body={post.title}
          confirmLabel={t('incumbency.remove')}
          doneMessage={t('incumbency.removed')}
          request={{url: `/admin/posts/${post.id}/remove`, schema: reasonForm}}
          onClose={() => setRemoving(false)}
          onDone={navigation.goBack}
        />
      )}
    </FormScreen>
  );
}
