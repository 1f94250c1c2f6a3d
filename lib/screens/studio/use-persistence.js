import {useEffect} from 'react';
import {AppState} from 'react-native';
import {useStore} from 'zustand';

import {useServices} from '../../services/context';

// Protects `library` against backgrounding, page unload and storage eviction.
export default function usePersistence(library) {
  const {persistence} = useServices();
  const hasProjects = useStore(
    library.store,
    ({projects}) => projects.length > 0,
  );

  // Saves without a timer, because Android suspends timers in the background.
  useEffect(() => {
    const subscription = AppState.addEventListener('change', library.saveAll);
    return () => subscription.remove();
  }, [library]);

  useEffect(
    () =>
      persistence.addUnloadListener((event) => {
        if (library.store.getState().isSaved) return;
        event.preventDefault();
        library.saveAll();
      }),
    [library, persistence],
  );

  // Deferred until a project exists, because the browser may prompt the user.
  useEffect(() => {
    if (hasProjects) persistence.requestPersistence();
  }, [hasProjects, persistence]);
}
