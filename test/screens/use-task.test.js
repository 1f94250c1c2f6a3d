import {act, renderHook} from '@testing-library/react-native';

import useTask from '../../lib/screens/library/use-task';

const TITLES = {progressTitle: 'Working', errorTitle: 'Failed'};

test('Cancel stops a task at its next progress report', async () => {
  const {result} = renderHook(useTask);
  const runSecondStep = jest.fn();
  let finishFirstStep;
  async function runSteps(onProgress) {
    onProgress(0);
    await new Promise((resolve) => {
      finishFirstStep = resolve;
    });
    onProgress(0.5);
    runSecondStep();
  }
  act(() => {
    result.current.runTask(TITLES, runSteps);
  });

  result.current.taskDialog.props.onClose();
  await act(async () => finishFirstStep());

  expect(runSecondStep).not.toHaveBeenCalled();
  expect(result.current.taskDialog).toBeNull();
});
