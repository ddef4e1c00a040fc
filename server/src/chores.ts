import type { FastifyBaseLogger } from 'fastify';

const EVERY_MS = 60_000;

/** Clean-up that runs once a minute. Every server runs it, so each chore must be cheap and safe to run twice. */
export class Chores {
  private readonly chores = new Map<string, () => Promise<unknown>>();
  private running: Promise<void> = Promise.resolve();
  private readonly timer = setInterval(() => void this.run(), EVERY_MS).unref();

  constructor(private readonly log: FastifyBaseLogger) {}

  add(name: string, chore: () => Promise<unknown>): void {
    this.chores.set(name, chore);
  }

  run(): Promise<void> {
    return (this.running = this.running.then(async () => {
      for (const [name, chore] of this.chores)
        await chore().catch((err: unknown) => this.log.error({ err }, `Chore failed: ${name}`));
    }));
  }

  stop(): Promise<void> {
    clearInterval(this.timer);
    return this.running;
  }
}
