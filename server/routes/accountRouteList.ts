import type { Api } from '../http/Api';
import type { Services } from '../wiring/wireServices';
import { addAddressRoutes } from './addressRoutes';
import { addInboxRoutes } from './inboxRoutes';
import { addMediaRoutes } from './mediaRoutes';
import { addMeRoutes } from './meRoutes';
import { addSaveRoutes } from './saveRoutes';
import { addSharingRoutes } from './sharingRoutes';
import { addSignInPageRoutes } from './signInPageRoutes';
import { addSizeAlertRoutes } from './sizeAlertRoutes';

export async function addAccountRoutes(api: Api, services: Services): Promise<void> {
  await addSignInPageRoutes(api, services);
  addMeRoutes(api, services);
  addAddressRoutes(api, services);
  await addMediaRoutes(api, services);
  addInboxRoutes(api, services);
  addSizeAlertRoutes(api, services);
  addSaveRoutes(api, services);
  addSharingRoutes(api, services);
}
