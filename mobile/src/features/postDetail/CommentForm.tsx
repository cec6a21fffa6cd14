import { countCharacters } from '@gym/contract/common';
import { createCommentRequestSchema, MAX_COMMENT_LENGTH } from '@gym/contract/posts';
import { randomUUID } from 'expo-crypto';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { useState, type ComponentRef, type ReactNode, type Ref } from 'react';
import { Keyboard, StyleSheet, View, type TextInput } from 'react-native';
import { useCreateCommentMutation } from '../../api/postApi';
import { CharacterCounter } from '../../components/CharacterCounter';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useForm } from '../../hooks/useForm';
import { Footer } from '../../ui/Footer';
import { FieldError } from '../../ui/form/Field';
import { MessageInput } from '../../ui/form/MessageInput';
import { IconButton } from '../../ui/IconButton';
import { spacing } from '../../ui/tokens';

const COUNTER_THRESHOLD = MAX_COMMENT_LENGTH - 50;

export function CommentForm({
  postId,
  inputRef,
}: {
  postId: string;
  inputRef: Ref<ComponentRef<typeof TextInput>>;
}): ReactNode {
  const [createComment] = useCreateCommentMutation();
  const [commentId, setCommentId] = useState(randomUUID);
  const form = useForm({
    initialValues: { text: '' },
    schema: createCommentRequestSchema.pick({ text: true }),
    async onSubmit({ text }) {
      await createComment({ id: commentId, postId, text }).unwrap();
      setCommentId(randomUUID());
      form.resetForm();
      Keyboard.dismiss();
    },
  });
  useDiscardGuard(form);
  const { value, onChange, error } = form.bindField('text');
  const hasText = value.trim() !== '';

  return (
    <Footer>
      <FieldError error={error ?? form.submitError} />
      <View style={styles.row}>
        <MessageInput ref={inputRef} label="Add a comment" value={value} onChange={onChange} />
        <IconButton
          icon={ArrowUp}
          label="Send comment"
          variant={hasText ? 'primary' : 'elevated'}
          isDisabled={!hasText || form.isSubmitting}
          onPress={form.submit}
        />
      </View>
      {countCharacters(value) > COUNTER_THRESHOLD && <CharacterCounter text={value} maxLength={MAX_COMMENT_LENGTH} />}
    </Footer>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
});
