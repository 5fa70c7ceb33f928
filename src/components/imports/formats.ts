import type { IconName } from '@/components/common';
import type { TableFormat } from '@/services/api/schema';
import type { ToneName } from '@/theme';

export const tableFormats: TableFormat[] = ['xlsx', 'csv'];

export const formatTiles: Record<
  TableFormat,
  { icon: IconName; tone: ToneName }
> = {
  xlsx: { icon: 'grid', tone: 'green' },
  csv: { icon: 'file-text', tone: 'gray' },
};
