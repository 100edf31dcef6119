// Answers a user in the app's support chat. See docs/support.md.
import { text as readText } from 'node:stream/consumers';
import { parseArgs } from 'node:util';

const USAGE = `Usage: node functions/scripts/reply.js --project PROJECT ACCOUNT_ID 'Your answer'
Give - as the answer to read it from standard input.`;

try {
  const { values, positionals } = parseArgs({
    options: { project: { type: 'string' } },
    allowPositionals: true,
  });
  if (!values.project || positionals.length !== 2) throw new Error(USAGE);
  const [uid, answer] = positionals;

  // The Admin SDK reads this as it loads.
  process.env.FIREBASE_CONFIG = JSON.stringify({ projectId: values.project });
  const { replyTo } = await import('../src/support/reply.js');
  const email = await replyTo(uid, answer === '-' ? await readText(process.stdin) : answer);
  process.stdout.write(`Answered ${email}. The app shows it after its next sync.\n`);
} catch (error) {
  process.stderr.write(`${error.message}\n`);
  process.exitCode = 1;
}
