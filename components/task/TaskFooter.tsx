import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useController } from 'react-hook-form';
import { z } from 'zod';

import { Button, FieldError, Input } from '@/components/ui';
import type { Task } from '@/db/types';
import { MAX_COMMENT_LENGTH } from '@/domain/tasks';
import { useUserServices } from '@/hooks/useServices';
import { useZodForm } from '@/hooks/useZodForm';
import { getErrorMessage } from '@/i18n/getErrorMessage';
import { createTextSchema } from '@/i18n/validation';

const commentSchema = z.object({
  body: createTextSchema({ minLength: 1, maxLength: MAX_COMMENT_LENGTH }),
});

interface TaskFooterProps {
  task: Task;
  canContribute: boolean;
  onCommentAdded(): void;
}

/** The comment box, whose text is kept as a draft. Send replaces Report while there is text. */
export function TaskFooter({ task, canContribute, onCommentAdded }: TaskFooterProps) {
  const { t } = useTranslation();
  const { writer, drafts } = useUserServices();
  const draftKey = `comment:${task.id}`;
  const form = useZodForm(commentSchema, { body: drafts.get<string>(draftKey) ?? '' });
  const { field, fieldState } = useController({ control: form.control, name: 'body' });
  const hasText = field.value.trim() !== '';

  function changeText(text: string): void {
    field.onChange(text);
    try {
      drafts.set(draftKey, text, task.projectId);
    } catch (error) {
      form.setError('body', { message: getErrorMessage(error) });
    }
  }

  const sendComment = form.handleSubmit(({ body }) => {
    try {
      writer.transaction(() => {
        writer.create('comment', task.projectId, { taskId: task.id, body });
        drafts.remove(draftKey);
      });
      form.reset({ body: '' });
      onCommentAdded();
    } catch (error) {
      form.setError('body', { message: getErrorMessage(error) });
    }
  });

  return (
    <>
      {fieldState.error?.message ? <FieldError message={fieldState.error.message} /> : null}
      <View className="flex-row items-end gap-2.5">
        <Input
          multiline
          numberOfLines={hasText ? 3 : 1}
          minHeight={52}
          textAlignVertical="center"
          label={t('task.comment.label')}
          placeholder={t('task.comment.placeholder')}
          value={field.value}
          invalid={fieldState.invalid}
          onChangeText={changeText}
          className="flex-1"
        />
        {hasText || !canContribute ? (
          <Button
            icon="arrow-up"
            label={t('task.comment.send')}
            disabled={!hasText || form.formState.isSubmitting}
            onPress={sendComment}
          />
        ) : (
          <Button
            icon="create-outline"
            label={t('task.report')}
            onPress={() => router.navigate(`/projects/${task.projectId}/report?taskId=${task.id}`)}
          />
        )}
      </View>
    </>
  );
}
