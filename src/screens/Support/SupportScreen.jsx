import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { EmptyState, Notice, Screen } from '../../components/index.js';
import { centredColumn, space } from '../../constants/theme.js';
import { useOnline } from '../../store/context.js';
import { useChat } from '../../store/support/useChat.js';
import { Bubble } from './Bubble.jsx';
import { Composer } from './Composer.jsx';

export function SupportScreen() {
  const { t } = useTranslation();
  const online = useOnline();
  const { messages, notSetUp, send } = useChat();
  const list = useRef(null);

  async function sendAndShow(text) {
    await send(text);
    list.current?.scrollToOffset({ offset: 0 });
  }

  return (
    <Screen title={t('support.title')} footer={<Composer onSend={sendAndShow} />}>
      {!online && (
        <Notice strip tone="caution" icon="cloud-offline-outline" text={t('support.offline')} />
      )}
      {notSetUp && <Notice strip tone="fault" text={t('support.notSetUp')} />}
      {messages.length ? (
        <FlatList
          ref={list}
          inverted
          tabIndex={0}
          data={messages}
          renderItem={({ item }) => <Bubble message={item} />}
          contentContainerStyle={styles.messages}
        />
      ) : (
        <EmptyState
          icon="chatbubbles-outline"
          title={t('support.emptyTitle')}
          text={t('support.emptyText')}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  messages: {
    ...centredColumn,
    gap: space.md,
    padding: space.lg,
  },
});
