import { PASSWORD_CHARACTERS } from '@outgrown/rules/credentials';
import type { Refusal } from '../utils/Refusal';
import { type Html, markup } from './html';
import { page } from './layout';
import { showPassword } from './showPassword';

/** A form as it is drawn: fresh, or again with what was typed and why it was refused. A password is never sent back. */
export interface FormState {
  /** Hidden values that the form and its links carry along. */
  carried: Record<string, string>;
  email?: string;
  refusal?: Refusal;
}

function field(name: string, label: string, attributes: Html, { refusal }: FormState, hint?: string): Html {
  const problem = refusal?.details.fields?.[name];
  const note = problem
    ? markup`<p class="problem" id="${name}-note" role="alert">${problem}</p>`
    : hint && markup`<p class="hint" id="${name}-note">${hint}</p>`;
  return markup`<div><label for="${name}">${label}</label>
<input id="${name}" name="${name}" ${attributes} required${note && markup` aria-describedby="${name}-note"`}${problem && markup` aria-invalid="true" autofocus`}>
${note}${name === 'password' && showPassword}</div>`;
}

const emailField = (state: FormState): Html =>
  field(
    'email',
    'Email',
    markup`type="email" value="${state.email}" autocomplete="username" autocapitalize="none" spellcheck="false"`,
    state
  );

const newPasswordField = (label: string, state: FormState): Html =>
  field(
    'password',
    label,
    markup`type="password" autocomplete="new-password" autocapitalize="none" spellcheck="false" minlength="${PASSWORD_CHARACTERS.least}"`,
    state,
    `At least ${PASSWORD_CHARACTERS.least} characters. A few words work well.`
  );

function form(action: string, { carried, refusal }: FormState, fields: Html[], button: string): Html {
  return markup`${refusal && !refusal.details.fields && markup`<p class="banner" role="alert">${refusal.message}</p>`}
<form method="post" action="${action}">
${Object.entries(carried).map(([name, value]) => markup`<input type="hidden" name="${name}" value="${value}">`)}
${fields}
<button type="submit">${button}</button>
</form>`;
}

const link = (path: string, { carried }: FormState, words: string, look = 'plain'): Html =>
  markup`<a class="${look}" href="${path}?${String(new URLSearchParams(carried))}">${words}</a>`;

/** The forgotten-password page can be opened from a stale link too, with no sign-in to go back to. */
const wayBack = (state: FormState): Html =>
  state.carried.client_id ? link('/auth/authorize', state, 'Back to sign in') : markup`<a href="/">Open Outgrown</a>`;

export function signInPage(state: FormState): string {
  const password = field(
    'password',
    'Password',
    markup`type="password" autocomplete="current-password" autocapitalize="none" spellcheck="false"`,
    state
  );
  return page(
    'Sign in',
    'New to Outgrown? Create an account below.',
    markup`${form('/auth/authorize', state, [emailField(state), password], 'Sign in')}
${link('/auth/register', state, 'Create an account', 'button')}
${link('/auth/forgot', state, 'Forgot your password?')}`
  );
}

export const registerPage = (state: FormState): string =>
  page(
    'Create your account',
    'Other parents never see your email.',
    markup`${form('/auth/register', state, [emailField(state), newPasswordField('Password', state)], 'Create account')}
${link('/auth/authorize', state, 'I already have an account')}`
  );

export const forgotPage = (state: FormState): string =>
  page(
    'Reset your password',
    "We'll email you a link to choose a new one.",
    markup`${form('/auth/forgot', state, [emailField(state)], 'Send the link')}${wayBack(state)}`
  );

export const noMailPage = (state: FormState): string =>
  page(
    'Reset your password',
    "This marketplace doesn't send email. Ask whoever runs it for a reset link, and tell them the email that you sign in with.",
    wayBack(state)
  );

export const mailedPage = (state: FormState): string =>
  page('Check your email', `If ${state.email} has an account, a link is on its way. It works once, for an hour.`, wayBack(state));

export const resetPage = (state: FormState): string =>
  page(
    'Choose a new password',
    `For ${state.email}. This signs you out on every device.`,
    form('/auth/reset', state, [newPasswordField('New password', state)], 'Save password')
  );

export const resetDonePage = (): string =>
  page(
    'Your password is changed',
    'Go back to the app and sign in with the new one.',
    markup`<a class="button" href="/">Open Outgrown</a>`
  );

export const refusalPage = ({ code, message }: Refusal): string =>
  page("That didn't work", message, code === 'stale_link' ? markup`<a class="button" href="/auth/forgot">Get a new link</a>` : undefined);
