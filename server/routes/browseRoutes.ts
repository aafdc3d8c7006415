import { browsePage, browseQuery, priceCounts, priceCountsQuery, priceGuide, priceGuideQuery } from '@outgrown/rules/api/browse';
import type { Api } from '../http/Api';
import type { Services } from '../wiring/wireServices';

export function addBrowseRoutes(api: Api, { browsing, priceGuidance }: Services): void {
  api.get(
    '/listings',
    { schema: { summary: 'Pairs on sale, filtered and searched, with counts', querystring: browseQuery, response: { 200: browsePage } } },
    // JSON text passes by the serializer, which the reply's type does not know.
    (request, reply) => {
      reply.type('application/json; charset=utf-8');
      return browsing.pageJson(request.query) as never;
    }
  );

  api.get(
    '/price-counts',
    { schema: { summary: 'How many pairs each usual price limit leaves', querystring: priceCountsQuery, response: { 200: priceCounts } } },
    request => browsing.priceCounts(request.query)
  );

  api.get(
    '/price-guide',
    { schema: { summary: 'What comparable pairs sold for', querystring: priceGuideQuery, response: { 200: priceGuide } } },
    request => priceGuidance.guideFor(request.query)
  );
}
