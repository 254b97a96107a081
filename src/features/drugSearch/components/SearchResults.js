import { useState } from 'react';

import { Button, Column, EmptyState, ListCard, ListRow, LoadingState } from 'components/ui';
import { useAnnouncement } from 'hooks/useAnnouncement';
import { formatCount } from 'utils/text';

const PAGE_SIZE = 30;

/** search is the result of useDrugSearch. onPick receives the medication fields of a product. */
export function SearchResults({ search, onPick }) {
  switch (search.status) {
    case 'idle':
      return (
        <EmptyState
          icon="search"
          title="What do you take?"
          message="Type the first letters of the name on the pack, or enter it manually."
        />
      );
    case 'loading':
      return <LoadingState message="Searching…" />;
    case 'unavailable':
      return (
        <AnnouncedState
          icon="wifi"
          title="Search unavailable offline – enter manually"
          action={{ variant: 'text', icon: 'redo', label: 'Try again', onPress: search.retrySearch }}
        />
      );
    case 'empty':
      return (
        <AnnouncedState
          icon="search"
          title="No matches"
          message={`The U.S. list has no product under “${search.searchedName}”. Try the ingredient’s whole name, or enter it manually.`}
        />
      );
    default:
      return <ProductList key={search.searchedName} products={search.products} onPick={onPick} />;
  }
}

function AnnouncedState(props) {
  useAnnouncement(props.title);
  return <EmptyState color="onSurfaceVariant" {...props} />;
}

function ProductList({ products, onPick }) {
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const hiddenCount = products.length - visibleCount;
  useAnnouncement(formatCount(products.length, 'result'));

  return (
    <>
      <ListCard>
        {products.slice(0, visibleCount).map(({ title, subtitle, fields }) => (
          <ListRow key={fields.conceptId} title={title} subtitle={subtitle} onPress={() => onPick(fields)} />
        ))}
      </ListCard>
      {hiddenCount > 0 && (
        <Column align="center">
          <Button
            variant="text"
            icon="chevron-down"
            label={`Show more (${hiddenCount} left)`}
            onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
          />
        </Column>
      )}
    </>
  );
}
