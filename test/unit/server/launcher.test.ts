import { spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { claimPorts, LOOPBACK } from '../../emulator/ports';

test('without Java, the launcher says what to install', () => {
  const { status, stderr } = spawnSync(
    process.execPath,
    ['--import', 'tsx', 'test/emulator/cli.ts', 'exit 0'],
    { encoding: 'utf8', env: { ...process.env, PATH: __dirname } },
  );
  expect([status, stderr]).toEqual([1, expect.stringContaining('needs Java')]);
});

test('two launchers at once get ports of their own', async () => {
  const [one, other] = await Promise.all([claimPorts(), claimPorts()]);
  [one, other].forEach(({ guard }) => guard.close());
  expect(Math.abs(one.first - other.first)).toBeGreaterThanOrEqual(10);
});

test('a block with a taken port is passed over', async () => {
  const { first, guard } = await claimPorts();
  const squatter = createServer().listen(first + 2, LOOPBACK);
  await once(squatter, 'listening');
  guard.close();

  const next = await claimPorts();
  [next.guard, squatter].forEach(server => server.close());
  expect(next.first).not.toBe(first);
});
