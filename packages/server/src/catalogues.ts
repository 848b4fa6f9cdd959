// The translations of everything that the server words.
import { addCatalogue, explainIssue } from '@vanward/shared';
import sharedDe from '@vanward/shared/locales/de.json';
import sharedEs from '@vanward/shared/locales/es.json';
import sharedFr from '@vanward/shared/locales/fr.json';
import { z } from 'zod';
import de from '../locales/de.json';
import es from '../locales/es.json';
import fr from '../locales/fr.json';

/** Each thread that words things calls this once. */
export function addCatalogues() {
  addCatalogue('de', { ...sharedDe, ...de });
  addCatalogue('es', { ...sharedEs, ...es });
  addCatalogue('fr', { ...sharedFr, ...fr });
  z.config({ customError: explainIssue });
}
