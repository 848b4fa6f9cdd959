// What an upload really is, judged by its bytes, and the form in which it is kept.
import {
  inLocale,
  t,
  type Locale,
  type Proof,
  type Words,
} from '@vanward/shared';
import { fileTypeFromBuffer } from 'file-type';
import sharp from 'sharp';
import { ApiError } from '../errors';

export interface Contents {
  bytes: Buffer;
  mime: string;
}

const IMAGE_TYPES = ['image/jpeg', 'image/png', 'image/webp'];
/** The app sends at most 4. Unpacked, each can take 8 MB of memory. */
const MAX_MEGAPIXELS = 25;
const MAX_IMAGE_SIDE = 4096;
const MAX_NAME_LENGTH = 200;

const READING = {
  failOn: 'truncated',
  limitInputPixels: MAX_MEGAPIXELS * 1e6,
} as const;

// No picture is read twice, so a cache would only hold memory.
sharp.cache(false);

const unsupported = (words: Words, cause?: unknown) =>
  new ApiError(415, 'unsupported_type', words, { cause });

async function typeAmong(bytes: Buffer, allowed: string[], otherwise: Words) {
  const type = await fileTypeFromBuffer(bytes).catch(() => undefined);
  if (!type || !allowed.includes(type.mime)) throw unsupported(otherwise);
  return type;
}

/** The name ends as the bytes say, so that a saved copy never opens as something else. */
function safeName(given: string, extension: string) {
  const visible = given
    .normalize()
    .replaceAll(/[\p{Cc}\p{Cs}\p{Bidi_Control}]/gu, '')
    .trim();
  const name =
    Array.from(visible).slice(0, MAX_NAME_LENGTH).join('') || t('Document');
  const endings = extension === 'jpg' ? ['.jpg', '.jpeg'] : [`.${extension}`];
  return endings.some(ending => name.toLowerCase().endsWith(ending))
    ? name
    : `${name}.${extension}`;
}

export async function readDocument(
  { name, bytes }: { name: string; bytes: Buffer },
  locale: Locale
) {
  const { mime, ext } = await typeAmong(
    bytes,
    ['application/pdf', ...IMAGE_TYPES],
    () => t('Attach a PDF, or a JPEG, PNG or WebP image')
  );
  return { bytes, mime, fileName: inLocale(locale, () => safeName(name, ext)) };
}

/** From the header alone. It is 0 for whatever `readProofImage` will refuse at once. */
export async function countPixels(bytes: Buffer) {
  try {
    const { width, height } = await sharp(bytes, READING).metadata();
    return width * height;
  } catch {
    return 0;
  }
}

function refuseDamaged(cause: unknown): never {
  throw unsupported(
    () =>
      t('This image is damaged, or has more than {max} megapixels', {
        max: MAX_MEGAPIXELS,
      }),
    cause
  );
}

/** Writing the image anew turns it upright and drops its EXIF, with the place where it was taken. */
export async function readProofImage(
  kind: Proof['kind'],
  given: Buffer
): Promise<Contents> {
  const { mime } =
    kind === 'signature'
      ? await typeAmong(given, ['image/png'], () =>
          t('Send the signature as a PNG image')
        )
      : await typeAmong(given, IMAGE_TYPES, () =>
          t('Send the photo as a JPEG, PNG or WebP image')
        );
  const bytes = await sharp(given, READING)
    .autoOrient()
    .resize(MAX_IMAGE_SIDE, MAX_IMAGE_SIDE, {
      fit: 'inside',
      withoutEnlargement: true,
    })
    .toBuffer()
    .catch(refuseDamaged);
  return { bytes, mime };
}

/** A PNG that is small enough to go with every mail. */
export async function readLogo(given: Buffer) {
  await typeAmong(given, IMAGE_TYPES, () =>
    t('Choose a JPEG, PNG or WebP image')
  );
  return sharp(given, READING)
    .autoOrient()
    .resize(576, 144, { fit: 'inside', withoutEnlargement: true })
    .png({ palette: true })
    .toBuffer()
    .catch(refuseDamaged);
}
