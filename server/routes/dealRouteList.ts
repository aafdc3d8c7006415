import type { Api } from '../http/Api';
import type { Services } from '../wiring/wireServices';
import { addCheckoutRoutes } from './checkoutRoutes';
import { addListingRoutes } from './listingRoutes';
import { addOfferRoutes } from './offerRoutes';

export async function addDealRoutes(api: Api, services: Services): Promise<void> {
  addListingRoutes(api, services);
  addOfferRoutes(api, services);
  addCheckoutRoutes(api, services);
}
