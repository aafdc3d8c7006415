import type { Api } from '../http/Api';
import type { Services } from '../wiring/wireServices';
import { addAddressRoutes } from './addressRoutes';
import { addBrowseRoutes } from './browseRoutes';
import { addCarrierRoutes } from './carrierRoutes';
import { addCheckoutRoutes } from './checkoutRoutes';
import { addHealthRoutes } from './healthRoutes';
import { addInboxRoutes } from './inboxRoutes';
import { addListingRoutes } from './listingRoutes';
import { addMeRoutes } from './meRoutes';
import { addMediaRoutes } from './mediaRoutes';
import { addOfferRoutes } from './offerRoutes';
import { addOrderRoutes } from './orderRoutes';
import { addPasswordResetRoutes } from './passwordResetRoutes';
import { addPayoutRoutes } from './payoutRoutes';
import { addSaveRoutes } from './saveRoutes';
import { addSharingRoutes } from './sharingRoutes';
import { addSignInPageRoutes } from './signInPageRoutes';
import { addSizeAlertRoutes } from './sizeAlertRoutes';
import { addSupportRoutes } from './supportRoutes';

const GROUPS = [
  addHealthRoutes,
  addSignInPageRoutes,
  addPasswordResetRoutes,
  addMeRoutes,
  addAddressRoutes,
  addMediaRoutes,
  addInboxRoutes,
  addSizeAlertRoutes,
  addSaveRoutes,
  addSharingRoutes,
  addBrowseRoutes,
  addListingRoutes,
  addOfferRoutes,
  addCheckoutRoutes,
  addOrderRoutes,
  addPayoutRoutes,
  addSupportRoutes,
  addCarrierRoutes,
];

/** Each group has a scope of its own, so its hooks and parsers reach no other. */
export async function addAllRoutes(api: Api, services: Services): Promise<void> {
  for (const addGroup of GROUPS) await api.register(async (scope: Api) => addGroup(scope, services));
}
