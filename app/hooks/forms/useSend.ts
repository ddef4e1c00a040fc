import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { draftKey, useDrafts } from '@/stores/drafts';
import { readFormDraft, type DraftName } from '@/stores/formDrafts';
import { noteSend, useSends, type RunningSend } from '@/stores/sends';

export interface SendState {
  running: RunningSend | undefined;
  /** Why the last try failed, until the next one. */
  failure: Error | undefined;
  /** Whether a try got no reply, and so may have arrived. */
  inDoubt: boolean;
}

/** A draft's send, for the one place that shows it. While that is not in front, `BackgroundSends` does. */
export function useSend(name: DraftName): SendState {
  const key = draftKey(name);
  const focused = useIsFocused();
  useEffect(() => {
    if (!focused) return;
    noteSend('watched', key, true);
    return () => noteSend('watched', key, undefined);
  }, [key, focused]);
  return {
    running: useSends(({ running }) => running[key]),
    failure: useSends(({ failures }) => failures[key]),
    inDoubt: useDrafts(() => readFormDraft(name)?.unanswered !== undefined),
  };
}
