// The Firebase CLI runs this once the emulators are up, and stops them when it
// ends. It ends with its connection to the launcher, however the launcher dies.
const [host, port] = process.argv.slice(2);

require('node:net').connect(Number(port), host).resume().write('up');
