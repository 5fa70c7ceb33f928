import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ListGroup } from '@/components/common';

const pageSize = 20;

/** A ListGroup that starts with its first rows and adds a page of them on request. */
export function ExpandableGroup({
  initialCount,
  children,
}: {
  initialCount: number;
  children: ReactNode[];
}): ReactNode {
  const { t } = useTranslation();
  const [visibleCount, setVisibleCount] = useState(initialCount);
  return (
    <ListGroup>
      {children.slice(0, visibleCount)}
      {children.length > visibleCount && (
        <Button
          variant="link"
          label={t('imports.review.showMore')}
          onPress={() => setVisibleCount(visibleCount + pageSize)}
        />
      )}
    </ListGroup>
  );
}
