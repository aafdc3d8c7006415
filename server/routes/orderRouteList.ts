import type { Api } from '../http/Api';
import type { Services } from '../wiring/wireServices';

export async function addOrderRoutes(_api: Api, _services: Services): Promise<void> {}
