import { Html, markup } from './html';

/** The app's look (LOOK.md), for the few pages that the server draws itself. */
const STYLE = new Html(`
:root { color-scheme: light dark; --page: #F5F5F5; --card: #FFFFFF; --text: #212121; --quiet: #616161; --header: #1565C0;
  --primary: #1565C0; --on-primary: #FFFFFF; --error: #B00020; --error-wash: #FFEBEE; }
@media (prefers-color-scheme: dark) { :root { --page: #121212; --card: #1E1E1E; --text: #FFFFFF; --quiet: #B0B0B0; --header: #1E1E1E;
  --primary: #90CAF9; --on-primary: #0B2239; --error: #F28B9B; --error-wash: #3D1D23; } }
* { box-sizing: border-box; }
body { margin: 0; background: var(--page); color: var(--text); font: 1rem/1.375 -apple-system, BlinkMacSystemFont, "Segoe UI", Roboto, sans-serif; overflow-wrap: anywhere; }
header { display: flex; align-items: center; min-height: 56px; padding: 0 16px; background: var(--header); color: #FFFFFF; font-size: 1.25rem; font-weight: 700; }
main { max-width: 452px; margin: 0 auto; padding: 24px 16px; }
h1 { margin: 0 0 4px; font-size: 1.5rem; line-height: 1.25; }
.lead { margin: 0 0 16px; color: var(--quiet); }
form { display: grid; gap: 16px; padding: 16px; border-radius: 8px; background: var(--card); box-shadow: 0 1px 3px rgba(0, 0, 0, 0.14); }
label { display: block; margin-bottom: 4px; font-size: 0.875rem; font-weight: 600; }
input, button, .button { width: 100%; min-height: 48px; padding: 8px 16px; border-radius: 8px; font: inherit; }
input { border: 1px solid #8A8A8A; background: var(--card); color: inherit; }
input[aria-invalid] { border: 2px solid var(--error); outline-color: var(--error); }
:focus-visible { outline: 2px solid var(--primary); outline-offset: 1px; }
.hint, .problem { margin: 4px 0 0; font-size: 0.875rem; color: var(--quiet); }
.problem { color: var(--error); }
.banner { margin: 0 0 16px; padding: 12px 16px; border-radius: 8px; background: var(--error-wash); color: var(--error); }
button { border: 0; background: var(--primary); color: var(--on-primary); font-weight: 600; cursor: pointer; }
button.plain { width: auto; min-height: 44px; margin-bottom: -12px; padding: 0; background: none; color: var(--primary); font-size: 0.875rem; }
a { display: flex; align-items: center; justify-content: center; min-height: 44px; margin-top: 8px; color: var(--primary); font-weight: 600; text-align: center; text-decoration: none; }
a.button { margin-top: 16px; font-weight: 600; border: 1px solid var(--primary); }
a:active, button:active { opacity: 0.7; }
`);

export const page = (title: string, lead: string, content?: Html): string =>
  markup`<!DOCTYPE html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="robots" content="noindex">
<title>${title} · Outgrown</title>
<style>${STYLE}</style>
</head>
<body>
<header>Outgrown</header>
<main>
<h1>${title}</h1>
<p class="lead">${lead}</p>
${content}
</main>
</body>
</html>`.text;
