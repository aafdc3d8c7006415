import { z } from 'zod';
import { id } from '@outgrown/rules/api/common';
import type { Api } from '../http/Api';
import { readWebPage, sendPage } from '../http/webApp';
import { withPreviewTags } from '../pages/previewTags';
import type { Services } from '../wiring/wireServices';

export function addSharingRoutes(api: Api, { linkPreviews }: Services): void {
  const config = { public: true };

  // A link that was cut short still opens the app, which says that the pair is not there.
  const params = z.object({ id: z.string() });
  api.get('/l/:id', { config, schema: { summary: "The web app, with a pair's link-preview tags", params } }, async (request, reply) => {
    const preview = await linkPreviews.of(id.safeParse(request.params.id).data);
    return sendPage(reply.code(preview.status), withPreviewTags(await readWebPage(), preview));
  });
}
