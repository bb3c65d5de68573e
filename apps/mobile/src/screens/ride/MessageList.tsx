import { useTranslation } from 'react-i18next';
import { FlatList, ScrollView, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { EmptyState } from '../../components/EmptyState';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Row';
import { formatTime } from '../../formatting/dates';
import { useUserCity } from '../../hooks/useUserCity';
import type { ChatMessage } from '../../store/chatSelectors';
import { colors, radii, spacing } from '../../themes';

const STATUS_ICONS = { pending: 'clock-outline', sent: 'check', failed: 'alert-circle' } as const;

function MessageBubble({ message }: { message: ChatMessage }) {
  const { t } = useTranslation();
  const { timeZone } = useUserCity();
  const { text, sentAtMs, isOwn, status } = message;
  const color = status === 'failed' ? 'onErrorContainer' : 'onSurfaceVariant';
  const time = formatTime(sentAtMs, timeZone);

  return (
    <View accessible style={[styles.bubble, isOwn ? styles.ownBubble : styles.otherBubble]}>
      <AppText>{text}</AppText>
      <Row gap={spacing.tiny} style={styles.footer}>
        <AppText variant="caption" color={color}>
          {isOwn ? `${time} · ${t(`ride.chat.status.${status}`)}` : time}
        </AppText>
        {isOwn && <Icon name={STATUS_ICONS[status]} size={14} color={color} />}
      </Row>
    </View>
  );
}

export function MessageList({
  messages,
  emptyMessage,
}: {
  messages: ChatMessage[];
  emptyMessage: string;
}) {
  const { t } = useTranslation();
  if (messages.length === 0) {
    return (
      <ScrollView contentContainerStyle={styles.content}>
        <EmptyState
          icon="message-text-outline"
          title={t('ride.chat.emptyTitle')}
          message={emptyMessage}
        />
      </ScrollView>
    );
  }
  return (
    <FlatList
      inverted
      data={[...messages].reverse()}
      keyExtractor={(message) => message.clientId}
      renderItem={({ item }) => <MessageBubble message={item} />}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: {
    gap: spacing.small,
    paddingHorizontal: spacing.screen,
    paddingVertical: spacing.small,
  },
  bubble: {
    maxWidth: '82%',
    paddingHorizontal: spacing.card,
    paddingVertical: spacing.small,
    borderRadius: radii.button,
    borderWidth: 1,
    borderColor: colors.outline,
  },
  ownBubble: {
    alignSelf: 'flex-end',
    borderBottomRightRadius: spacing.tiny,
    backgroundColor: colors.primaryContainer,
  },
  otherBubble: {
    alignSelf: 'flex-start',
    borderBottomLeftRadius: spacing.tiny,
    backgroundColor: colors.surface,
  },
  footer: { alignSelf: 'flex-end' },
});
