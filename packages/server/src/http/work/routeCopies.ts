// Copying a day's routes to another day.
import { routeCopyApi } from '@vanward/shared';
import { serve } from '../../middleware/serve';
import {
  copyRoutes,
  previewRouteCopy,
} from '../../services/routeCopies/copyRoutes';

export const routeCopyRoutes = [
  serve(routeCopyApi.preview, ({ context, actor, body }) =>
    previewRouteCopy(context, actor, body)
  ),
  serve(routeCopyApi.copy, ({ context, actor, body }) =>
    copyRoutes(context, actor, body)
  ),
];
