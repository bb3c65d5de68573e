import { MAX_COMMENT_LENGTH, createTextSchema } from '@pertinho/shared';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useSchemaForm } from '../hooks/useSchemaForm';
import { AppText } from './AppText';
import { Button } from './Button';
import { ModalSheet } from './ModalSheet';
import type { RadioOption } from './RadioGroup';
import { RadioTiles } from './RadioTiles';
import { TextField } from './TextField';

const commentFormSchema = z.object({
  comment: createTextSchema(MAX_COMMENT_LENGTH).min(1, 'REQUIRED'),
});

interface SelectedReason<Reason extends string> {
  reason: Reason;
  /** Present only for `other`. */
  comment?: string;
  /** The comment, or the label of a preset reason. */
  text: string;
}

interface ReasonSheetProps<Reason extends string> {
  title: string;
  message?: string;
  /** The value `other` asks for a comment. */
  reasons: readonly RadioOption<Reason>[];
  submitLabel: string;
  submitVariant?: 'danger' | 'primary';
  /** If a returned promise rejects, the sheet stays open and a toast shows the error. */
  onSubmit: (selection: SelectedReason<Reason>) => unknown;
  /** Called on dismissal, and after `onSubmit` succeeds. */
  onClose: () => void;
}

export function ReasonSheet<Reason extends string>({
  title,
  message,
  reasons,
  submitLabel,
  submitVariant = 'danger',
  onSubmit,
  onClose,
}: ReasonSheetProps<Reason>) {
  const { t } = useTranslation();
  const [reason, setReason] = useState<Reason>();
  const form = useSchemaForm(commentFormSchema, { comment: '' });
  const { isDirty } = form.formState;
  const selectedOption = reasons.find((option) => option.value === reason);
  const needsComment = reason === 'other';

  async function submitSelection(selection: SelectedReason<Reason>) {
    await onSubmit(selection);
    onClose();
  }

  function submitOption({ value, label }: RadioOption<Reason>) {
    if (!needsComment) return submitSelection({ reason: value, text: label });
    return form.handleSubmit(({ comment }) =>
      submitSelection({ reason: value, comment, text: comment }),
    )();
  }

  return (
    <ModalSheet
      title={title}
      hasUnsavedInput={needsComment && isDirty}
      onClose={onClose}
      footer={
        <Button
          label={submitLabel}
          variant={submitVariant}
          isDisabled={!selectedOption}
          onPress={() => selectedOption && submitOption(selectedOption)}
        />
      }
    >
      {message ? <AppText color="onSurfaceVariant">{message}</AppText> : null}
      <RadioTiles
        label={t('common.reason')}
        options={reasons}
        value={reason}
        onChange={setReason}
      />
      {needsComment && (
        <TextField
          form={form}
          name="comment"
          label={t('common.describeReason')}
          maxLength={MAX_COMMENT_LENGTH}
          multiline
          autoFocus
        />
      )}
    </ModalSheet>
  );
}
