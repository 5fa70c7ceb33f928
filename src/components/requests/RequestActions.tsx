import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  ButtonRow,
  ConfirmSheet,
  TextField,
} from '@/components/common';
import type { MutationResult } from '@/hooks/useApiMutation';
import type {
  BidAction,
  SwapAction,
  TimeOffAction,
} from '@/services/api/schema';

type RequestAction = BidAction | SwapAction | TimeOffAction;

export interface RequestDecision<Action extends RequestAction> {
  action: Action;
  reason?: string;
}

const affirmativeActions = ['accept', 'approve', 'award'] as const;
const confirmedActions = [
  'cancel',
  'withdraw',
  'decline',
  'deny',
  'reject',
] as const;
const buttonOrder: readonly RequestAction[] = [
  'hide',
  ...confirmedActions,
  ...affirmativeActions,
];

type ConfirmedAction = (typeof confirmedActions)[number];

interface RequestActionsProps<Action extends RequestAction> {
  /** The request's `allowedActions`. */
  actions: Action[];
  /** Sends the action. Create it with `showsRefusalAsToast`, because a refusal can remove the card. */
  mutation: Pick<
    MutationResult<unknown, RequestDecision<Action>>,
    'mutate' | 'isPending' | 'variables'
  >;
  /** What each confirmation sheet says will happen. */
  consequences: Record<Action & ConfirmedAction, string>;
  /** Replaces an action's usual button label and confirmation title. */
  texts?: Partial<Record<RequestAction, { label: string; question: string }>>;
}

function needsConfirmation<Action extends RequestAction>(
  action: Action,
): action is Action & ConfirmedAction {
  return confirmedActions.some((confirmedAction) => confirmedAction === action);
}

/** One button for each action that the server allows. Saying yes takes one tap; saying no asks first. */
export function RequestActions<Action extends RequestAction>({
  actions,
  mutation,
  consequences,
  texts,
}: RequestActionsProps<Action>): ReactNode {
  const { t } = useTranslation();
  const [actionToConfirm, setActionToConfirm] = useState<
    (Action & ConfirmedAction) | null
  >(null);
  const [reason, setReason] = useState('');
  const getLabel = (action: RequestAction): string =>
    texts?.[action]?.label ?? t(`common.requestActions.${action}`);
  const getQuestion = (action: ConfirmedAction): string =>
    texts?.[action]?.question ?? t(`common.requestConfirmations.${action}`);
  if (actions.length === 0) return null;

  function closeSheet(): void {
    setActionToConfirm(null);
    setReason('');
  }

  return (
    <>
      <ButtonRow>
        {[...actions]
          .sort(
            (first, second) =>
              buttonOrder.indexOf(first) - buttonOrder.indexOf(second),
          )
          .map((action) => (
            <Button
              key={action}
              label={getLabel(action)}
              variant={
                affirmativeActions.some((affirmative) => affirmative === action)
                  ? 'primary'
                  : 'secondary'
              }
              isLoading={
                mutation.isPending && mutation.variables?.action === action
              }
              isDisabled={
                mutation.isPending && mutation.variables?.action !== action
              }
              onPress={() =>
                needsConfirmation(action)
                  ? setActionToConfirm(action)
                  : mutation.mutate({ action })
              }
            />
          ))}
      </ButtonRow>
      {actionToConfirm && actions.includes(actionToConfirm) && (
        <ConfirmSheet
          isDestructive
          title={getQuestion(actionToConfirm)}
          message={consequences[actionToConfirm]}
          confirmLabel={getLabel(actionToConfirm)}
          cancelLabel={t('common.requestConfirmations.goBack')}
          mutation={{ isPending: mutation.isPending, error: null }}
          onConfirm={() =>
            mutation.mutate(
              { action: actionToConfirm, reason },
              { onSuccess: closeSheet },
            )
          }
          onClose={closeSheet}
        >
          <TextField
            isOptional
            multiline
            label={t('common.requestConfirmations.reason')}
            value={reason}
            onChange={setReason}
            maxLength={500}
          />
        </ConfirmSheet>
      )}
    </>
  );
}
