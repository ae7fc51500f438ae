import { spawn } from 'node:child_process';
import { randomInt } from 'node:crypto';
import { once } from 'node:events';
import { mkdtempSync } from 'node:fs';
import path from 'node:path';
import { setTimeout as delay } from 'node:timers/promises';

import { assertPortFree } from '../../../dev/ports';

const PATIENCE_MS = 60_000;

// Below the ports that the system hands out, so none is taken while its program restarts.
let nextPort = randomInt(20_000, 30_000);

const running = new Set();

export async function freePort() {
  const port = nextPort++;

  return assertPortFree(port, 'PORT').then(() => port, freePort);
}

/** An empty folder, which goes with the release. */
export function aFolder() {
  return mkdtempSync(path.join(process.env.RELEASE_FOLDER, 'data-'));
}

/** Tries `check` until it no longer throws. */
export async function eventually(check, deadline = Date.now() + PATIENCE_MS) {
  try {
    return await check();
  } catch (error) {
    if (Date.now() > deadline) throw error;

    await delay(50);
    return eventually(check, deadline);
  }
}

/** Runs a program with only the given settings, and waits until it prints `readyWords`. */
export async function startProgram([command, ...words], { readyWords, env = {}, cwd = aFolder() }) {
  const child = spawn(command, words, { cwd, env: { PATH: process.env.PATH, ...env } });
  await once(child, 'spawn');

  let output = '';
  const exitCode = once(child, 'close').then(([code]) => code);
  const program = {
    output: () => output,
    stop(signal = 'SIGKILL') {
      child.kill(signal);
      return exitCode;
    },
  };
  running.add(program);

  await new Promise((resolve, reject) => {
    for (const stream of [child.stdout, child.stderr]) {
      stream.on('data', text => {
        output += text;
        if (output.includes(readyWords)) resolve();
      });
    }
    exitCode.then(() => reject(new Error(`${command} ended early:\n${output}`)));
  });

  return program;
}

export async function stopPrograms() {
  await Promise.all([...running].map(program => program.stop()));
}
