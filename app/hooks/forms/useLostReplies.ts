import { useEffect } from 'react';
import { useOnline } from '@/hooks/device/useOnline';
import { draftNames, useDrafts } from '@/stores/drafts';
import { readFormDraft, type DraftName } from '@/stores/formDrafts';
import { isSending } from '@/stores/sends';
import { useMember } from '@/stores/session';
import { learnOfArrival } from './arrival';

const ASK_EVERY_MS = 10_000;

const unansweredNames = (): DraftName[] =>
  (draftNames() as DraftName[]).filter((name) => readFormDraft(name)?.unanswered !== undefined);

function askAboutAll(): void {
  for (const name of unansweredNames()) if (!isSending(name)) void learnOfArrival(name);
}

/** Finds out what became of each try that got no reply: at a launch, when the signal returns, and then now and again. */
export function useLostReplies(): void {
  const memberId = useMember()?.id;
  const online = useOnline();
  const inDoubt = useDrafts(() => unansweredNames().length > 0);
  useEffect(() => {
    if (!online || !inDoubt) return;
    askAboutAll();
    const timer = setInterval(askAboutAll, ASK_EVERY_MS);
    return () => clearInterval(timer);
  }, [memberId, online, inDoubt]);
}
