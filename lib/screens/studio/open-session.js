import {createStore} from 'zustand';

import openLibrary from '../../editor/library';
import {removeOldExports} from '../../export/job';
import createPainter from '../../paint/painter';
import {openSettings} from '../../storage/settings';
import createThumbnails from '../library/thumbnails';

const SHAPE_CACHE_BYTES = 48 * 2 ** 20;

async function open(services) {
  const settingsSave = createStore(() => ({saveError: null}));
  const [library, settings] = await Promise.all([
    services.openProjectStore().then(openLibrary),
    openSettings(services.settingsStore, (saveError) =>
      settingsSave.setState({saveError}),
    ),
  ]);
  // Only after the store has opened: a second tab must not remove the first's export.
  removeOldExports(services.files);
  return {
    library,
    settings,
    settingsSave,
    painter: createPainter({cacheBytes: SHAPE_CACHE_BYTES}),
    thumbnails: createThumbnails(library, services),
  };
}

const sessions = new WeakMap();

// One session however often the app is mounted: Android remounts it when it
// rebuilds the activity, and unsaved edits must outlive that.
export default function openSession(services) {
  if (!sessions.has(services)) sessions.set(services, open(services));
  return sessions.get(services);
}
