import type { ServiceContext } from '../services/context.ts';

/** Runs the writes of a call in order and in the background, so that the database never delays its audio. */
export class CallWriteQueue {
  private lastWrite = Promise.resolve();

  constructor(
    private readonly context: ServiceContext,
    private readonly callId: string,
  ) {}

  /** A failed `write` is logged and does not stop the later ones. */
  enqueue(write: (context: ServiceContext) => Promise<void>): void {
    const { context, callId } = this;
    this.lastWrite = this.lastWrite
      .then(() => write(context))
      .catch((error: unknown) =>
        context.logger.error({ err: error, callId }, 'Writing a call record failed'),
      );
  }

  /** Resolves when every write enqueued so far has settled. Never rejects. */
  flush(): Promise<void> {
    return this.lastWrite;
  }
}
