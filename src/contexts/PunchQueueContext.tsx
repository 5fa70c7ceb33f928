import type { PropsWithChildren, ReactNode } from 'react';

export function PunchQueueProvider({ children }: PropsWithChildren): ReactNode {
  return children;
}
