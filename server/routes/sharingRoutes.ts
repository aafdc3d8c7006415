import { z } from 'zod';
import { id } from '@outgrown/rules/api/common';
import type { Api } from '../http/Api';
import { readWebPage, sendPage } from '../http/webApp';
import { withPreviewTags } from '../pages/previewTags';
import type { Services } from '../wiring/wireServices';

export function addSharingRoutes(api: Api, { linkPreviews, settings }: Services): void {
  const config = { public: true };

  // A link that was cut short still opens the app, which says that the pair is not there.
  const params = z.object({ id: z.string() });
  api.get('/l/:id', { config, schema: { summary: "The web app, with a pair's link-preview tags", params } }, async (request, reply) => {
    const preview = await linkPreviews.of(id.safeParse(request.params.id).data);
    return sendPage(reply.code(preview.status), withPreviewTags(await readWebPage(), preview));
  });

  // A phone opens /l/ links in the app only if these vouch for it. Until the operator names the app's signer, they vouch for none.
  const { appId, appleTeamId, androidFingerprints } = settings;
  const appleApps = appleTeamId ? [{ appIDs: [`${appleTeamId}.${appId}`], components: [{ '/': '/l/*' }] }] : [];
  const target = { namespace: 'android_app', package_name: appId, sha256_cert_fingerprints: androidFingerprints };
  const androidApps = androidFingerprints.length > 0 ? [{ relation: ['delegate_permission/common.handle_all_urls'], target }] : [];

  api.get('/.well-known/apple-app-site-association', { config, schema: { summary: 'Lets the iOS app open shared links' } }, async () => ({
    applinks: { details: appleApps },
  }));
  api.get(
    '/.well-known/assetlinks.json',
    { config, schema: { summary: 'Lets the Android app open shared links' } },
    async () => androidApps
  );
}
