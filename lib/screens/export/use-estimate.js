import {useCallback} from 'react';

import {
  estimateStorage,
  getOutputSize,
  measureContent,
} from '../../export/plan';
import {useServices} from '../../services/context';
import {useEditor} from '../session';
import useAsync from './use-async';

// Returns {size, storage, error}. Each is absent while unknown.
export default function useEstimate(scene, options) {
  const {format, scale, fromFrame, toFrame} = options;
  const services = useServices();
  const {readInk} = useEditor();

  const content = useAsync(
    useCallback(async () => {
      if (!fromFrame || !toFrame) return null;
      return measureContent(scene, {fromFrame, toFrame}, readInk);
    }, [scene, fromFrame, toFrame, readInk]),
  );
  const size = useAsync(
    useCallback(async () => {
      if (!scale) return null;
      return getOutputSize(scene.project, {format, scale}, services);
    }, [scene.project, format, scale, services]),
  );

  return {
    size: size.value,
    storage:
      content.value &&
      size.value &&
      estimateStorage({...content.value, ...size.value, format}, services),
    error: size.error ?? content.error,
  };
}
