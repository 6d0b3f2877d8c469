import type { DocumentReference } from 'firebase-admin/firestore';
import { commit, type Plan } from './commit';

/**
 * Commits `plan` and stores its result as `receipt`. However often an action is
 * sent, it then has one effect and the same result.
 */
export async function commitOnce<Result>(
  receipt: DocumentReference<Result>,
  plan: Plan<Result>,
): Promise<Result> {
  const earlierResult = async () => (await receipt.get()).data();
  const planWithReceipt: Plan<Result> = async (writes, now) => {
    const result = await plan(writes, now);
    writes.create(receipt, result);
    return result;
  };

  // Nearly every action is new, and one that is not conflicts with its receipt.
  let attempts = 0;
  try {
    return await commit(async (writes, now) => {
      const result = attempts++ > 0 ? await earlierResult() : undefined;
      return result ?? planWithReceipt(writes, now);
    });
  } catch (error) {
    // A copy of this action that has landed can be why it was refused.
    const result = await earlierResult();
    if (result === undefined) {
      throw error;
    }
    return result;
  }
}
