import {splitProgressWithWriter} from '../context';

// A format whose file is a zip of the {name, bytes} that `generateEntries` yields.
export default function createZipFormat({
  estimateBytes,
  generateEntries,
  ...members
}) {
  return {
    ...members,
    mimeType: 'application/zip',

    estimateSize(plan, {zip}) {
      const fileBytes = estimateBytes(plan);
      const tempBytes = zip.usesTempFiles ? fileBytes : 0;
      return {fileBytes, peakBytes: fileBytes + tempBytes};
    },

    writeFile(plan, context) {
      const {zip} = context.services;
      const [renderContext, zipContext] = splitProgressWithWriter(context, zip);
      return zip.writeArchive(generateEntries(plan, renderContext), zipContext);
    },
  };
}
