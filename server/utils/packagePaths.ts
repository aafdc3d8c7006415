import path from 'node:path';

// The packaged bundle is in server/dist, as deep as this file, so these hold in a checkout and in an installed package.
export const PACKAGE_ROOT = path.resolve(__dirname, '../..');
export const MIGRATIONS_FOLDER = path.join(PACKAGE_ROOT, 'server/database/migrations');
export const WEB_APP_FOLDER = path.join(PACKAGE_ROOT, 'app/dist');
