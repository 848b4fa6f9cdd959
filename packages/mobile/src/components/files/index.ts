// Documents, signatures and photos, shown from the device's own copies.
export { default as DocumentRow } from './DocumentRow';
export { default as StoredImage } from './StoredImage';
