// npm runs this after installing in a checkout, and also before it packs one or installs one from a git URL.
const path = require('node:path');

const ROOT = path.join(__dirname, '..');
const packing = !['install', 'ci'].includes(process.env.npm_command ?? '') || process.env.npm_config_local_prefix !== ROOT;

if (packing) require('./buildPackage');
else import('husky').then(({ default: installHooks }) => installHooks());
