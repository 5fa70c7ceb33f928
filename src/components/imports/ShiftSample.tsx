import type { ReactNode } from 'react';
import { MetaRow } from '@/components/common';
import { useFormatter } from '@/hooks/useFormatter';
import type { ImportShift } from '@/services/api/schema';
import { countMinutesBetween } from '@/utils/dates';

export function ShiftSample({
  shift: { start, end, unitName, positionName, notes },
}: {
  shift: ImportShift;
}): ReactNode {
  const formatter = useFormatter();
  const duration = formatter.formatDuration(countMinutesBetween(start, end));
  return (
    <>
      <MetaRow
        icon="calendar"
        text={`${formatter.formatDateOf(start, 'withYear')} · ${formatter.formatTimeRange(start, end)}`}
      />
      <MetaRow
        icon="map-pin"
        text={`${unitName} · ${positionName} · ${duration}`}
      />
      {notes !== '' && <MetaRow icon="file-text" text={notes} />}
    </>
  );
}
