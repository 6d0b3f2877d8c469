import { newPhone, settled } from './newPhone';

const link = (code: string) =>
  `https://demo-kiekuit.firebaseapp.com/__/auth/links?link=${code}`;

async function launchedBy(launchLink: string | null) {
  const { device, lifecycle } = newPhone();
  const links: string[] = [];
  lifecycle.launchLink = launchLink;
  const stop = device.observeLinks(opened => links.push(opened));
  await settled();
  async function leaveAndReturn() {
    lifecycle.become('background');
    lifecycle.become('active');
    await settled();
  }
  return { lifecycle, links, stop, leaveAndReturn };
}

test('the link that launched the app is told once', async () => {
  const { links, leaveAndReturn } = await launchedBy(link('cold'));
  await leaveAndReturn();
  expect(links).toEqual([link('cold')]);
});

test('each link is told while the app runs, until it stops listening', async () => {
  const { lifecycle, links, stop, leaveAndReturn } = await launchedBy(
    link('cold'),
  );
  lifecycle.openLink(link('warm'));
  await leaveAndReturn();
  stop();
  lifecycle.openLink(link('late'));
  expect(links).toEqual([link('cold'), link('warm')]);
});

test('a link that opens a new window on the running app is told', async () => {
  const { lifecycle, links, leaveAndReturn } = await launchedBy(null);
  lifecycle.launchLink = link('new-window');
  await leaveAndReturn();
  expect(links).toEqual([link('new-window')]);
});
