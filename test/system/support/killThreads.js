// Loaded into a server under test, since no signal reaches a single thread.
const fates = [
  // The two threads that the server starts with.
  () => undefined,
  () => undefined,
  // Its first message says that it is ready, and is answered with a job.
  thread => thread.once('message', () => setImmediate(kill, thread, 'at work')),
  thread => kill(thread, 'as it starts'),
];

function kill(thread, moment) {
  console.error(`Killed ${moment}`);
  void thread.terminate();
}

process.on('worker', thread => fates.shift()?.(thread));
