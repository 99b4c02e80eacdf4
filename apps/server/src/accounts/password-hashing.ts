import { hash, verify } from '@node-rs/argon2';

/**
 * Half of libuv's default thread pool. Access tokens are verified on the same pool, so without a
 * limit every request would wait behind a burst of sign-ins.
 */
const MAX_CONCURRENT_HASHES = 2;

const waitingCallers: (() => void)[] = [];
let runningCount = 0;

async function runWithConcurrencyLimit<Result>(operation: () => Promise<Result>): Promise<Result> {
  if (runningCount < MAX_CONCURRENT_HASHES) runningCount += 1;
  else await new Promise<void>((resolve) => waitingCallers.push(resolve));

  try {
    return await operation();
  } finally {
    const resumeNextCaller = waitingCallers.shift();
    if (resumeNextCaller) resumeNextCaller();
    else runningCount -= 1;
  }
}

export function hashPassword(password: string): Promise<string> {
  return runWithConcurrencyLimit(() => hash(password));
}

export async function isPasswordCorrect(
  password: string,
  passwordHash: string | null | undefined,
): Promise<boolean> {
  if (passwordHash) return runWithConcurrencyLimit(() => verify(passwordHash, password));
  // Hashing anyway keeps the response time from revealing whether the account exists.
  await hashPassword(password);
  return false;
}
