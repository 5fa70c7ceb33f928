import type { Option } from './OptionSheet';

/** Options for units, positions or PTO types. An archived one is offered only while it is among `selectedIds`. */
export function toRecordOptions(
  records: { id: string; name: string; archived: boolean }[],
  selectedIds: string[] = [],
): Option<string>[] {
  return records
    .filter(({ id, archived }) => !archived || selectedIds.includes(id))
    .map(({ id, name }) => ({ value: id, label: name }));
}
