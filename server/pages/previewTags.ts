import type { LinkPreview } from '../services/sharing/LinkPreviews';
import { markup } from './html';

export function withPreviewTags(page: string, { title, description, url, image }: LinkPreview): string {
  const values = Object.entries({ site_name: 'Outgrown', type: 'website', title, description, url, image });
  const tags = markup`${values.map(([name, value]) => value && markup`<meta property="og:${name}" content="${value}">`)}
<meta name="twitter:card" content="summary_large_image">`;
  // A function, because `$&` and its like mean something in a replacement string, and titles and prices have dollar signs.
  return page.replace('</head>', end => tags.text + end);
}
