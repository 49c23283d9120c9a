import {replyForm} from '@sevabahi/rules/forms/submissions.js';
import {useTheme} from '@shopify/restyle';
import {useEffect, useReducer, useState} from 'react';
import {TextInput} from 'react-native';
import {useDispatch} from 'react-redux';
import {Box, Row} from '../../components/basics';
import IconButton from '../../components/buttons/IconButton';
import Field, {fieldBox} from '../../components/inputs/Field';
import {MAX_FONT_SCALE, TOUCH_SIZE} from '../../constants/theme';
import {useQueuedForm} from '../../hooks/useQueuedForm';
import {itemRemoved} from '../../redux/slices/outbox';
import {describeFailure} from '../../translations/describeFailure';
import {useText} from '../../translations/useText';

const TALLEST = 120;

function ReplyForm({id, draftId, onDone, onOtherDraft}) {
  const dispatch = useDispatch();
  const {t} = useText();
  const {colors, spacing, textVariants} = useTheme();
  const [focused, setFocused] = useState(false);
  const form = useQueuedForm({
    url: `/submissions/${id}/replies`,
    schema: replyForm,
    initialValues: {body: ''},
    draftId,
    onDone: waitingFor =>
      onDone({id: form.draftId, values: form.values, waitingFor}),
  });
  const field = form.field('body');
  const blank = !field.value.trim();
  // An emptied box is no draft.
  useEffect(() => {
    if (blank) {
      dispatch(itemRemoved(form.draftId));
    }
  }, [dispatch, blank, field.value, form.draftId]);
  // A waiting reply that the server refuses comes back as a draft.
  const hasOtherDraft = blank && draftId && draftId !== form.draftId;
  useEffect(() => {
    if (hasOtherDraft) {
      onOtherDraft();
    }
  }, [hasOtherDraft, onOtherDraft]);
  const error =
    field.error ?? (form.failure && describeFailure(t, form.failure));
  const {fontFamily, fontSize} = textVariants.defaults;
  return (
    <Field error={error}>
      <Row alignItems="flex-end" gap="s">
        <Box {...fieldBox({error, focused})} flex={1} borderRadius="sheet">
          <TextInput
            aria-label={t('submissions.yourReply')}
            aria-invalid={Boolean(error)}
            multiline
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            readOnly={form.busy}
            value={field.value}
            onChangeText={field.onChange}
            onFocus={() => setFocused(true)}
            onBlur={() => setFocused(false)}
            placeholder={t('submissions.writeReply')}
            placeholderTextColor={colors.placeholder}
            style={{
              flex: 1,
              minWidth: 0,
              minHeight: TOUCH_SIZE,
              maxHeight: TALLEST,
              paddingHorizontal: spacing.l,
              paddingVertical: spacing.m,
              color: colors.text,
              fontFamily,
              fontSize,
              outlineStyle: 'solid',
              outlineWidth: 0,
            }}
          />
        </Box>
        <IconButton
          icon="send"
          color="white"
          label={t('submissions.sendReply')}
          aria-busy={form.busy}
          disabled={form.busy || blank}
          onPress={form.submit}
          borderRadius="round"
          bg="primary"
        />
      </Row>
    </Field>
  );
}

/** Where a reply is typed. Each reply is one item of the outbox, so the form starts afresh after it. */
export default function ReplyBox({id, draft, onSent}) {
  const [round, startAfresh] = useReducer(count => count + 1, 0);
  function done(reply) {
    startAfresh();
    onSent(reply);
  }
  return (
    <ReplyForm
      key={round}
      id={id}
      // Left undefined, it would fall back to the screen's parameter, whose draft may be on its way.
      draftId={draft?.id ?? ''}
      onDone={done}
      onOtherDraft={startAfresh}
    />
  );
}
