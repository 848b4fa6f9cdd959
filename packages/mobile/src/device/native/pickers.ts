// The system's document picker, photo library and camera.
import {
  keepLocalCopy,
  pick,
  types,
  type DocumentPickerOptionsBase,
  type DocumentPickerResponse,
} from '@react-native-documents/picker';
import { t } from '@vanward/shared';
import { Platform } from 'react-native';
import {
  launchCamera,
  launchImageLibrary,
  type Asset,
  type ErrorCode,
  type ImagePickerResponse,
} from 'react-native-image-picker';
import {
  CANCELLED,
  IMAGE_MIMES,
  PHOTO_MAX_PIXELS,
  PHOTO_QUALITY,
  readChosen,
  unreadable,
} from '../common/picking';
import type { PickedFile, Pickers, PickResult } from '../types';
import { askForCamera } from './cameraPermission';
import { sizeOf, toPath } from './files/disk';
import { isCancellation, toFileError } from './files/faults';

const PHOTO_OPTIONS = {
  mediaType: 'photo',
  maxWidth: PHOTO_MAX_PIXELS,
  maxHeight: PHOTO_MAX_PIXELS,
  // Below 1, iOS turns HEIC into real JPEG instead of only labelling it so.
  quality: PHOTO_QUALITY,
} as const;

// The library's own `types.images` would also offer HEIC.
const IMAGE_TYPES =
  Platform.OS === 'ios'
    ? ['public.jpeg', 'public.png', 'org.webmproject.webp']
    : IMAGE_MIMES;

const photoFaults = (): Record<ErrorCode, PickResult> => ({
  permission: {
    status: 'denied',
    message: t(
      'Vanward is not allowed to use the camera or photos. Allow it in your phone’s settings.'
    ),
  },
  camera_unavailable: {
    status: 'failed',
    message: t('The camera is not available. Choose a photo instead.'),
  },
  others: {
    status: 'failed',
    message: t('The photo could not be added. Try again.'),
  },
});

function toFailure(error: unknown): PickResult {
  if (isCancellation(error)) return CANCELLED;
  const { code, message } = toFileError(error, 'storage');
  return code === 'disk-full' ? { status: 'failed', message } : unreadable();
}

const documentName = ({ name }: DocumentPickerResponse) =>
  name ?? t('Document');

/** Some of Android's providers ignore the types that were asked for. */
const isWrongType = ({ type, hasRequestedType }: DocumentPickerResponse) =>
  !!type && !hasRequestedType;

/** Android lends a `content://` address, often with no name, type or size. */
async function copyDocument(
  document: DocumentPickerResponse
): Promise<PickedFile> {
  const { uri, type } = document;
  if (isWrongType(document)) throw new Error(`Not a type asked for: ${type}`);
  const fileName = documentName(document);
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') throw toFileError(copy.copyError, 'storage');
  return {
    fileName,
    mime: type ?? 'application/octet-stream',
    sizeBytes: await sizeOf(toPath(copy.localUri)),
    uri: copy.localUri,
  };
}

async function pickDocuments(
  options: DocumentPickerOptionsBase,
  wrongType: string
): Promise<PickResult> {
  try {
    const documents = await pick(options);
    if (documents.every(isWrongType))
      return { status: 'failed', message: wrongType };
    return await readChosen(documents, documentName, copyDocument);
  } catch (error) {
    return toFailure(error);
  }
}

const photoName = ({ fileName }: Asset) => fileName ?? 'Photo.jpg';

async function describePhoto(photo: Asset): Promise<PickedFile> {
  const { uri = '', type } = photo;
  return {
    fileName: photoName(photo),
    mime: !type || type === 'image/jpg' ? 'image/jpeg' : type,
    sizeBytes: await sizeOf(toPath(uri)),
    uri,
  };
}

async function readPhotos({ errorCode, assets = [] }: ImagePickerResponse) {
  if (errorCode) return photoFaults()[errorCode];
  return readChosen(assets, photoName, describePhoto);
}

async function takePhoto() {
  // Once refused, iOS would open a black viewfinder. Android needs the permission because the scanner declares it.
  return (await askForCamera()) === 'denied'
    ? photoFaults().permission
    : readPhotos(await launchCamera(PHOTO_OPTIONS));
}

export const pickers: Pickers = {
  documents: () =>
    pickDocuments(
      { type: [types.pdf, ...IMAGE_TYPES], allowMultiSelection: true },
      t('Choose a PDF or an image.')
    ),
  spreadsheet: () =>
    pickDocuments(
      { type: [types.csv, types.plainText, types.xlsx, types.xls].flat() },
      t('Choose a CSV or Excel file.')
    ),
  images: () =>
    launchImageLibrary({ ...PHOTO_OPTIONS, selectionLimit: 0 })
      .then(readPhotos)
      .catch(toFailure),
  camera: () => takePhoto().catch(toFailure),
};
