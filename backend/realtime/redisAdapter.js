import { createAdapter } from '@socket.io/redis-adapter';
import { Redis } from 'ioredis';

// Lets several processes share Socket.IO's rooms.
export function createRedisAdapter({ config, logger }) {
  // The adapter awaits none of its commands, so a rejected one would end the
  // process. With no retry limit they wait until Redis is back.
  const publisher = new Redis(config.redisUrl, { maxRetriesPerRequest: null });
  const subscriber = publisher.duplicate();
  for (const client of [publisher, subscriber]) {
    client.on('error', error =>
      logger.warn({ error }, 'A Redis connection failed'),
    );
  }
  return createAdapter(publisher, subscriber);
}
