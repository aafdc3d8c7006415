import multipart from '@fastify/multipart';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import { id, idParams } from '@outgrown/rules/api/common';
import { LIMITS } from '@outgrown/rules/limits';
import { PHOTO_PURPOSES } from '@outgrown/rules/states';
import type { Api } from '../http/Api';
import { badField, Refusal } from '../utils/Refusal';
import type { Services } from '../wiring/wireServices';

/** Room for the form's boundaries and headers around a photo of the largest size. */
const FORM_BYTES = 16 * 1024;
const TYPES = { full: 'image/jpeg', thumb: 'image/webp' };

const tooLarge = (): Refusal => new Refusal(413, 'too_large', `A photo can be at most ${LIMITS.photoBytes / 1024 / 1024} MB.`);

/** The bytes of the field `file`, as they arrive. Whatever goes wrong in reading them is the sender's to fix. */
async function* uploadOf(request: FastifyRequest): AsyncGenerator<Buffer> {
  if (!request.isMultipart()) throw new Refusal(415, 'unsupported_type', 'Send the photo as a multipart form, in the field "file".');
  if (Number(request.headers['content-length']) > LIMITS.photoBytes + FORM_BYTES) throw tooLarge();
  try {
    // The parser would wait for ever on a request whose sender has already left.
    const part = request.raw.destroyed ? undefined : await request.file();
    if (part?.fieldname !== 'file') throw badField('file', 'Choose a photo to upload.');
    for await (const chunk of part.file) {
      if (part.file.truncated) break;
      yield chunk;
    }
    if (part.file.truncated) throw tooLarge();
  } catch (error) {
    throw error instanceof Refusal ? error : badField('file', "The photo didn't arrive whole. Please try again.");
  } finally {
    // Left half read, the body would block the next request on its connection.
    request.raw.unpipe().resume();
  }
}

export async function addMediaRoutes(api: Api, { photos }: Services): Promise<void> {
  await api.register(async (scope: Api) => {
    await scope.register(multipart, { limits: { fileSize: LIMITS.photoBytes, files: 1, fields: 8, fieldSize: 1024 } });
    const schema = {
      summary: 'Uploads a photo, as the multipart field "file"',
      querystring: z.object({ purpose: z.enum(PHOTO_PURPOSES).default('listing') }),
      response: { 201: z.object({ id }) },
    };
    scope.post('/media', { schema }, async (request, reply) => {
      // A repeat gets the first id back, and its own copy is cleaned up unattached.
      const photo = { id: await photos.add(request.userId, request.query.purpose, uploadOf(request)) };
      return reply.createOnce(async () => photo);
    });
  });

  const schema = {
    summary: "A photo. A claim's photo needs the token of a party or an agent",
    params: idParams,
    querystring: z.object({ size: z.enum(['full', 'thumb']).default('full') }),
  };
  api.get('/media/:id', { config: { public: true }, schema }, async (request, reply) => {
    const { size } = request.query;
    const { bytes, restricted } = await photos.read(request.params.id, size, () => request.signIn());
    return reply
      .type(TYPES[size])
      .header('cache-control', restricted ? 'private, no-store' : 'public, max-age=604800, immutable')
      .send(bytes);
  });
}
