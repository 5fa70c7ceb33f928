import { useMutation, useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { AppText, Button, ButtonRow, Column } from '@/components/common';
import { useServices } from '@/contexts/ServicesContext';
import { useSession } from '@/contexts/SessionContext';

interface DemoAccount {
  label: string;
  organizationCode: string;
  email: string;
}

/** One-tap test logins, from the dev server's routes. */
export function DemoAccounts(): ReactNode {
  const { apiUrl } = useServices();
  const { signIn } = useSession();
  const accounts = useQuery({
    queryKey: ['demoAccounts'],
    queryFn: async (): Promise<{ items: DemoAccount[] }> =>
      (await fetch(`${apiUrl}/dev/accounts`)).json(),
  });
  const demoSignIn = useMutation({
    async mutationFn(account: DemoAccount) {
      const response = await fetch(`${apiUrl}/dev/tokens`, {
        method: 'POST',
        body: JSON.stringify(account),
      });
      const { token }: { token: string } = await response.json();
      await signIn(token);
    },
  });

  if (!accounts.data) return null;
  return (
    <Column gap={8}>
      <AppText variant="caption" color="secondaryText" align="center">
        DEMO ACCOUNTS
      </AppText>
      <ButtonRow>
        {accounts.data.items.map((account) => (
          <Button
            key={account.label}
            variant="secondary"
            label={account.label}
            onPress={() => demoSignIn.mutate(account)}
          />
        ))}
      </ButtonRow>
    </Column>
  );
}
