import openSqlProjectStore from '../../storage/project-store';
import settingsStore from '../../storage/settings-store';
import documents from './documents';
import files from './files';
import frameEncoder from './frame-encoder';
import keys from './keys';
import PenView from './PenView';
import persistence from './persistence';
import photoLibrary from './photo-library';
import sharing from './sharing';
import openSqlDriver from './sql-driver';
import surfaces from './surfaces';
import SurfaceView from './SurfaceView';
import zip from './zip';

export default {
  openProjectStore: () => openSqlProjectStore(openSqlDriver()),
  settingsStore,
  documents,
  files,
  keys,
  persistence,
  sharing,
  surfaces,
  photoLibrary,
  frameEncoder,
  zip,
  PenView,
  SurfaceView,
};
