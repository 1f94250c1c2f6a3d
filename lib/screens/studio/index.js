import {useEffect, useState} from 'react';

import {useServices} from '../../services/context';
import {NewerDatabase} from '../../services/errors';
import {SessionContext} from '../session';
import Message from './Message';
import openSession from './open-session';
import Screens from './Screens';

const ERROR_TITLE = 'Your scenes could not be opened';

export default function Studio() {
  const services = useServices();
  const [session, setSession] = useState(null);
  const [error, setError] = useState(null);

  useEffect(() => {
    openSession(services).then(setSession, setError);
  }, [services]);

  if (error instanceof NewerDatabase) {
    return <Message title={ERROR_TITLE} text={error.message} />;
  }
  if (error) {
    return (
      <Message
        title={ERROR_TITLE}
        text="Nothing has been changed or deleted. Close Threepeg and open it again to try once more."
        detail={error.message}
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
