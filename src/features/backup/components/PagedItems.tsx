import { msg } from '@lingui/core/macro';
import { useState, type ReactElement } from 'react';
import { PushButton } from '../../../components';
import { formatInteger } from '../../../domain/locale';
import { useLocale } from '../../../hooks';

const pageSize = 25;

interface PagedItemsProps<Item> {
  items: readonly Item[];
  renderItem(item: Item, index: number): ReactElement;
}

/** Shows a long list a page at a time, since it sits in a scroll view that renders all its children. */
export function PagedItems<Item>({ items, renderItem }: PagedItemsProps<Item>): ReactElement {
  const locale = useLocale();
  const [shownCount, setShownCount] = useState(pageSize);
  return (
    <>
      {items.slice(0, shownCount).map(renderItem)}
      {items.length > shownCount && (
        <PushButton
          label={locale.t(
            msg`Show more (${{ count: formatInteger(items.length - shownCount, locale) }})`,
          )}
          look="link"
          onPress={() => setShownCount(shownCount + pageSize)}
        />
      )}
    </>
  );
}
