import { recall, remember } from '../shared/memory';
import { find, language, show, translate } from '../shared/page';
import {
  atStartOf,
  lengthOf,
  nextAfter,
  startOrPause,
  timeLeft,
  withLength,
  type Timer,
} from './timer';
import { WORDS } from './words';

const TICK_MS = 250;
const CHIME_HERTZ = 880;
const CHIME_SECONDS = 2;

const words = WORDS[language];
const audio = new AudioContext();
const lengthButtons = find('#lengths', HTMLElement).querySelectorAll('button');

let timer = recall(atStartOf({ focusMinutes: 25, round: 1, isBreak: false }));

function update(next: Timer): void {
  if (next !== timer) remember(next);
  timer = next;

  const leftMs = timeLeft(timer, Date.now());
  const seconds = Math.ceil(leftMs / 1000);

  show({
    phase: timer.isBreak ? words.takeBreak : words.focus(timer.round),
    clock: `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`,
    toggle: timer.endsAt === null ? words.start : words.pause,
  });
  find('#ring', SVGElement).setAttribute('stroke-dasharray', `${leftMs / lengthOf(timer)} 1`);

  for (const button of lengthButtons) {
    button.setAttribute('aria-pressed', String(Number(button.value) === timer.focusMinutes));
  }
}

function chime(): void {
  const tone = new OscillatorNode(audio, { frequency: CHIME_HERTZ });
  const volume = new GainNode(audio);
  const end = audio.currentTime + CHIME_SECONDS;

  volume.gain.setValueAtTime(0.5, audio.currentTime).exponentialRampToValueAtTime(0.001, end);
  tone.connect(volume).connect(audio.destination);
  tone.start();
  tone.stop(end);
}

function tick(): void {
  const isOver = timeLeft(timer, Date.now()) === 0;

  if (isOver && audio.state === 'running') chime();
  update(isOver ? nextAfter(timer) : timer);
}

find('#toggle', HTMLElement).addEventListener('click', () => {
  // A page may make a sound only if its audio was started by a tap.
  void audio.resume();
  update(startOrPause(timer, Date.now()));
});
find('#reset', HTMLElement).addEventListener('click', () => update(atStartOf(timer)));
find('#skip', HTMLElement).addEventListener('click', () => update(nextAfter(timer)));

for (const button of lengthButtons) {
  button.addEventListener('click', () => {
    update(withLength(timer, Number(button.value)));
  });
}

translate(words.page);
tick();
setInterval(tick, TICK_MS);
