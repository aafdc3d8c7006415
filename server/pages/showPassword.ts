import { createHash } from 'node:crypto';
import { Html, markup } from './html';

// The field is hidden again before it is sent, so that the browser offers to save a password and does not keep it as plain text.
const SCRIPT = `
const toggle = document.getElementById('show-password');
const input = document.getElementById('password');
const show = shown => {
  input.type = shown ? 'text' : 'password';
  toggle.textContent = shown ? 'Hide password' : 'Show password';
};
toggle.hidden = false;
toggle.addEventListener('click', () => show(input.type === 'password'));
input.form.addEventListener('submit', () => show(false));
`;

/** For the content security policy, which allows this one inline script and no other. */
export const SHOW_PASSWORD_HASH = `'sha256-${createHash('sha256').update(SCRIPT).digest('base64')}'`;

/** Follows the password field. A new password is typed only once, so a slip of the thumb would lock its owner out. */
export const showPassword = markup`<button type="button" id="show-password" class="plain" hidden>Show password</button>
<script>${new Html(SCRIPT)}</script>`;
