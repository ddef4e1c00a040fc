import { useMutation } from '@tanstack/react-query';
import type { Provider } from '@waterspot/core/accounts/member';
import type { Login, Profile, TrialRequest } from '@waterspot/core/accounts/signIn';
import { useRef, useState } from 'react';
import { fetchIsTrial, fetchMemberWith, fetchTrialLogin, sendLogin, sendProfile } from '@/api/accounts';
import { ApiFailure } from '@/api/http';
import { beginSession, type Session } from '@/stores/session';
import { askProvider } from '@/api/askProvider';
import { useServerConfig } from './useServerConfig';

type Step =
  | { name: 'providers' }
  | { name: 'trial'; provider: Provider }
  | { name: 'profile'; signUpToken: string }
  | { name: 'tooYoung' };

type Outcome = Step | { name: 'signedIn'; session: Session };

export interface Progress {
  busy: boolean;
  failure: Error | null;
}

export interface SignInFlow extends Progress {
  step: Step;
  pickProvider: (provider: Provider) => void;
  enterTrial: (request: TrialRequest) => void;
  register: (signUpToken: string, profile: Profile) => void;
  startOver: () => void;
}

const START: Step = { name: 'providers' };

async function enterWith(token: string): Promise<Outcome> {
  return { name: 'signedIn', session: { token, member: await fetchMemberWith(token) } };
}

async function present(login: Login | null): Promise<Outcome> {
  if (login === null) return START;
  const { token, needsProfile } = await sendLogin(login);
  return needsProfile ? { name: 'profile', signUpToken: token } : enterWith(token);
}

function refuseTheYoung(failure: unknown): Outcome {
  if (failure instanceof ApiFailure && failure.code === 'under_age') return { name: 'tooYoung' };
  throw failure;
}

/** The steps of signing in. Unlike a write it is tried even when the app seems offline, so that a retry always asks. */
export function useSignIn(onSignedIn: () => void): SignInFlow {
  const trial = useServerConfig()?.trial;
  const [step, setStep] = useState<Step>(START);
  const { mutate, reset, isPending, error } = useMutation({
    mutationFn: (work: () => Promise<Outcome>) => work(),
    gcTime: 0,
  });
  // A second tap can come before the render that disables the buttons.
  const working = useRef(false);

  const arrive = (outcome: Outcome): void => {
    if (outcome.name !== 'signedIn') return setStep(outcome);
    beginSession(outcome.session);
    onSignedIn();
  };
  const attempt = (work: () => Promise<Outcome>): void => {
    if (working.current) return;
    working.current = true;
    // Callbacks given here do not run once the screen has closed, so someone who gave up stays a guest.
    mutate(work, { onSuccess: arrive, onSettled: () => void (working.current = false) });
  };

  return {
    step,
    busy: isPending,
    failure: error,
    pickProvider: (provider) =>
      attempt(async () =>
        (trial ?? (await fetchIsTrial())) ? { name: 'trial', provider } : present(await askProvider(provider)),
      ),
    enterTrial: (request) => attempt(() => fetchTrialLogin(request).then(present)),
    register: (signUpToken, profile) =>
      attempt(() => sendProfile(signUpToken, profile).then(enterWith, refuseTheYoung)),
    startOver: () => {
      reset();
      working.current = false;
      setStep(START);
    },
  };
}
