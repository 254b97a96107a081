import { useScrollToTop } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import isEqual from 'lodash/isEqual';
import { useDeferredValue, useEffect, useRef } from 'react';

import { TabContainer, TabScreen, Text, useTabBottomPadding } from 'components/ui';
import { EMPTY_HISTORY_FILTER } from 'domain/history/historyPage';
import { DoseEditorSheet } from 'features/doses/DoseEditorSheet';
import { DayHeader } from 'features/history/components/DayHeader';
import { DoseRow } from 'features/history/components/DoseRow';
import { NoHistoryState, NoResultsState } from 'features/history/components/EmptyStates';
import { HistoryControls } from 'features/history/components/HistoryControls';
import { StockRow } from 'features/history/components/StockRow';
import { styles } from 'features/history/HistoryScreen.style';
import { useHistory } from 'features/history/useHistory';
import { useModal } from 'hooks/useModal';

/** How far beyond the screen the list draws rows, in points. */
const DRAW_DISTANCE = 250;

export function HistoryScreen({ route }) {
  const history = useHistory(route.params);
  const doseEditor = useModal();
  const isHistoryEmpty = history.rows.length === 0 && isEqual(history.appliedFilter, EMPTY_HISTORY_FILTER);

  return (
    <>
      {isHistoryEmpty ? (
        <TabScreen title="History">
          <NoHistoryState />
        </TabScreen>
      ) : (
        <HistoryList history={history} params={route.params} onEditDose={doseEditor.open} />
      )}
      <DoseEditorSheet modal={doseEditor} />
    </>
  );
}

function HistoryList({ history, params, onEditDose }) {
  const { data, today, filter, appliedFilter, rows, hasMoreRows, updateFilter, loadMoreRows } = history;
  const bottomPadding = useTabBottomPadding();
  const listRef = useRef(null);
  // The first frame draws only the visible rows.
  const drawDistance = useDeferredValue(DRAW_DISTANCE, 0);

  useScrollToTop(listRef);
  useEffect(() => {
    listRef.current.scrollToTop({ animated: false });
  }, [params]);

  function renderRow({ item: { type, day, entries, event, isFirst, isLast } }) {
    switch (type) {
      case 'day':
        return <DayHeader day={day} today={today} entries={entries} filter={appliedFilter} />;
      case 'dose':
        return <DoseRow dose={event} data={data} today={today} isFirst={isFirst} isLast={isLast} onEdit={onEditDose} />;
      default:
        return <StockRow stockEvent={event} data={data} isFirst={isFirst} isLast={isLast} />;
    }
  }

  const hint = (
    <Text variant="secondary" color="onSurfaceVariant" align="center" style={styles.hint}>
      Tap a dose to edit it, or swipe left to delete it.
    </Text>
  );
  return (
    <TabContainer>
      <FlashList
        ref={listRef}
        data={rows}
        renderItem={renderRow}
        keyExtractor={(row) => row.key}
        getItemType={(row) => row.type}
        drawDistance={drawDistance}
        // Holding a row in position would scroll the search field away when the results change.
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, { paddingBottom: bottomPadding }]}
        ListHeaderComponent={<HistoryControls filter={filter} onChange={updateFilter} />}
        ListEmptyComponent={<NoResultsState filter={appliedFilter} onChange={updateFilter} />}
        ListFooterComponent={rows.length > 0 && !hasMoreRows ? hint : null}
        onEndReachedThreshold={2}
        onEndReached={loadMoreRows}
      />
    </TabContainer>
  );
}
