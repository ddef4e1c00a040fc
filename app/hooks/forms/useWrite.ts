import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';
import { ApiFailure } from '@/api/http';
import { failureText } from '@/utils/words/failureText';
import { notify } from '@/utils/notify';
import { isOnline } from '@/api/reachability';

export interface Write<Input> {
  run: (input: Input) => void;
  busy: boolean;
  /** Why the last try failed, until the next one. */
  failure: Error | null;
}

/** Every write goes through here: it is refused offline with the "offline" toast, runs once at a time, and shows its failure. */
export function useWrite<Input = void, Output = unknown>(
  send: (input: Input) => Promise<Output>,
  onDone?: (output: Output, input: Input) => unknown,
): Write<Input> {
  // A second tap can come before the render that disables the button.
  const sending = useRef(false);
  const { mutate, isPending, error } = useMutation({
    mutationFn: (input: Input) => (isOnline() ? send(input) : Promise.reject(new ApiFailure('offline'))),
    onSuccess: (output, input) => void onDone?.(output, input),
    onError: (failure) => notify(failureText(failure), 'error'),
    onSettled: () => void (sending.current = false),
  });
  const run = (input: Input): void => {
    if (sending.current) return;
    sending.current = true;
    mutate(input);
  };
  return { run, busy: isPending, failure: error };
}
