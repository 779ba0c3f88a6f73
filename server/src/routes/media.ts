import { IdParamsSchema } from '../schemas/common.ts';
import { MediaFileSchema } from '../schemas/media.ts';
import { getMediaPath, getMediaRow } from '../services/media/mediaFiles.ts';
import { uploadPhoto } from '../services/media/storeMedia.ts';
import { defineRoute } from './defineRoute.ts';

export const mediaRoutes = [
  defineRoute({
    operationId: 'uploadPhoto',
    summary: 'Stores a photo as a JPEG of at most 1600 px, without its metadata',
    method: 'post',
    path: '/media',
    access: 'staff',
    upload: { maxMegabytes: 10 },
    response: MediaFileSchema,
    status: 201,
    handler: ({ context, actor, file }) => uploadPhoto(context, actor, file),
  }),
  defineRoute({
    operationId: 'downloadMedia',
    summary: 'Returns the content of a photo or attachment',
    method: 'get',
    path: '/media/:id',
    access: 'staff',
    params: IdParamsSchema,
    responseContentType: 'application/octet-stream',
    handler: async ({ context, actor, params, response }) => {
      const file = await getMediaRow(context.db, actor.dealershipId, params.id);
      response.download(getMediaPath(context, file), file.fileName, {
        dotfiles: 'allow',
        headers: { 'Content-Type': file.contentType },
      });
    },
  }),
];
