import type { ReactNode } from 'react';
import { Logo, ScreenFrame, ScrollContent } from '@/components/common';

export function SignInScreen({
  accessory,
}: {
  accessory?: ReactNode;
}): ReactNode {
  return (
    <ScreenFrame>
      <ScrollContent>
        <Logo />
        {accessory}
      </ScrollContent>
    </ScreenFrame>
  );
}
