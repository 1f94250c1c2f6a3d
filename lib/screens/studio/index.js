import {useEffect, useState} from 'react';

import {useServices} from '../../services/context';
import {SessionContext} from '../session';
import Message from './Message';
import openSession from './open-session';
import SaveBanner from './SaveBanner';
import Screens from './Screens';

export default function Studio() {
  const services = useServices();
  const [{session, error}, setOpened] = useState({});

  useEffect(() => {
    openSession(services).then(
      (opened) => setOpened({session: opened}),
      (cause) => setOpened({error: cause}),
    );
  }, [services]);

  if (error)
    return (
      <Message title="Your scenes could not be opened" text={error.message} />
    );
  if (!session) return <Message />;
  return (
    <SessionContext value={session}>
      <SaveBanner />
      <Screens />
    </SessionContext>
  );
}
