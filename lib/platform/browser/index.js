import openSqlProjectStore from '../../storage/project-store';
import settingsStore from '../../storage/settings-store';
import documents from './documents';
import files from './files';
import createFrameEncoder from './frame-encoder';
import keys from './keys';
import PenView from './PenView';
import persistence from './persistence';
import photoLibrary from './photo-library';
import sharing from './sharing';
import openSqlDriver from './sql-driver';
import surfaces from './surfaces';
import SurfaceView from './SurfaceView';
import createZip from './zip';

export default {
  openProjectStore: () => openSqlDriver().then(openSqlProjectStore),
  settingsStore,
  documents,
  files,
  keys,
  persistence,
  sharing,
  surfaces,
  photoLibrary,
  frameEncoder: createFrameEncoder(files),
  zip: createZip(files),
  PenView,
  SurfaceView,
};
