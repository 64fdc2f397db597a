// Makes the list thumbnail of an image or a PDF, and a PDF's full-size first page.
import { getFirstPageUri, getStoredFileUri, getThumbnailUri, joinUri } from '../files/locations';
import type { JobHandler } from '../jobs/jobHandler';

export const THUMBNAIL_EDGE_PIXELS = 192;

export const thumbnailJob: JobHandler = {
  async runJob({ services: { files, images, pdf } }, { item, itemRowId, createTemporaryDirectory }) {
    const directory = await createTemporaryDirectory();
    const fileUri = getStoredFileUri(files, item.uri);
    const thumbnailUri = joinUri(directory, 'thumbnail.jpg');
    const pageUri = item.kind === 'pdf' ? joinUri(directory, 'page.jpg') : null;
    if (pageUri) {
      const pdfDocument = await pdf.openDocument(fileUri);
      if (pdfDocument === 'locked') return {};
      await pdfDocument.renderPage(0, pageUri).finally(() => pdfDocument.close());
    }
    await images.createThumbnail(pageUri ?? fileUri, thumbnailUri, THUMBNAIL_EDGE_PIXELS);
    return {
      async commitResult(sql) {
        if (pageUri) await files.moveFile(pageUri, getFirstPageUri(files, item.id));
        await files.moveFile(thumbnailUri, getThumbnailUri(files, item.id));
        await sql.runStatement('UPDATE item SET has_thumbnail = 1 WHERE id = ?', itemRowId);
      },
    };
  },
};
