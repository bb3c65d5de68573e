import { apiRoutes, MAX_SEARCH_TEXT_LENGTH, PAGE_SIZE } from '@pertinho/shared';
import { keepPreviousData } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { EmptyState } from '../../../components/EmptyState';
import { Input } from '../../../components/Input';
import { Notice } from '../../../components/Notice';
import { QueryContent } from '../../../components/QueryContent';
import { Screen } from '../../../components/Screen';
import { useApiQuery } from '../../../hooks/apiHooks';
import { useDebouncedText } from '../../../hooks/useDebouncedText';
import { spacing } from '../../../themes';
import { OperatorTopBar } from '../OperatorTopBar';
import { AccountCard } from './AccountCard';

function AccountResults({ text }: { text: string }) {
  const { t } = useTranslation();
  const input = { query: { text: useDebouncedText(text) } };
  const query = useApiQuery(apiRoutes.searchAccounts, input, { placeholderData: keepPreviousData });

  return (
    <QueryContent query={query}>
      {(accounts) => (
        <>
          {accounts.length === 0 && (
            <EmptyState
              icon="account-question-outline"
              tone="neutral"
              title={t('operator.accounts.emptyTitle')}
              message={t('operator.accounts.emptyMessage')}
            />
          )}
          {accounts.length === PAGE_SIZE && (
            <Notice
              tone="neutral"
              message={t('operator.accounts.limit', { maxCount: PAGE_SIZE })}
            />
          )}
          {accounts.map((account) => (
            <AccountCard key={account.user.id} account={account} />
          ))}
        </>
      )}
    </QueryContent>
  );
}

export function AccountsScreen() {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const searchText = text.trim();

  const header = (
    <>
      <OperatorTopBar title={t('common.drawer.accounts')} />
      <Input
        icon="magnify"
        label={t('operator.accounts.search')}
        placeholder={t('operator.accounts.search')}
        value={text}
        maxLength={MAX_SEARCH_TEXT_LENGTH}
        autoFocus
        autoComplete="off"
        autoCorrect={false}
        clearButtonMode="while-editing"
        enterKeyHint="search"
        style={styles.input}
        onChangeText={setText}
      />
    </>
  );

  return (
    <Screen header={header}>
      {searchText ? (
        <AccountResults text={searchText} />
      ) : (
        <EmptyState
          icon="account-search-outline"
          title={t('operator.accounts.hintTitle')}
          message={t('operator.accounts.hintMessage')}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  input: { marginHorizontal: spacing.screen, marginVertical: spacing.tiny },
});
