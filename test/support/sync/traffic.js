/** Counts the requests to a server, and the records that they read and write. */
export function countTraffic(server) {
  let counts = { requests: 0, read: 0, written: 0 };
  const tallies = {
    write: (_, [, records]) => (counts.written += records.length),
    read: (copies) => (counts.read += copies.length),
    changesAfter: (page) => (counts.read += page.records.length),
    recountFields() {},
  };
  for (const [name, tally] of Object.entries(tallies)) {
    const request = server[name];
    server[name] = async (...args) => {
      counts.requests += 1;
      const answer = await request(...args);
      tally(answer, args);
      return answer;
    };
  }
  return async function trafficOf(work) {
    counts = { requests: 0, read: 0, written: 0 };
    await work();
    return { ...counts };
  };
}

/** Holds back the reply to the next call of one kind. Gives, once it is held, what releases it. */
export function holdReply(server, name) {
  const request = server[name];
  return new Promise((onHeld) => {
    server[name] = async (...args) => {
      server[name] = request;
      const answer = await request(...args);
      await new Promise(onHeld);
      return answer;
    };
  });
}
