import {nanoid} from 'nanoid/non-secure';

import {StorageFull} from '../services/errors';
import {throwIfAborted} from './context';
import FORMATS from './formats';
import {createPlan, estimateStorage} from './plan';

const EXPORTS_DIRECTORY = 'exports';

// A failure is ignored, because the next launch removes the path.
const tryRemove = (files, path) => files.remove(path).catch(() => {});

// Called at launch. A finished export is kept until then, because the app that
// it was shared with may still be reading it.
export async function removeOldExports(files) {
  const jobIds = await files.list(EXPORTS_DIRECTORY).catch(() => []);
  for (const jobId of jobIds)
    await tryRemove(files, `${EXPORTS_DIRECTORY}/${jobId}`);
}

async function ensureFreeSpace(files, requiredBytes) {
  if ((await files.freeSpace()) >= requiredBytes) return;
  await removeOldExports(files);
  if ((await files.freeSpace()) < requiredBytes) throw new StorageFull();
}

// Runs an ExportJob, passes each of its states to `onChange`, and resolves the
// last. It never rejects. Only a job with status 'done' leaves a file.
export async function runExport(
  scene,
  options,
  {services, readStrokes, signal, onChange},
) {
  const {files} = services;
  const format = FORMATS[options.format];
  let job = {...options, id: nanoid(), projectId: scene.project.id};
  const jobDirectory = `${EXPORTS_DIRECTORY}/${job.id}`;
  const tempDirectory = `${jobDirectory}/temp`;

  function updateJob(fields) {
    job = {...job, ...fields};
    onChange(job);
  }

  // Whole percents, which limits the screen to 100 renders.
  function onProgress(fraction) {
    const progress = Math.floor(fraction * 100) / 100;
    if (progress > job.progress) updateJob({progress});
  }

  const context = {services, readStrokes, signal, onProgress, tempDirectory};
  updateJob({status: 'queued', progress: 0, outputPath: null, error: null});
  try {
    const plan = await createPlan(scene, options, context);
    updateJob({requiredBytes: estimateStorage(plan, services).requiredBytes});
    await ensureFreeSpace(files, job.requiredBytes);
    updateJob({status: 'rendering'});
    const outputPath = `${jobDirectory}/${plan.baseName}${format.suffix}`;
    await format.writeFile(plan, {...context, outputPath});
    await tryRemove(files, tempDirectory);
    throwIfAborted(signal);
    updateJob({status: 'done', progress: 1, outputPath});
  } catch (error) {
    await tryRemove(files, jobDirectory);
    if (signal.aborted) updateJob({status: 'cancelled'});
    else updateJob({status: 'failed', error: error.message});
  }
  return job;
}

export const isRunning = (job) =>
  job?.status === 'queued' || job?.status === 'rendering';

export const isOutOfStorage = (job) => job.error === new StorageFull().message;

export const getOutputFile = ({format, outputPath}) => ({
  path: outputPath,
  name: outputPath.split('/').at(-1),
  mimeType: FORMATS[format].mimeType,
});
