// Lays PDFs out on a thread, away from the event loop.
import { renderToBuffer } from '@react-pdf/renderer';
import ProofDocument, { type ProofDocumentProps } from './pages/ProofDocument';
import RunSheetDocument, {
  type RunSheetDocumentProps,
} from './pages/RunSheetDocument';

export const proof = (content: ProofDocumentProps) =>
  renderToBuffer(ProofDocument(content));

export const runSheets = (content: RunSheetDocumentProps) =>
  renderToBuffer(RunSheetDocument(content));
