import { once } from 'node:events';
import net from 'node:net';

export async function assertPortFree(port: number, setting: string): Promise<void> {
  const probe = net.createServer().listen(port, '127.0.0.1');

  await once(probe, 'listening').catch(() => {
    throw new Error(`Port ${port} is taken. Stop what is using it, or set ${setting} in .env.`);
  });
  await once(probe.close(), 'close');
}
