// Pictures that can be told apart by their size, however the server stores them.
import sharp from 'sharp';
import type { PickedFile } from '../../packages/mobile/src/device/types';

const SIZES_ACROSS = 100;

export const sizeOfPicture = (serial: number) => ({
  width: 1 + (serial % SIZES_ACROSS),
  height: 1 + Math.floor(serial / SIZES_ACROSS),
});

export const drawPicture = (serial: number) =>
  sharp({
    create: { ...sizeOfPicture(serial), channels: 3, background: 'white' },
  })
    .png()
    .toBuffer();

export const asPicked = (bytes: Buffer, mime = 'image/png'): PickedFile => ({
  fileName: 'photo',
  mime,
  sizeBytes: bytes.length,
  uri: bytes.toString('base64'),
});
