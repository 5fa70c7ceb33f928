import type {
  AuditAction,
  AuditEntry,
  RecordType,
} from '@/services/api/schema';
import { parseTime } from './builders';

/** An entry by Omar Reyes, which can name the ids dana, theo, station, harbor, paramedic and vacation. */
export function buildAuditEntry(
  action: AuditAction,
  overrides: Partial<AuditEntry> = {},
): AuditEntry {
  return {
    id: action,
    action,
    kind: 'shift',
    recordType: action.split('.')[0] as RecordType,
    recordId: 'record',
    actor: { id: 'omar', displayName: 'Omar Reyes' },
    members: [],
    oldValues: {},
    newValues: {},
    names: {
      omar: 'Omar Reyes',
      dana: 'Dana Whitlock',
      theo: 'Theo Marsh',
      station: 'Station 1',
      harbor: 'Harbor',
      paramedic: 'Paramedic',
      vacation: 'Vacation',
    },
    reason: '',
    isSelfDecision: false,
    createdAt: parseTime('01-08 05:30'),
    ...overrides,
  };
}
