import { MELODIES } from '../../tools/assets/tones';
import { newPhone, settled, testOn } from './newPhone';

/** How it ends, once it has had all the time that it needs. */
async function outcomeOf(sounding: Promise<unknown>) {
  const outcome = sounding.catch(error => error.message);
  await settled(5000);
  return outcome;
}

test('speech is heard from its first word, and ducks the music until its last', async () => {
  const { device, audio, speech } = newPhone();
  const [onStart, onEnd] = [jest.fn(), jest.fn()];
  void device.loudspeaker.speak('Flitspaal', 'nl', onStart).then(onEnd);
  await settled(1000);
  expect(speech.voice).toBe('nl-NL');
  expect(audio).toMatchObject({ heard: ['Flitspaal'], music: 'ducked' });
  expect(onStart).toHaveBeenCalledTimes(1);
  expect(onEnd).not.toHaveBeenCalled();

  await settled(speech.lastsMs);
  expect(onEnd).toHaveBeenCalledWith('ended');
  expect(audio.music).toBe('full');
});

test('another accent will do, but not another language', async () => {
  const { device, audio, speech } = newPhone();
  speech.voices = ['en-US'];
  expect(await device.loudspeaker.hasVoice('nl')).toBe(false);
  expect(await outcomeOf(device.loudspeaker.speak('Flitspaal', 'nl'))).toMatch(
    /not_found|lang_not_supported/,
  );
  expect(await device.loudspeaker.hasVoice('en')).toBe(true);
  await outcomeOf(device.loudspeaker.speak('Speed camera', 'en'));
  expect(audio.heard).toEqual(['Speed camera']);
});

testOn('android')('speech rejects when the engine fails', async () => {
  const { device, audio, speech } = newPhone();
  setTimeout(speech.fail, 1000);
  expect(await outcomeOf(device.loudspeaker.speak('Flitspaal', 'nl'))).toMatch(
    'engine failed',
  );
  expect(audio.music).toBe('full');
});

testOn('android')(
  'speech outlives an update of the engine, also when it was tried midway',
  async () => {
    const { device, audio, speech } = newPhone();
    const say = text => outcomeOf(device.loudspeaker.speak(text, 'nl'));
    speech.updateEngine();
    await say('Een');
    speech.updateEngine();
    speech.isEngineUpdating = true;
    expect(await say('Twee')).toBe('no_engine');
    speech.isEngineUpdating = false;
    await say('Drie');
    expect(audio.heard).toEqual(['Een', 'Drie']);
  },
);

test('nothing is spoken through a call', async () => {
  const { device, audio } = newPhone();
  audio.isInPhoneCall = true;
  expect(await outcomeOf(device.loudspeaker.speak('Flitspaal', 'nl'))).toBe(
    'inCall',
  );
  expect(audio).toMatchObject({ heard: [], music: 'full' });
});

test.each(Object.keys(MELODIES))(
  'the %s tone is heard whole, ducks the music, and sounds only once',
  async (tone: any) => {
    const { device, audio, player } = newPhone();
    const playing = device.loudspeaker.play(tone);
    await settled(500);
    expect(audio.music).toBe('ducked');

    await outcomeOf(playing);
    player.endPhoneCall();
    expect(audio).toMatchObject({ heard: [`tone_${tone}.wav`], music: 'full' });
  },
);

test('a tone that fails rejects, and gives the music back', async () => {
  const { device, audio, player } = newPhone();
  player.works = false;
  expect(await outcomeOf(device.loudspeaker.play('fixed'))).toMatch(
    'did not play',
  );
  expect(audio.music).toBe('full');
});

describe.each([
  ['speech', loudspeaker => loudspeaker.speak('Flitspaal', 'nl')],
  ['a tone', loudspeaker => loudspeaker.play('fixed')],
])('hushing %s', (_name, sound) => {
  test('ends it and gives the music back', async () => {
    const { device, audio } = newPhone();
    const sounding = sound(device.loudspeaker);
    await settled(500);
    await device.loudspeaker.hush();
    await sounding;
    expect(audio.music).toBe('full');
  });

  test('before it starts keeps it from sounding late', async () => {
    const { device, audio } = newPhone();
    await outcomeOf(
      Promise.all([sound(device.loudspeaker), device.loudspeaker.hush()]),
    );
    expect(audio).toMatchObject({ heard: [], music: 'full' });
  });
});
