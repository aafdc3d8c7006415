import swagger from '@fastify/swagger';
import { jsonSchemaTransform, jsonSchemaTransformObject } from 'fastify-type-provider-zod';
import { version } from '../../package.json';
import type { Api } from './Api';

/** Must come before the routes that it describes. */
export async function describeRoutes(api: Api): Promise<void> {
  await api.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Outgrown', version },
      components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
      security: [{ bearer: [] }],
    },
    transform: input => {
      const { schema, url } = jsonSchemaTransform(input);
      return { url, schema: input.route.config?.public ? { ...schema, security: [] } : schema };
    },
    transformObject: jsonSchemaTransformObject,
  });
  api.get('/openapi.json', { config: { public: true }, schema: { hide: true } }, () => api.swagger());
}
