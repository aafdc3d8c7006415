import { logger } from 'react-native-logs';

const root = logger.createLogger({ severity: __DEV__ ? 'debug' : 'warn' });

/** A logger whose lines start with `scope`. Never hand it a token, an address or a child's name. */
export const logFor = (scope: string): ReturnType<typeof root.extend> => root.extend(scope);
