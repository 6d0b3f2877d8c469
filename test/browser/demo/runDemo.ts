import { spawn } from 'node:child_process';
import { once } from 'node:events';

/** Runs `npm run demo` as a terminal would, in a process group of its own. */
export function runDemo(...args: string[]) {
  const npm = spawn('npm', ['run', 'demo', '--', ...args], { detached: true });
  let output = '';
  const ended = once(npm, 'close').then(([exitCode]) => ({ exitCode, output }));
  const announced = new Promise<string>(resolve => {
    for (const stream of [npm.stdout, npm.stderr]) {
      stream.on('data', text => {
        output += text;
        const address = /^Kiekuit is at (http:\/\/127\.0\.0\.1:\d+)\n/m.exec(
          output,
        );
        if (address) {
          resolve(address[1]);
        }
      });
    }
  });

  return {
    ended,
    address: () =>
      Promise.race([
        announced,
        ended.then(() => Promise.reject(new Error(output))),
      ]),
    pressCtrlC() {
      if (npm.exitCode === null && npm.signalCode === null) {
        process.kill(-npm.pid!, 'SIGINT');
      }
      return ended;
    },
  };
}
