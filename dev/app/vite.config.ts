// Vite's settings for the browser's dev entry.
import { browserAppConfig } from '../../packages/mobile/vite/browserAppConfig';

export default browserAppConfig({ root: import.meta.dirname });
