import { useCallback, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { InboxPage } from '../api/generated';
import type { HttpClient } from '../api/httpClient';
import { getFigureConversations, type FigureQuery } from '../api/insights';
import { OfflineBanner } from '../components/common/OfflineBanner';
import { RefreshErrorBanner } from '../components/common/RefreshErrorBanner';
import { ConversationRow, ROW_TEXT_INSET } from '../components/inbox/ConversationRow';
import {
  Button,
  EmptyState,
  ErrorState,
  ListCard,
  PullToRefresh,
  ScreenHeader,
  ScreenLayout,
  Section,
  SkeletonList,
} from '../components/ui';
import { useServerData } from '../hooks/useServerData';
import { useSessionStore } from '../hooks/useSession';
import type { RootScreenProps } from '../navigation/types';
import { formatPeriod } from '../utils/dates';
import { getFirstName } from '../utils/names';

/** The conversations behind one figure of Insights. */
export function FigureConversationsScreen({
  navigation,
  route: { params: query },
}: RootScreenProps<'FigureConversations'>): ReactElement {
  const { t } = useTranslation(['insights', 'inbox']);
  const staffMember = useSessionStore('staff', (state) =>
    state.staffMembers.find(({ id }) => id === query.staffId),
  );
  const pageCountRef = useRef(1);
  const {
    data: page,
    error,
    isLoading,
    reload,
  } = useServerData(
    useCallback((http) => loadPages(http, query, pageCountRef.current), [query]),
    { reloadOn: (event) => event.type === 'conversation.updated' },
  );

  function loadNextPage(): void {
    pageCountRef.current += 1;
    void reload();
  }

  function renderContent(): ReactElement {
    if (!page)
      return error ? (
        <ErrorState message={t('list.loadFailed')} error={error} onRetry={() => void reload()} />
      ) : (
        <SkeletonList />
      );
    if (page.items.length === 0) {
      return (
        <EmptyState
          tiles={[{ icon: 'inbox-outline', tone: 'primary' }]}
          message={t('list.empty')}
          detail={formatPeriod(query)}
        />
      );
    }

    return (
      <Section title={query.figure === 'waiting' ? t('list.now') : formatPeriod(query)}>
        <ListCard dividerInset={ROW_TEXT_INSET}>
          {page.items.map((conversation) => (
            <ConversationRow
              key={conversation.id}
              conversation={conversation}
              match={null}
              onPress={() => navigation.navigate('Conversation', { conversationId: conversation.id })}
            />
          ))}
        </ListCard>
      </Section>
    );
  }

  return (
    <ScreenLayout
      header={
        <ScreenHeader
          title={
            staffMember
              ? t('list.repliesBy', { name: getFirstName(staffMember.name) })
              : t(`figures.${query.figure}`)
          }
        />
      }
      refreshControl={<PullToRefresh onRefresh={reload} />}
    >
      {page && <OfflineBanner message={t('offline')} />}
      {page && <RefreshErrorBanner error={error} onRetry={() => void reload()} />}
      {renderContent()}
      {!!page?.nextCursor && (
        <Button variant="plain" label={t('inbox:showOlder')} isLoading={isLoading} onPress={loadNextPage} />
      )}
    </ScreenLayout>
  );
}

/** Loads the first `pageCount` pages as one, so that a reload keeps the rows that are on screen. */
async function loadPages(http: HttpClient, query: FigureQuery, pageCount: number): Promise<InboxPage> {
  const page = await getFigureConversations(http, query);
  if (pageCount === 1 || !page.nextCursor) return page;

  const laterPages = await loadPages(http, { ...query, cursor: page.nextCursor }, pageCount - 1);
  return { items: [...page.items, ...laterPages.items], nextCursor: laterPages.nextCursor };
}
