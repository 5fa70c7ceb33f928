import type { ComponentProps, ReactNode } from 'react';
import { QueryFallback } from '../QueryContent';
import { Screen } from '../Screen';
import { ScrollContent } from '../ScrollContent';

/** Replaces a form while the record that it edits is loading or has failed to load. */
export function FormFallbackScreen({
  title,
  ...fallback
}: { title: string } & ComponentProps<typeof QueryFallback>): ReactNode {
  return (
    <Screen kind="modal" title={title}>
      <ScrollContent>
        <QueryFallback {...fallback} />
      </ScrollContent>
    </Screen>
  );
}
