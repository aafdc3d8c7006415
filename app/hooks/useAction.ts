import { useMutation, useQueryClient, type QueryKey, type UseMutationResult } from '@tanstack/react-query';
import { useRef } from 'react';
import { v4 as uuid } from 'uuid';
import { ApiError, messageOf } from '../utils/ApiError';
import { showToast } from '../utils/toast';

interface ActionOptions<Reply, Input> {
  /** The key stays the same until the action succeeds or its input changes, so a retry cannot create twice. */
  run: (input: Input, options: { idempotencyKey: string }) => Promise<Reply>;
  /** Read again afterwards; after a refusal too, which often means that the screen was out of date. */
  refreshes?: readonly QueryKey[];
  onSuccess?: (reply: Reply, input: Input) => void;
  /** The screen shows `error` itself, so there is no toast. */
  inlineError?: boolean;
}

export type Action<Reply, Input = void> = UseMutationResult<Reply, Error, Input>;

/** A write to the server. */
export function useAction<Reply, Input = void>(options: ActionOptions<Reply, Input>): Action<Reply, Input> {
  const client = useQueryClient();
  const attempt = useRef<{ input: string | undefined; key: string }>(undefined);

  return useMutation({
    mutationFn: (input: Input) => {
      const sent = JSON.stringify(input);
      if (!attempt.current || attempt.current.input !== sent) attempt.current = { input: sent, key: uuid() };
      return options.run(input, { idempotencyKey: attempt.current.key });
    },
    onSuccess: options.onSuccess,
    onError: error => {
      if (!options.inlineError) showToast({ tone: 'error', message: messageOf(error) });
    },
    onSettled: (_reply, error) => {
      if (!error || (error instanceof ApiError && error.refused)) attempt.current = undefined;
      options.refreshes?.forEach(queryKey => void client.invalidateQueries({ queryKey }));
    },
  });
}
