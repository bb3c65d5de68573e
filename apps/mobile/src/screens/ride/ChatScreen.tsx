import { apiRoutes, getCurrentLeg } from '@pertinho/shared';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import { QueryContent } from '../../components/QueryContent';
import { Screen } from '../../components/Screen';
import { TopBar } from '../../components/TopBar';
import { formatPartyName } from '../../formatting/names';
import { useApiQuery } from '../../hooks/apiHooks';
import { useChat } from '../../hooks/rideHooks';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useAppState } from '../../hooks/useAppState';
import { usePartyRole, useUser } from '../../hooks/UserContext';
import type { ScreenProps } from '../../navigation/types';
import { listChatMessages } from '../../store/chatSelectors';
import { selectRide } from '../../store/rideSelectors';
import { getOtherParty } from '../history/endedRide';
import { ChatComposer } from './ChatComposer';
import { MessageList } from './MessageList';

function ReadOnlyNotice() {
  const { t } = useTranslation();
  return <Notice tone="neutral" icon="lock-outline" message={t('ride.chat.readOnly')} />;
}

function CurrentChat() {
  const { t } = useTranslation();
  const role = usePartyRole();
  const ride = useAppState(selectRide);
  const messages = useChat();
  const otherParty = ride && getOtherParty(ride, role);
  const isOpen = ride !== null && getCurrentLeg(ride.status) !== null;
  const lastMessage = messages.at(-1);
  useAnnouncement(lastMessage?.isOwn ? null : lastMessage?.text);

  return (
    <Screen
      isScrollable={false}
      header={
        <TopBar
          title={otherParty ? formatPartyName(otherParty.name) : t('ride.chat.title')}
          subtitle={ride ? t(`common.rideStatus.${ride.status}`) : undefined}
        />
      }
      footer={
        isOpen ? (
          <ChatComposer
            role={role}
            lastOwnText={lastMessage?.isOwn ? lastMessage.text : undefined}
          />
        ) : (
          <ReadOnlyNotice />
        )
      }
    >
      <MessageList
        messages={messages}
        emptyMessage={t(isOpen ? 'ride.chat.emptyMessage' : 'ride.chat.emptyAfterRide')}
      />
    </Screen>
  );
}

function PastChat({ rideId }: { rideId: string }) {
  const { t } = useTranslation();
  const { id: userId } = useUser();
  const query = useApiQuery(apiRoutes.listMessages, { params: { rideId } });

  return (
    <Screen
      isScrollable={!query.data}
      header={<TopBar title={t('ride.chat.title')} />}
      footer={<ReadOnlyNotice />}
    >
      <QueryContent query={query}>
        {(messages) => (
          <MessageList
            messages={listChatMessages({
              userId,
              rideId,
              messages,
              refusedMessages: [],
              outbox: [],
            })}
            emptyMessage={t('ride.chat.emptyAfterRide')}
          />
        )}
      </QueryContent>
    </Screen>
  );
}

/** The chat of the current ride, or with `rideId`, that of a past one. */
export function ChatScreen({ route }: ScreenProps<'Chat'>) {
  return route.params ? <PastChat rideId={route.params.rideId} /> : <CurrentChat />;
}
