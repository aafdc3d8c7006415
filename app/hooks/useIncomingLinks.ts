import type { LinkingOptions } from '@react-navigation/native';
import { followLinks, takeWaitingLink } from '../services/incomingLinks';

type LinkSource = Pick<LinkingOptions<object>, 'getInitialURL' | 'subscribe'>;

const source: LinkSource = { getInitialURL: takeWaitingLink, subscribe: followLinks };

/** Hands the navigator the links that open the app, including one that came before sign-in. */
export const useIncomingLinks = (): LinkSource => source;
