const {execSync} = require('node:child_process');

const port = process.env.PORT ?? 3100;
const baseURL = `http://localhost:${port}`;

module.exports = {
  testDir: 'test/browser',
  fullyParallel: true,
  workers: '75%',
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  // Tests time nothing: these limits only end one that hangs.
  timeout: 120000,
  expect: {timeout: 20000, toPass: {timeout: 20000}},
  use: {
    baseURL,
    viewport: {width: 1366, height: 1024},
    hasTouch: true,
    actionTimeout: 30000,
    launchOptions: {
      executablePath:
        process.env.CHROMIUM ??
        execSync('command -v chromium', {encoding: 'utf8'}).trim(),
      args: ['--disable-gpu', '--disable-quic'],
    },
  },
  webServer: {
    command: `serve out --no-clipboard --no-request-logging --no-compression -l tcp://localhost:${port}`,
    env: {NO_UPDATE_CHECK: '1'},
    url: baseURL,
  },
};
