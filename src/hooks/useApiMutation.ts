import {
  useMutation,
  type UseMutationResult,
  useQueryClient,
} from '@tanstack/react-query';
import { useShowToast } from '@/contexts/ToastContext';
import type { ApiClient } from '@/services/api/client';
import { ApiError } from '@/services/api/errors';
import type { LiveTopic } from '@/services/api/schema';
import { hasForegroundObserver, invalidateTopics } from '@/services/queryCache';
import { useApi } from './useApi';
import { useProblemText } from './useProblemText';

interface ApiMutation<Data, Variables> {
  send: (api: ApiClient, variables: Variables) => Promise<Data>;
  getSuccessMessage?: (data: Data, variables: Variables) => string;
  /** The data that the write can change. All of it by default; only visible screens refetch. */
  invalidatedTopics?: LiveTopic[];
  /** For an action with no room for an `ErrorNotice`, or whose card a refusal removes. */
  showsRefusalAsToast?: boolean;
  timeoutMs?: number;
}

export type MutationResult<Data, Variables = void> = UseMutationResult<
  Data,
  Error,
  Variables
>;

/** Sends a write. A network failure gives a toast; a refusal stays in `error` for the screen to show. */
export function useApiMutation<Data, Variables = void>(
  mutation: ApiMutation<Data, Variables>,
): MutationResult<Data, Variables> {
  const api = useApi(mutation.timeoutMs);
  const queryClient = useQueryClient();
  const showToast = useShowToast();
  const { describeError } = useProblemText();

  /** The offline copies wait for the write's live update, which names the topics that did change. */
  function refreshQueries(): void {
    void invalidateTopics(
      queryClient,
      mutation.invalidatedTopics ?? 'all',
      hasForegroundObserver,
    );
  }

  return useMutation({
    mutationFn: (variables: Variables) => mutation.send(api, variables),
    onSuccess(data, variables) {
      refreshQueries();
      if (mutation.getSuccessMessage)
        showToast('success', mutation.getSuccessMessage(data, variables));
    },
    onError(error) {
      const isRefusal = error instanceof ApiError;
      // A 409 often means that the screen was out of date.
      if (isRefusal && error.status === 409) refreshQueries();
      if (!isRefusal || mutation.showsRefusalAsToast)
        showToast('failure', describeError(error));
    },
  });
}
