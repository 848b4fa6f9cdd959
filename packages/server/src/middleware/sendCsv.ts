// Answers with a CSV file to download.
import type { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import type { Response } from 'express';

export const sendCsv = (response: Response, name: string, csv: Readable) =>
  pipeline(csv, response.attachment(`${name}.csv`));
