import type { ReactNode } from 'react';
import { AppText, Inset } from '@/components/common';

/** Renders nothing for empty text. */
export function NoteInset({ text }: { text: string }): ReactNode {
  if (text === '') return null;
  return (
    <Inset>
      <AppText variant="small" color="gray">
        {text}
      </AppText>
    </Inset>
  );
}
