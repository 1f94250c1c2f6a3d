import {cancel, NO_COMPRESSION, subscribe, zip} from 'react-native-zip-archive';

import files, {absolute} from './files';
import runNativeTask from './run-native-task';

export default {
  usesTempFiles: true,

  async writeArchive(entries, context) {
    const {outputPath, tempDirectory} = context;
    for await (const {name, bytes} of entries)
      await files.write(`${tempDirectory}/${name}`, bytes);
    // iOS can cancel only when given a list, and Android reports progress only
    // for a directory. PNG data is already compressed.
    const start = () =>
      zip([absolute(tempDirectory)], absolute(outputPath), NO_COMPRESSION);
    await runNativeTask({start, cancel, subscribe}, context);
  },
};
