import { onlineManager } from '@tanstack/react-query';
import { use } from 'react';
import { useTranslation } from 'react-i18next';
import { MemberContext } from '@/contexts/MemberContext';
import { ApiError, NetworkError } from '@/services/api/errors';
import type {
  BlockedReason,
  Conflict,
  ConflictCode,
  Warning,
} from '@/services/api/schema';
import { useFormatter } from './useFormatter';
import { useRecordName } from './useRecordName';

interface ProblemText {
  describeError: (error: unknown) => string;
  describeConflict: (conflict: Conflict) => string;
  describeBlockedReason: (reason: BlockedReason) => string;
  describeWarning: (warning: Warning) => string;
}

type ProblemParams = Partial<Omit<Conflict, 'code'>>;

const conflictCodes: string[] = [
  'member_inactive',
  'position_not_held',
  'shift_overlap',
  'time_off_overlap',
] satisfies ConflictCode[];

/** Turns the server's codes and params into sentences in the user's language. */
export function useProblemText(): ProblemText {
  const { t, i18n } = useTranslation();
  const formatter = useFormatter();
  const getRecordName = useRecordName();
  const ownMemberId = use(MemberContext)?.member.id;

  /** Adds `unitName` and `positionName` for ids, formats `date`, and formats `start` and `end` as `when`. */
  function toDisplayValues(params: ProblemParams) {
    return {
      ...params,
      unitName: getRecordName(params.unitId),
      positionName: getRecordName(params.positionId),
      date: params.date && formatter.formatDate(params.date),
      when:
        params.start &&
        params.end &&
        formatter.formatDateTimeRange(params.start, params.end),
    };
  }

  function describeConflict(conflict: Conflict): string {
    const group =
      conflict.memberId === ownMemberId ? 'ownConflicts' : 'conflicts';
    return t(`common.${group}.${conflict.code}`, toDisplayValues(conflict));
  }

  function describeCode(code: string, params: ProblemParams = {}): string {
    return i18n.t(code, {
      ns: 'errors',
      defaultValue: t('common.errors.internal'),
      replace: toDisplayValues(params),
    });
  }

  return {
    describeConflict,
    describeBlockedReason: (reason) =>
      reason.conflict
        ? describeConflict(reason.conflict)
        : describeCode(reason.code),
    describeError(error) {
      if (error instanceof NetworkError)
        return describeCode(onlineManager.isOnline() ? error.kind : 'offline');
      if (!(error instanceof ApiError)) return describeCode('internal');
      if (conflictCodes.includes(error.code))
        return describeConflict({
          ...error.params,
          code: error.code,
        } as Conflict);
      return describeCode(error.code, error.params);
    },
    describeWarning: (warning) =>
      t(`common.warnings.${warning.code}`, {
        ...toDisplayValues(warning),
        duration: formatter.formatDuration(warning.minutes ?? 0),
        limit: formatter.formatDuration(warning.limitMinutes ?? 0),
      }),
  };
}
