// A child process that holds one Valhalla actor and answers one question at a time.
import { access } from 'node:fs/promises';
import { Actor } from '@valhallajs/valhallajs';
import { engineConfig } from './config';
import type { EngineQuestion, EngineReply } from './types';

const folder = process.argv[2]!;
const actor = new Actor(engineConfig(folder));

async function reply({
  action,
  request,
}: EngineQuestion): Promise<EngineReply> {
  try {
    // Valhalla would report a lost graph as stops far from any road.
    await access(folder);
    return { answer: await actor[action](request) };
  } catch (error) {
    const { code, message } = error as Error & { code?: unknown };
    return { refusal: { code: Number(code) || undefined, message } };
  }
}

process.on('message', (question: EngineQuestion) => {
  void reply(question).then(
    message => process.connected && process.send?.(message)
  );
});
// Ctrl-C reaches the whole process group, but the server still has requests to finish.
process.on('SIGINT', () => undefined);
process.on('disconnect', () => process.kill(process.pid));
