import {useEffect, useRef, useState} from 'react';

import {runExport} from '../../export/job';
import {useServices} from '../../services/context';
import {useEditor} from '../session';

// The latest ExportJob, or null. Unmounting cancels a job that is running.
export default function useExportJob() {
  const services = useServices();
  const editor = useEditor();
  const [job, setJob] = useState(null);
  const controllerRef = useRef(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  async function startJob(options) {
    if (controllerRef.current) return;
    controllerRef.current = new AbortController();
    await runExport(editor.store.getState().scene, options, {
      services,
      readStrokes: editor.readInk,
      signal: controllerRef.current.signal,
      onChange: setJob,
    });
    controllerRef.current = null;
  }

  return {job, startJob, cancelJob: () => controllerRef.current?.abort()};
}
