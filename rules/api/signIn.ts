import { z } from 'zod';
import { passwordProblem, plainEmail } from '../credentials';
import { rule } from './common';

export const CLIENT_ID = 'outgrown-app';

/** What the app opens the sign-in pages with. Their forms and links carry it along. */
export const signInRequest = z.object({
  response_type: z.literal('code'),
  client_id: z.literal(CLIENT_ID),
  redirect_uri: z.string(),
  state: z.string().max(1024).optional(),
  code_challenge: z.string().regex(/^[\w-]{43}$/),
  code_challenge_method: z.literal('S256'),
});
export type SignInRequest = z.output<typeof signInRequest>;

const EMAIL_HINT = 'Enter an email address, like name@example.com';
const email = z.string(EMAIL_HINT).overwrite(plainEmail).max(254, EMAIL_HINT).pipe(z.email(EMAIL_HINT));
const newPassword = z.string('Enter a password').superRefine(rule(passwordProblem));

export const signInForm = z.object({ email, password: z.string('Enter your password').min(1, 'Enter your password') });
export const registerForm = z.object({ email, password: newPassword });
export const forgotForm = z.object({ email });
export const resetForm = z.object({ password: newPassword });
