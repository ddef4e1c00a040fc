import { z } from 'zod';
import { sendSignOut } from '@/api/accounts';
import { ApiFailure } from '@/api/http';
import { keepSecret, readSecret } from '@/utils/storage/secrets';
import { warnOfStorage } from '@/utils/storage/storage';
import { parseSaved } from '@/utils/storage/valueStore';
import { dropDraftsOf } from './drafts';

const KEY = 'sign-outs';
/** Keeps the value within the 2 KB that every keychain takes. */
const KEPT = 20;

const signOutsSchema = z.array(z.object({ token: z.string(), memberId: z.string() }));

type SignOut = z.infer<typeof signOutsSchema>[number];

let latest: Promise<SignOut[]> = Promise.resolve([]);

/** Changes the saved sign-outs that the server has not heard of, one change at a time, and gives them. */
function changeUntold(change: (untold: SignOut[]) => SignOut[]): Promise<SignOut[]> {
  return (latest = latest.then(async () => {
    const saved = (await readSecret(KEY).catch(warnOfStorage)) ?? null;
    const before = signOutsSchema.safeParse(parseSaved(saved)).data ?? [];
    const untold = change(before);
    if (untold !== before)
      await keepSecret(KEY, untold.length > 0 ? JSON.stringify(untold) : null).catch(warnOfStorage);
    return untold;
  }));
}

async function tell({ token, memberId }: SignOut): Promise<void> {
  try {
    await sendSignOut(token);
  } catch (failure) {
    // Only the server's own 401 says that the session is over already. Anything else is tried again later.
    if (!(failure instanceof ApiFailure) || !['unauthorized', 'account_deleted'].includes(failure.code)) return;
    if (failure.code === 'account_deleted') dropDraftsOf(memberId);
  }
  await changeUntold((untold) => untold.filter((other) => other.token !== token));
}

/** Tells the server of each sign-out that it has not heard of, after adding this one. Never rejects. */
export async function tellSignOuts(added?: SignOut): Promise<void> {
  const untold = await changeUntold((saved) => (added ? [...saved, added].slice(-KEPT) : saved));
  await Promise.all(untold.map(tell));
}
