import type { Api } from '../http/Api';
import type { Services } from '../wiring/wireServices';
import { addCarrierRoutes } from './carrierRoutes';
import { addOrderDeskRoutes } from './orderRoutes';
import { addPayoutRoutes } from './payoutRoutes';
import { addSupportRoutes } from './supportRoutes';

export async function addOrderRoutes(api: Api, services: Services): Promise<void> {
  addOrderDeskRoutes(api, services);
  addPayoutRoutes(api, services);
  await api.register(async scope => addSupportRoutes(scope, services));
  await api.register(async scope => addCarrierRoutes(scope, services));
}
