import { EMAIL_CODE_LIFETIME_MIN } from '@muster/core/accounts/credentials';
import type { Executor } from '@muster/db/client';
import { emailCodes } from '@muster/db/schema/email-codes';
import dayjs from 'dayjs';
import { createTransport } from 'nodemailer';
import { z } from 'zod';
import { enqueueJob, handleJob, type JobHandler } from '../lib/jobs';
import type { Dependencies } from '../lib/module';
import { issueEmailCode, type CodePurpose } from './email-codes';
import { findUserRow } from './users';

const SMTP_TIMEOUT_MS = 15_000;

const SEND_CODE_JOB = {
  name: 'send_email_code',
  payloadSchema: z.object({
    email: z.string(),
    purpose: z.enum(emailCodes.purpose.enumValues),
    requestedAt: z.string(),
  }),
};

const MAIL_TEXTS: Record<CodePurpose, { subject: string; instruction: string }> = {
  verify_email: {
    subject: 'Confirm your address for Muster',
    instruction: 'To confirm this address, open Profile in Muster and enter this code:',
  },
  reset_password: {
    subject: 'Reset your Muster password',
    instruction: 'To choose a new password, enter this code in Muster:',
  },
};

function composeMail(purpose: CodePurpose, code: string) {
  const { subject, instruction } = MAIL_TEXTS[purpose];
  const paragraphs = [
    instruction,
    code,
    `It works once, for ${EMAIL_CODE_LIFETIME_MIN} minutes. Do not pass it on to anyone.`,
    'If you did not ask for it, you can ignore this message.',
  ];
  return { subject, text: paragraphs.join('\n\n') };
}

/**
 * The job looks up the account and makes the code. A request therefore costs the same whether or
 * not `email` is registered, and the queue never holds a code.
 */
export function enqueueCodeMail(
  executor: Executor,
  email: string,
  purpose: CodePurpose,
): Promise<void> {
  const payload = { email, purpose, requestedAt: new Date().toISOString() };
  return enqueueJob(executor, SEND_CODE_JOB, payload, { jobKey: `${purpose}:${email}` });
}

export function createCodeMailJob(dependencies: Dependencies): JobHandler {
  const { db, settings } = dependencies;
  const transport = createTransport({
    url: settings.SMTP_URL,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });

  return handleJob(SEND_CODE_JOB, async ({ email, purpose, requestedAt }) => {
    // Ends the retries of a long SMTP outage, after which nobody is waiting for the code.
    if (dayjs().diff(requestedAt, 'minute') >= EMAIL_CODE_LIFETIME_MIN) return;
    const user = await findUserRow(db, email);
    if (!user) return;

    const code = await issueEmailCode(dependencies, user.id, purpose);
    await transport.sendMail({
      from: settings.MAIL_FROM,
      to: email,
      ...composeMail(purpose, code),
    });
  });
}
