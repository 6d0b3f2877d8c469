import { nl } from '../../src/content/nl';
import { expectText, offlinePhone, startApp, WELCOMED } from './wholeApp';

const SITE = 'https://demo-kiekuit.firebaseapp.com';
const action = `${SITE}/__/auth/action?apiKey=key&mode=signIn&oobCode=code&continueUrl=${SITE}`;

test('a sign-in link starts the app on Account, in the language of the phone', async () => {
  const { disk, lifecycle, system } = await offlinePhone([]);
  disk.set('persist:preferences', WELCOMED);
  system.languages = ['nl-NL'];
  lifecycle.launchLink = `${SITE}/__/auth/links?link=${encodeURIComponent(action)}`;

  await startApp();
  expectText(nl.account.link.confirm);
});
