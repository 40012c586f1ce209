import { zodResolver } from '@hookform/resolvers/zod';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { commentInputSchema, MAX_COMMENT_LENGTH } from '../../../models/community';
import { useDiscardGuard } from '../../hooks/common/useDiscardGuard';
import { useToast } from '../../hooks/common/useToast';
import { useAddComment } from '../../hooks/community/useComments';
import { ErrorBanner, IconButton, TextField } from '../common';

const COUNTER_START_LENGTH = 400;

interface CommentComposerProps {
  matchId: string;
  onSent(): void;
}

export function CommentComposer({ matchId, onSent }: CommentComposerProps) {
  const { t } = useTranslation('community');
  const { showMessage } = useToast();
  const addComment = useAddComment(matchId);
  const { control, handleSubmit, reset, formState } = useForm({
    resolver: zodResolver(commentInputSchema),
    defaultValues: { body: '' },
    mode: 'onChange',
  });
  const { field } = useController({ control, name: 'body' });
  const { length } = field.value.trim();
  const counterText = `${length} / ${MAX_COMMENT_LENGTH}`;
  useDiscardGuard(length > 0);

  const sendComment = handleSubmit(({ body }) =>
    addComment.mutate(body, {
      onSuccess() {
        reset();
        Keyboard.dismiss();
        showMessage(t('comments.sent'));
        onSent();
      },
    }),
  );

  return (
    <>
      <ErrorBanner error={addComment.error} />
      <View style={styles.row}>
        <View style={styles.field}>
          <TextField
            label={t('comments.placeholder')}
            isLabelHidden
            placeholder={t('comments.placeholder')}
            value={field.value}
            onChangeText={field.onChange}
            readOnly={addComment.isPending}
            multiline
            hint={length >= COUNTER_START_LENGTH ? counterText : undefined}
            error={
              length > MAX_COMMENT_LENGTH
                ? `${counterText} · ${t('tooLong', { max: MAX_COMMENT_LENGTH })}`
                : null
            }
            style={styles.input}
          />
        </View>
        <IconButton
          icon="arrow-up"
          label={t('comments.send')}
          color="onAccent"
          background="accent"
          disabled={!formState.isValid || addComment.isPending}
          onPress={sendComment}
          style={styles.send}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: 8 },
  field: { flex: 1 },
  input: { minHeight: 46, maxHeight: 120 },
  send: { marginTop: 2 },
});
