// Headers that keep the browser app to its own host.
import helmet from 'helmet';
import type { Settings } from '../config/settings';

export function securityHeaders({ PUBLIC_URL }: Settings) {
  const ownAndLocal = ["'self'", 'blob:', 'data:'];
  return helmet({
    strictTransportSecurity: PUBLIC_URL.startsWith('https:') && {
      includeSubDomains: false,
    },
    contentSecurityPolicy: {
      directives: {
        connectSrc: ownAndLocal,
        fontSrc: ownAndLocal,
        imgSrc: ownAndLocal,
        workerSrc: ["'self'", 'blob:'],
        // The PDF viewer decodes scans with WebAssembly.
        scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
        styleSrc: ["'self'", "'unsafe-inline'"],
        upgradeInsecureRequests: null,
      },
    },
  });
}
