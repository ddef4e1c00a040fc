/** A request that the API turns down. Thrown from anywhere under a route, it becomes `{code, message}`. */
export class Refusal extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly headers: Record<string, string> = {},
  ) {
    super(message);
  }
}

export function notFound(what: string): Refusal {
  return new Refusal(404, 'not_found', `No such ${what}`);
}

export function alreadyDecided(): Refusal {
  return new Refusal(409, 'already_decided', 'This has already been decided');
}

/** Something that the operator can put right. The command line prints the message without a stack. */
export class OperatorError extends Error {}
