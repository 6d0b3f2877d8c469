import { newPhone, settled, testOn } from './newPhone';

test('speech ducks the music until it has been spoken', async () => {
  const { device, audio, speech } = newPhone();
  const onSpoken = jest.fn();
  const speaking = device.loudspeaker.speak('Flitspaal', 'nl').then(onSpoken);
  await settled();
  expect(speech.voice).toBe('nl-NL');
  expect(audio).toMatchObject({ heard: ['Flitspaal'], music: 'ducked' });
  expect(onSpoken).not.toHaveBeenCalled();

  speech.finish();
  await speaking;
  expect(audio.music).toBe('full');
});

test('another accent will do, but not another language', async () => {
  const { device, audio, speech } = newPhone();
  speech.voices = ['en-US'];
  await expect(device.loudspeaker.speak('Flitspaal', 'nl')).rejects.toThrow(
    'not_found',
  );
  void device.loudspeaker.speak('Speed camera', 'en');
  await settled();
  expect(audio.heard).toEqual(['Speed camera']);
});

testOn('android')(
  'speech rejects when the engine fails or a call has the audio',
  async () => {
    const { device, audio, speech } = newPhone();
    const speaking = device.loudspeaker.speak('Flitspaal', 'nl');
    await settled();
    speech.fail();
    await expect(speaking).rejects.toThrow('engine failed');

    speech.isInPhoneCall = true;
    await expect(device.loudspeaker.speak('Flitspaal', 'nl')).rejects.toThrow(
      'AudioManager',
    );
    expect(audio.music).toBe('full');
  },
);

test.each(['mobile', 'fixed', 'section', 'done'] as const)(
  'the %s tone ducks the music, and sounds only once',
  async tone => {
    const { device, audio, player } = newPhone();
    const playing = device.loudspeaker.play(tone);
    await settled();
    expect(audio.music).toBe('ducked');

    player.finish();
    await playing;
    player.endPhoneCall();
    expect(audio).toMatchObject({ heard: [`tone_${tone}.wav`], music: 'full' });
  },
);

test('a tone that fails rejects, and gives the music back', async () => {
  const { device, audio, player } = newPhone();
  const playing = device.loudspeaker.play('fixed');
  await settled();
  player.finish(false);
  await expect(playing).rejects.toThrow('did not play');
  expect(audio.music).toBe('full');
});

describe.each([
  ['speech', loudspeaker => loudspeaker.speak('Flitspaal', 'nl')],
  ['a tone', loudspeaker => loudspeaker.play('fixed')],
])('hushing %s', (_name, sound) => {
  test('ends it and gives the music back', async () => {
    const { device, audio } = newPhone();
    const sounding = sound(device.loudspeaker);
    await settled();
    await device.loudspeaker.hush();
    await sounding;
    expect(audio.music).toBe('full');
  });

  test('before it starts keeps it from sounding late', async () => {
    const { device, audio } = newPhone();
    await Promise.all([sound(device.loudspeaker), device.loudspeaker.hush()]);
    expect(audio.heard).toEqual([]);
  });
});
