import { achievementKindSchema } from '@gym/contract/achievements';
import { createPostRequestSchema, MAX_POST_IMAGE_COUNT, MAX_POST_LENGTH } from '@gym/contract/posts';
import { hasRole } from '@gym/contract/roles';
import { randomUUID } from 'expo-crypto';
import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { StyleSheet, TextInput } from 'react-native';
import { z } from 'zod';
import { useCreatePostMutation } from '../../api/postApi';
import { Avatar } from '../../components/Avatar';
import { CharacterCounter } from '../../components/CharacterCounter';
import { FormFooter } from '../../components/FormFooter';
import { formatFullName } from '../../format';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useForm } from '../../hooks/useForm';
import { FieldError } from '../../ui/form/Field';
import { SwitchField } from '../../ui/form/SwitchField';
import { Row, RowGroup } from '../../ui/Row';
import { Screen } from '../../ui/Screen';
import { ScrollBody } from '../../ui/ScrollBody';
import { Section } from '../../ui/Section';
import { useTheme } from '../../ui/theme';
import { useShowToast } from '../../ui/Toast';
import { fonts } from '../../ui/tokens';
import { AchievementField } from './AchievementField';
import { PhotoDraftGrid } from './PhotoDraftGrid';
import { usePhotoDrafts } from './usePhotoDrafts';

export function ComposerScreen(): ReactNode {
  const params = useLocalSearchParams<{ isNews?: string; achievementKind?: string }>();
  const { colors } = useTheme();
  const user = useCurrentUser();
  const showToast = useShowToast();
  const drafts = usePhotoDrafts();
  const [createPost, { isSuccess: isPosted }] = useCreatePostMutation();
  const [postId] = useState(randomUUID);
  const isStaff = hasRole(user.role, 'staff');
  const imageIds = drafts.photos.map((photo) => photo.id);

  const initialValues = {
    text: '',
    isNews: isStaff && params.isNews === 'true',
    achievementKind: achievementKindSchema.safeParse(params.achievementKind).data ?? null,
  };
  const form = useForm({
    initialValues,
    schema: z.preprocess(
      (values: typeof initialValues) => ({
        ...values,
        id: postId,
        imageIds,
        achievementKind: values.isNews ? null : values.achievementKind,
      }),
      createPostRequestSchema,
    ),
    async onSubmit(request) {
      await drafts.uploadPhotos();
      const post = await createPost(request).unwrap();
      showToast({
        tone: 'success',
        message: post.isHidden ? 'The gym will review your post before others see it.' : 'Posted',
      });
      router.back();
    },
  });
  useDiscardGuard({ isDirty: !isPosted && (form.isDirty || imageIds.length > 0), isSubmitting: form.isSubmitting });

  const { isNews } = form.values;
  const text = form.bindField('text');
  const hasFailedUpload = drafts.photos.some((photo) => photo.status === 'failed');

  return (
    <Screen title={isNews ? 'Gym news' : 'New post'}>
      <ScrollBody>
        {isStaff && (
          <RowGroup>
            <SwitchField
              label="Post as gym news"
              hint="Pinned for everyone. The first line is the headline."
              {...form.bindField('isNews')}
            />
          </RowGroup>
        )}
        {!isNews && (
          <Row
            leading={<Avatar person={user} />}
            title={formatFullName(user)}
            subtitle={user.isProfilePublic ? 'Visible to all members' : 'Visible to your followers'}
          />
        )}
        <TextInput
          aria-label="Post text"
          placeholder={isNews ? 'What is new at the gym?' : 'How was your training?'}
          placeholderTextColor={colors.textSecondary}
          value={text.value}
          onChangeText={text.onChange}
          readOnly={form.isSubmitting}
          multiline
          maxFontSizeMultiplier={2}
          style={[styles.input, { color: colors.text }]}
        />
        <FieldError error={text.error} />
        <CharacterCounter text={text.value} maxLength={MAX_POST_LENGTH} />
        <Section title="Photos" detail={`${imageIds.length} of ${MAX_POST_IMAGE_COUNT}`}>
          <PhotoDraftGrid drafts={drafts} isLocked={form.isSubmitting} />
        </Section>
        {!isNews && <AchievementField {...form.bindField('achievementKind')} />}
      </ScrollBody>
      <FormFooter form={form} title={hasFailedUpload ? 'Try again' : 'Post'} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  input: {
    minHeight: 96,
    padding: 0,
    fontFamily: fonts.regular,
    fontSize: 20,
    lineHeight: 27,
    textAlignVertical: 'top',
  },
});
