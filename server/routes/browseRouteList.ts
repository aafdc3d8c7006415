import type { Api } from '../http/Api';
import type { Services } from '../wiring/wireServices';

export async function addBrowseRoutes(_api: Api, _services: Services): Promise<void> {}
