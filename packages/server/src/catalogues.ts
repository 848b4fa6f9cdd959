// The translations of everything that the server words.
import { addCatalogue, explainIssue } from '@vanward/shared';
import sharedDe from '@vanward/shared/locales/de.json' with { type: 'json' };
import sharedEs from '@vanward/shared/locales/es.json' with { type: 'json' };
import sharedFr from '@vanward/shared/locales/fr.json' with { type: 'json' };
import { z } from 'zod';
import de from '../locales/de.json' with { type: 'json' };
import es from '../locales/es.json' with { type: 'json' };
import fr from '../locales/fr.json' with { type: 'json' };

/** Each thread that words things calls this once. */
export function addCatalogues() {
  addCatalogue('de', { ...sharedDe, ...de });
  addCatalogue('es', { ...sharedEs, ...es });
  addCatalogue('fr', { ...sharedFr, ...fr });
  z.config({ customError: explainIssue });
}
