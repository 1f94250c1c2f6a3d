import openSqlProjectStore from '../../storage/project-store';
import settingsStore from '../../storage/settings-store';
import documents from './documents';
import files from './files';
import keys from './keys';
import PenView from './PenView';
import sharing from './sharing';
import openSqlDriver from './sql-driver';
import surfaces from './surfaces';
import SurfaceView from './SurfaceView';

export default {
  openProjectStore: () => openSqlProjectStore(openSqlDriver()),
  settingsStore,
  documents,
  files,
  keys,
  sharing,
  surfaces,
  PenView,
  SurfaceView,
};
