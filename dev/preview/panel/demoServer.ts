import type { Demo } from '../demo.types';
import type { HeldMail } from '../server/heldMail';

const read = async (path: string) => (await fetch(path)).json();

export const demoServer = {
  describe: (): Promise<Demo> => read('/demo'),
  mail: (): Promise<HeldMail[]> => read('/demo/mail'),
  setOnline: (online: boolean) =>
    fetch(`/demo/online/${online}`, { method: 'PUT' }),
};
