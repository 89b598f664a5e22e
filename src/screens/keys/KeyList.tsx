import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { useFloatingButtonInset } from '../../components/layout';
import { ScreenList } from '../../components/ScreenList';
import { TextButton } from '../../components/TextButton';
import { ListChecksIcon, SearchXIcon } from '../../design/icons';
import { spacing } from '../../design/tokens';
import { filterKeys, searchKeys, type KeyFilter } from '../../domain/keyFilter';
import type { KeySummary } from '../../domain/keySummary';
import {
  useAppState,
  useAppStore,
  useIsServerAvailable,
  useServerState,
} from '../../hooks/useAppState';
import { useKeySummaries } from '../../hooks/useKeySummaries';
import { refreshServer } from '../../stores/refresh';
import { ServerHeader } from '../serverDetail/ServerHeader';
import { useOpenKey } from '../common/useOpenKey';
import { AddKeyButton } from './AddKeyButton';
import { KeyFilterChips } from './KeyFilterChips';
import { KeyListBanners } from './KeyListBanners';
import { KeyListItem } from './KeyListItem';
import { KeySearchBar } from './KeySearchBar';
import { KeysSummaryCard } from './KeysSummaryCard';
import { SelectionActions } from './selection/SelectionActions';
import { SelectionHeader } from './selection/SelectionHeader';
import { useKeySelection } from './selection/useKeySelection';

export function KeyList({ serverId, onAddKey }: { serverId: string; onAddKey: () => void }) {
  const { t } = useTranslation();
  const store = useAppStore();
  const bottomInset = useFloatingButtonInset();
  const isAvailable = useIsServerAvailable(serverId);
  const isUsageLoading = useServerState(serverId, entry => entry.isUsageLoading && !entry.usage);
  const openKey = useOpenKey(serverId);
  const selection = useKeySelection(serverId);

  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState<KeyFilter>('all');
  const sortOrder = useAppState(state => state.settings.keySortOrder);
  const summaries = useKeySummaries(serverId, sortOrder);
  const searchResults = useMemo(() => searchKeys(summaries, query), [summaries, query]);
  const visibleSummaries = useMemo(
    () => filterKeys(searchResults, filter),
    [searchResults, filter],
  );

  function showAllKeys() {
    setQuery('');
    setFilter('all');
  }

  function renderKey({ item }: { item: KeySummary }) {
    return (
      <KeyListItem
        {...item}
        isUsageLoading={isUsageLoading}
        isSelected={selection.keyIds?.has(item.accessKey.id)}
        onPress={selection.isActive ? selection.toggleKey : openKey}
        onLongPress={isAvailable ? selection.toggleKey : undefined}
      />
    );
  }

  const selectButton = (
    <IconButton
      icon={ListChecksIcon}
      label={t('selection.start')}
      onPress={() => selection.selectKeys([])}
    />
  );

  return (
    <>
      {selection.isActive ? (
        <SelectionHeader selection={selection} visibleSummaries={visibleSummaries} />
      ) : (
        <ServerHeader serverId={serverId} trailing={isAvailable && selectButton} />
      )}
      <ScreenList
        data={visibleSummaries}
        keyExtractor={summary => summary.accessKey.id}
        renderItem={renderKey}
        bottomInset={bottomInset}
        keyboardDismissMode="on-drag"
        onRefresh={() => refreshServer(store, serverId)}
        ListHeaderComponent={
          <View style={styles.header}>
            <KeyListBanners serverId={serverId} />
            {isAvailable && !selection.isActive && <KeysSummaryCard serverId={serverId} />}
            <View>
              <KeySearchBar query={query} onChangeQuery={setQuery} />
              <KeyFilterChips
                serverId={serverId}
                summaries={searchResults}
                filter={filter}
                onChange={setFilter}
              />
            </View>
          </View>
        }
        ListEmptyComponent={
          <EmptyState
            size="small"
            icon={SearchXIcon}
            color="textTertiary"
            title={t('keys.noMatchTitle')}
            body={t('keys.noMatchBody')}
          >
            <TextButton label={t('keys.showAll')} onPress={showAllKeys} />
          </EmptyState>
        }
      />
      {selection.isActive ? (
        <SelectionActions serverId={serverId} selection={selection} />
      ) : (
        visibleSummaries.length > 0 && (
          <AddKeyButton serverId={serverId} onPress={onAddKey} isFloating />
        )
      )}
    </>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md },
});
