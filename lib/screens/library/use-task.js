import {useState} from 'react';

import {Dialog, ProgressBar} from '../../controls';

// Runs the Library's work. Work that reports progress gets a dialog, and so does any failure.
export default function useTask() {
  const [task, setTask] = useState(null);

  async function run({doing, failed}, work) {
    try {
      await work((progress) => setTask({title: doing, progress}));
      setTask(null);
    } catch ({message}) {
      setTask({title: failed, message});
    }
  }

  const {title, message, progress} = task ?? {};
  const dialog = task && (
    <Dialog
      title={title}
      message={message}
      closeLabel="Close"
      onClose={message && (() => setTask(null))}>
      {!message && <ProgressBar label={title} progress={progress} />}
    </Dialog>
  );

  return {run, dialog};
}
