import {useEffect, useRef, useState} from 'react';
import {createStore} from 'zustand';

import {runExport} from '../../export/job';
import {useServices} from '../../services/context';
import {useEditor} from '../session';

// `job` is the latest ExportJob as of its last status change, or null. Progress has
// its own store, so that it re-renders only the bar. Unmounting cancels the job.
export default function useExportJob() {
  const services = useServices();
  const editor = useEditor();
  const [job, setJob] = useState(null);
  const [progressStore] = useState(() => createStore(() => 0));
  const controllerRef = useRef(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  function handleJobChange(nextJob) {
    progressStore.setState(nextJob.progress);
    const isProgressUpdate =
      nextJob.status === 'rendering' && nextJob.progress > 0;
    if (!isProgressUpdate) setJob(nextJob);
  }

  async function startJob(options) {
    if (controllerRef.current) return;
    controllerRef.current = new AbortController();
    await runExport(editor.store.getState().scene, options, {
      services,
      readStrokes: editor.readInk,
      signal: controllerRef.current.signal,
      onChange: handleJobChange,
    });
    controllerRef.current = null;
  }

  return {
    job,
    progressStore,
    startJob,
    cancelJob: () => controllerRef.current?.abort(),
  };
}
