import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useDisplaySettings } from '@/contexts/DisplaySettingsContext';
import { useServices } from '@/contexts/ServicesContext';
import { useSession } from '@/contexts/SessionContext';
import { useShowToast } from '@/contexts/ToastContext';
import { useProblemText } from '@/hooks/useProblemText';
import { NetworkError } from '@/services/api/errors';
import {
  exchangeRedirect,
  openSignInPage,
  parseRedirect,
  type SignInRedirect,
} from '@/services/signIn';
import { useTheme } from '@/theme';

type SignInStep =
  | { kind: 'openPage'; organizationCode?: string }
  | { kind: 'exchangeRedirect'; redirect: SignInRedirect }
  | { kind: 'loadMember'; token: string };

interface SignInFlow {
  /** Without `organizationCode`, the page creates an organization. */
  openPage: (organizationCode?: string) => void;
  retryStep: () => void;
  /** The action whose button shows progress. */
  pendingAction: 'signIn' | 'createOrganization' | null;
  error: Error | null;
}

/** Runs the sign-in one step at a time, so that a retry repeats only the step that failed. */
export function useSignIn(): SignInFlow {
  const services = useServices();
  const { signIn } = useSession();
  const { language } = useDisplaySettings();
  const appearance = useTheme().isDark ? 'dark' : 'light';
  const showToast = useShowToast();
  const { describeError } = useProblemText();

  /** Returns the next step, if it follows at once. */
  async function runStep(step: SignInStep): Promise<SignInStep | null> {
    switch (step.kind) {
      case 'openPage':
        await openSignInPage(services, {
          organizationCode: step.organizationCode,
          language,
          appearance,
        });
        return null;
      case 'exchangeRedirect': {
        const token = await exchangeRedirect(services, step.redirect);
        return token ? { kind: 'loadMember', token } : null;
      }
      case 'loadMember':
        await signIn(step.token);
        return null;
    }
  }

  const {
    mutate: startStep,
    variables: step,
    isPending,
    error,
  } = useMutation({
    mutationFn: runStep,
    onSuccess(nextStep): void {
      if (nextStep) startStep(nextStep);
    },
    onError(cause) {
      if (cause instanceof NetworkError && cause.kind === 'unreachable')
        showToast('failure', describeError(cause));
    },
  });

  useEffect(() => {
    const handledTokens = new Set<string>();
    return services.authBrowser.subscribeToRedirects((url) => {
      const redirect = parseRedirect(url);
      if (!redirect || handledTokens.has(redirect.token)) return;
      handledTokens.add(redirect.token);
      startStep({ kind: 'exchangeRedirect', redirect });
    });
  }, [services, startStep]);

  const action =
    step?.kind === 'openPage' && !step.organizationCode
      ? 'createOrganization'
      : 'signIn';
  return {
    openPage: (organizationCode) =>
      startStep({ kind: 'openPage', organizationCode }),
    retryStep: () => step && startStep(step),
    pendingAction: isPending ? action : null,
    error,
  };
}
