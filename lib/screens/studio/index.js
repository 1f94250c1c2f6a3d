import {useEffect, useState} from 'react';

import {useServices} from '../../services/context';
import {NewerDatabase, StorageFull} from '../../services/errors';
import {SessionContext} from '../session';
import Message from './Message';
import openSession from './open-session';
import Screens from './Screens';

function describeError(error) {
  if (error instanceof NewerDatabase) return {text: error.message};
  const advice =
    error instanceof StorageFull
      ? 'Free some space on this device, then open Threepeg again.'
      : 'Close Threepeg and open it again to try once more.';
  return {
    text: `Nothing has been changed or deleted. ${advice}`,
    detail: error.message,
  };
}

export default function Studio() {
  const services = useServices();
  const [session, setSession] = useState(null);
  const [error, setError] = useState(null);

  useEffect(() => {
    openSession(services).then(setSession, setError);
  }, [services]);

  if (error) {
    return (
      <Message
        title="Your scenes could not be opened"
        {...describeError(error)}
      />
    );
  }
  if (!session) return <Message />;
  return (
    <SessionContext value={session}>
      <Screens />
    </SessionContext>
  );
}
