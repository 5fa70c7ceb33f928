import type { ReactNode } from 'react';
import { NoteInset, Notice, WarningNotice } from '@/components/common';
import { useProblemText } from '@/hooks/useProblemText';
import type { Bid } from '@/services/api/schema';
import { BidActions } from './BidActions';

/** The lower part of a bid's card: its note, conflict, warnings and actions. */
export function BidDetails({ bid }: { bid: Bid }): ReactNode {
  const { describeBlockedReason } = useProblemText();
  return (
    <>
      <NoteInset text={bid.note} />
      {bid.blockedReason && (
        <Notice
          tone={bid.blockedReason.conflict ? 'red' : 'gray'}
          icon="slash"
          text={describeBlockedReason(bid.blockedReason)}
        />
      )}
      <WarningNotice warnings={bid.warnings} />
      <BidActions key={bid.id} bid={bid} />
    </>
  );
}
