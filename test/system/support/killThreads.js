// Loaded into a server under test, since no signal reaches a single thread.
// Kills every thread as the first plan is handed to one, and then the next thread as it starts.
import { MessagePort } from 'node:worker_threads';

const threads = [];
const moments = ['at work', 'as it starts'];

async function kill(victims) {
  const moment = moments.shift();
  await Promise.all(victims.map(thread => thread.terminate()));
  console.error(`Killed ${moment}`);
}

process.on('worker', thread => {
  threads.push(thread);
  if (moments[0] === 'as it starts') void kill([thread]);
});

const { postMessage } = MessagePort.prototype;
MessagePort.prototype.postMessage = function (job, transfers) {
  if (job?.name === 'warmUp') console.error('Warming up');
  if (job?.name === 'plan' && moments[0] === 'at work') void kill(threads);
  postMessage.call(this, job, transfers);
};
