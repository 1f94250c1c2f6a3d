import {createStore} from 'zustand';

import openLibrary from '../../editor/library';
import {removeOldExports} from '../../export/job';
import createPainter from '../../paint/painter';
import {openSettings} from '../../storage/settings';
import createThumbnails from '../library/thumbnails';

const SHAPE_CACHE_BYTES = 48 * 2 ** 20;

async function createSession(services) {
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

// Memoised by `services`: Android remounts the app when it recreates the
// activity, and unsaved edits must survive that. A failure is not memoised.
export default function openSession(services) {
  if (!sessions.has(services)) {
    const session = createSession(services);
    sessions.set(services, session);
    session.catch(() => sessions.delete(services));
  }
  return sessions.get(services);
}
