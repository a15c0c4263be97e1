import { memo, type ReactElement, useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';

import { ChildRow } from '@/components/common/child-row';
import type { ChildListItem } from '@/services/children/child-list';

/** The rows that fit under the search box on a 360 × 640 screen. */
export const VISIBLE_ROW_COUNT = 4;

interface ItemRowProps {
  item: ChildListItem;
  onSelect: (childId: string) => void;
}

const ItemRow = memo(function ItemRow({
  item: { child, status },
  onSelect,
}: ItemRowProps): ReactElement {
  const { t } = useTranslation();
  const hasLeftCare = status === null;
  return (
    <ChildRow
      child={child}
      status={status}
      description={hasLeftCare ? t('children.leftCare') : undefined}
      prompt={hasLeftCare ? 'children.voice.leftCare' : undefined}
      onPress={() => onSelect(child.id)}
    />
  );
});

/** When the list changes, the rows below the first ones follow in a render that typing can interrupt. */
export function ChildListRow({
  item,
  index,
  onSelect,
}: ItemRowProps & { index: number }): ReactElement {
  const deferredItem = useDeferredValue(item);
  return <ItemRow item={index < VISIBLE_ROW_COUNT ? item : deferredItem} onSelect={onSelect} />;
}
