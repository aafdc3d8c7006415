import type { Api } from '../http/Api';
import type { Services } from '../wiring/wireServices';

export async function addDealRoutes(_api: Api, _services: Services): Promise<void> {}
