import { MAX_MESSAGE_LENGTH, type PartyRole } from '@pertinho/shared';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { Input } from '../../components/Input';
import { Row } from '../../components/Row';
import { UnsavedChangesGuard } from '../../components/UnsavedChangesGuard';
import { useAppClient } from '../../hooks/AppClientContext';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { radii, sizes, spacing } from '../../themes';

const COUNTER_THRESHOLD_LENGTH = MAX_MESSAGE_LENGTH - 100;

interface ChatComposerProps {
  role: PartyRole;
  /** The text of the chat's last message, if the user sent it. */
  lastOwnText: string | undefined;
}

export function ChatComposer({ role, lastOwnText }: ChatComposerProps) {
  const { t } = useTranslation();
  const { sendMessage } = useAppClient();
  const [text, setText] = useState('');
  const hasText = text.trim() !== '';

  async function submitText() {
    setText('');
    await sendMessage(text);
  }
  const { runAction: handleSubmit } = useAsyncAction(submitText);

  return (
    <>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={styles.quickReplies}
        contentContainerStyle={styles.quickRepliesContent}
      >
        {t(`ride.chat.quickReplies.${role}`, { returnObjects: true }).map((reply) => (
          <Button
            key={reply}
            label={reply}
            variant="secondary"
            size="small"
            // The second tap of a double tap would repeat the reply.
            isDisabled={reply === lastOwnText}
            style={styles.quickReply}
            onPress={() => sendMessage(reply)}
          />
        ))}
      </ScrollView>
      <Row gap={spacing.small}>
        <Input
          label={t('ride.chat.field')}
          placeholder={t('ride.chat.field')}
          value={text}
          maxLength={MAX_MESSAGE_LENGTH}
          enterKeyHint="send"
          submitBehavior="submit"
          style={styles.input}
          onChangeText={setText}
          onSubmitEditing={handleSubmit}
        />
        <IconButton
          icon="send"
          label={t('ride.chat.send')}
          variant="primary"
          isDisabled={!hasText}
          style={styles.sendButton}
          onPress={handleSubmit}
        />
      </Row>
      {text.length > COUNTER_THRESHOLD_LENGTH && (
        <AppText variant="mono" color="onSurfaceVariant" align="right">
          {text.length}/{MAX_MESSAGE_LENGTH}
        </AppText>
      )}
      <UnsavedChangesGuard hasChanges={hasText} />
    </>
  );
}

const styles = StyleSheet.create({
  quickReplies: { flexGrow: 0, marginHorizontal: -spacing.screen },
  quickRepliesContent: { gap: spacing.small, paddingHorizontal: spacing.screen },
  quickReply: { borderRadius: radii.full },
  input: { flex: 1 },
  sendButton: { width: sizes.input, height: sizes.input },
});
