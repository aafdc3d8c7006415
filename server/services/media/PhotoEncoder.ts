import { createReadStream } from 'node:fs';
import { buffer } from 'node:stream/consumers';
import pLimit from 'p-limit';
import sharp, { type Sharp } from 'sharp';
import { LIMITS } from '@outgrown/rules/limits';
import { badField, Refusal } from '../../utils/Refusal';

export type PhotoSize = 'full' | 'thumb';
export type Renditions = Record<PhotoSize, Buffer>;

const FULL_EDGE = 1600;
const THUMB_BYTES = 25_000;
/** Edge and quality, tried in turn until one fits. The last fits even pure noise. */
const THUMB_STEPS = [
  [520, 72],
  [480, 55],
  [400, 45],
  [300, 40],
  [160, 40],
] as const;
/** A progressive or interlaced photo is decoded whole, at up to 8 bytes a pixel. */
const LARGE_PIXELS = 16_000_000;

// eslint-disable-next-line no-control-regex -- these are the first bytes of JPEG, PNG and WebP files.
const SIGNATURE = /^(\xff\xd8\xff|\x89PNG\r\n\x1a\n|RIFF.{4}WEBP)/s;

const within = (image: Sharp, edge: number): Sharp => image.resize(edge, edge, { fit: 'inside', withoutEnlargement: true });

function damaged(): never {
  throw badField('file', 'That photo is damaged or incomplete. Please choose it again, or take another.', 'damaged_photo');
}

/** Makes new files from a photo's pixels alone: upright, in sRGB, with no metadata. */
export class PhotoEncoder {
  private readonly any = pLimit(2);
  private readonly large = pLimit(1);

  constructor() {
    // Each upload is read once, so a cache would only hold memory, and files that are about to be deleted.
    sharp.cache(false);
  }

  async encode(file: string): Promise<Renditions> {
    // Checked here so that no other decoder in the library, such as the one for SVG, ever reads an upload.
    const start = await buffer(createReadStream(file, { end: 11 }));
    if (!SIGNATURE.test(start.toString('latin1'))) throw new Refusal(415, 'unsupported_type', 'A photo must be a JPEG, PNG or WebP file.');

    const { width, height } = await sharp(file, { limitInputPixels: false }).metadata().catch(damaged);
    if (width * height > LIMITS.photoPixels) {
      throw new Refusal(413, 'too_large', `A photo can have at most ${LIMITS.photoPixels / 1_000_000} megapixels.`);
    }
    const render = (): Promise<Renditions> => this.any(() => this.render(file));
    return width * height > LARGE_PIXELS ? this.large(render) : render();
  }

  private async render(file: string): Promise<Renditions> {
    const { data, info } = await within(sharp(file, { autoOrient: true, failOn: 'warning' }), FULL_EDGE)
      .flatten({ background: 'white' })
      .raw()
      .toBuffer({ resolveWithObject: true })
      .catch(damaged);
    const pixels = (): Sharp => sharp(data, { raw: { width: info.width, height: info.height, channels: info.channels } });

    const full = await pixels().jpeg({ quality: 80, progressive: true }).toBuffer();
    let thumb = full;
    for (const [edge, quality] of THUMB_STEPS) {
      thumb = await within(pixels(), edge).webp({ quality }).toBuffer();
      if (thumb.length <= THUMB_BYTES) break;
    }
    return { full, thumb };
  }
}
