// File and photo picking through the browser's own chooser.
import {
  IMAGE_MIMES,
  PHOTO_MAX_PIXELS,
  PHOTO_QUALITY,
  readChosen,
} from '../common/picking';
import { PAPER } from '../common/signature';
import type { Pickers } from '../types';
import { watchDrops } from './drops';
import { holdPicked } from './pickedBlobs';

// Naming the types makes Safari convert HEIC photos to JPEG.
const IMAGES = IMAGE_MIMES.join();

type Choice = Partial<
  Pick<HTMLInputElement, 'accept' | 'multiple' | 'capture'>
>;

function choose(choice: Choice) {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    hidden: true,
    ...choice,
  });
  // Safari drops the events of an input that is not in the page.
  document.body.append(input);
  return new Promise<File[]>(resolve => {
    input.onchange = input.oncancel = () => {
      resolve(Array.from(input.files ?? []));
      input.remove();
    };
    input.click();
  });
}

async function scaleDown(photo: File) {
  const image = await createImageBitmap(photo);
  const scale = Math.min(
    1,
    PHOTO_MAX_PIXELS / Math.max(image.width, image.height)
  );
  const width = Math.ceil(image.width * scale);
  const height = Math.ceil(image.height * scale);
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d');
  if (!context) return photo;

  context.fillStyle = PAPER;
  context.fillRect(0, 0, width, height);
  context.imageSmoothingQuality = 'high';
  context.drawImage(image, 0, 0, width, height);
  image.close();
  const type = 'image/jpeg';
  const jpeg = await canvas.convertToBlob({ type, quality: PHOTO_QUALITY });
  return new File([jpeg], photo.name.replace(/\.\w+$/, '.jpg'), { type });
}

const nameOf = ({ name }: File) => name;

const pickFiles = async (choice: Choice) =>
  readChosen(await choose(choice), nameOf, holdPicked);

const pickPhotos = async (choice: Choice) =>
  readChosen(await choose(choice), nameOf, photo =>
    scaleDown(photo).then(holdPicked)
  );

export const pickers: Pickers = {
  documents: () =>
    pickFiles({ accept: `application/pdf,${IMAGES}`, multiple: true }),
  images: () => pickPhotos({ accept: IMAGES, multiple: true }),
  camera: () => pickPhotos({ accept: 'image/*', capture: 'environment' }),
  spreadsheet: () => pickFiles({ accept: '.csv,.tsv,.txt,.xlsx,.xls,.ods' }),
  watchDrops,
};
