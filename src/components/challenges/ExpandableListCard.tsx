import { Fragment, type ReactElement, useState } from 'react';

import { t } from '../../i18n';
import { ActionButton, ListCard } from '../common';

interface ExpandableListCardProps<Item> {
  items: Item[];
  /** Selects the items that are listed before Show more is pressed. */
  isAlwaysVisible: (item: Item, index: number) => boolean;
  renderItem: (item: Item) => ReactElement;
}

export function ExpandableListCard<Item>({
  items,
  isAlwaysVisible,
  renderItem,
}: ExpandableListCardProps<Item>): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleItems = isExpanded ? items : items.filter(isAlwaysVisible);
  return (
    <ListCard>
      {visibleItems.map((item, index) => (
        <Fragment key={index}>{renderItem(item)}</Fragment>
      ))}
      {visibleItems.length < items.length && (
        <ActionButton variant="text" label={t('challenges.detail.showMore')} onPress={() => setIsExpanded(true)} />
      )}
    </ListCard>
  );
}
