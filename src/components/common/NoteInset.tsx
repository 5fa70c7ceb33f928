import type { ReactNode } from 'react';
import { AppText } from './AppText';
import { Inset } from './Card';

/** Renders nothing for empty text. */
export function NoteInset({ text }: { text: string }): ReactNode {
  if (text === '') return null;
  return (
    <Inset>
      <AppText variant="small" color="gray" selectable>
        {text}
      </AppText>
    </Inset>
  );
}
