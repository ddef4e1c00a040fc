// The program that `cleanVideo` starts for each video. Its arguments are the source and the target.
import { Refusal } from '../errors';
import { remux, type VideoFacts } from './remux';

export type RemuxReply =
  | { facts: VideoFacts }
  | { refusal: Pick<Refusal, 'status' | 'code' | 'message'> }
  | { fault: string };

const [source = '', target = ''] = process.argv.slice(2);
const reply = await remux(source, target).then(
  (facts): RemuxReply => ({ facts }),
  (error: Error): RemuxReply =>
    error instanceof Refusal
      ? { refusal: { status: error.status, code: error.code, message: error.message } }
      : { fault: error.message },
);
process.send?.(reply, () => process.exit());
