import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {createInterface} from 'node:readline';

// Serves `directory` on a free port. Resolves {url, stop}.
export default async function startStaticServer(directory) {
  const server = spawn(
    'serve',
    [
      directory,
      '--no-clipboard',
      '--no-request-logging',
      '-l',
      'tcp://localhost:0',
    ],
    {env: {...process.env, NO_UPDATE_CHECK: '1'}},
  );
  const exitPromise = once(server, 'exit');

  async function stop() {
    server.kill('SIGKILL');
    await exitPromise;
  }

  for await (const line of createInterface(server.stdout)) {
    const port = line.match(/http:\S+:(\d+)/)?.[1];
    if (port) return {url: `http://localhost:${port}/`, stop};
  }
  throw new Error(`serve exited without listening (directory: ${directory})`);
}
