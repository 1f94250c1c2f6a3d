import {Button} from '../../controls';
import {useKeys} from '../session';
import Message from './Message';

// Replaces a screen that threw while rendering. Editors live outside the React
// tree, so their unsaved edits and undo history survive.
export default function ErrorFallback({error, resetErrorBoundary}) {
  useKeys({GoBack: resetErrorBoundary, Escape: resetErrorBoundary});
  return (
    <Message
      title="This screen stopped working"
      text="Nothing that you drew is lost."
      detail={error.message}>
      <Button
        label="Back to Library"
        tone="primary"
        onPress={resetErrorBoundary}
      />
    </Message>
  );
}
