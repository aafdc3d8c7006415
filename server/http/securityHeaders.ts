import helmet from 'helmet';
import { SHOW_PASSWORD_HASH } from '../pages/showPassword';
import type { Settings } from '../settings';
import type { Api } from './Api';

export function addSecurityHeaders(api: Api, { publicUrl, expoRedirectUri }: Settings): void {
  const forPages = helmet({
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'self'"],
        baseUri: ["'none'"],
        objectSrc: ["'none'"],
        frameAncestors: ["'none'"],
        scriptSrc: ["'self'", SHOW_PASSWORD_HASH],
        // react-native-web writes its styles into the page.
        styleSrc: ["'self'", "'unsafe-inline'"],
        imgSrc: ["'self'", 'data:', 'blob:', publicUrl],
        fontSrc: ["'self'", 'data:'],
        connectSrc: ["'self'", 'data:', 'blob:', publicUrl.replace(/^http/, 'ws')],
        // Browsers apply this to the redirect that ends the sign-in form, too.
        formAction: ["'self'", publicUrl, 'outgrown:', ...(expoRedirectUri ? ['exp:'] : [])],
      },
    },
    // The sign-in popup hands its code to the window that opened it.
    crossOriginOpenerPolicy: false,
    // Link previews show listing photos on other sites.
    crossOriginResourcePolicy: { policy: 'cross-origin' },
    referrerPolicy: { policy: 'same-origin' },
    strictTransportSecurity: publicUrl.startsWith('https:') && { includeSubDomains: false },
    xFrameOptions: { action: 'deny' },
  });

  api.addHook('onRequest', (request, reply, done) => {
    reply.header('x-request-id', request.id);
    if (request.routeOptions.config.public) return forPages(request.raw, reply.raw, () => done());
    // A browser cannot open a route that needs a bearer token as a page, so these two are all that it needs.
    reply.header('cache-control', 'no-store').header('x-content-type-options', 'nosniff');
    done();
  });
}
