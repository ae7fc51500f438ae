import { recall, remember } from '../shared/memory';
import { brokenRule, find, language, show, translate } from '../shared/page';
import { judgeAttendance, type Judgement } from './attendance';
import { WORDS } from './words';

const MAX_SUBJECTS = 15;
const MAX_FIELD_LENGTH = 24;
const FIELDS = ['subject', 'held', 'attended', 'needed'] as const;

/** What is typed in each field. */
type Subject = Record<(typeof FIELDS)[number], string>;

const BLANK: Subject = { subject: '', held: '', attended: '', needed: '75' };

const words = WORDS[language];
const term = recall({ subjects: [{ ...BLANK }], open: 0 });

const field = (name: keyof Subject): HTMLInputElement => find(`#${name}`, HTMLInputElement);
const button = (id: string): HTMLButtonElement => find(`#${id}`, HTMLButtonElement);

function answer(): Judgement {
  const rule = brokenRule();
  if (rule) return { verdict: words.check, detail: rule };

  const record = {
    held: field('held').valueAsNumber,
    attended: field('attended').valueAsNumber,
    needed: field('needed').valueAsNumber,
  };
  if (Object.values(record).some(Number.isNaN)) {
    return { verdict: words.ask, detail: words.fillIn };
  }

  return judgeAttendance(record, words);
}

function chipFor({ subject }: Subject, index: number): HTMLButtonElement {
  const chip = document.createElement('button');

  chip.textContent = subject.trim() || words.unnamed(index + 1);
  chip.ariaPressed = String(index === term.open);
  chip.addEventListener('click', () => open(index));
  return chip;
}

function update(): void {
  const typed = { ...BLANK };
  for (const name of FIELDS) typed[name] = field(name).value.slice(0, MAX_FIELD_LENGTH);
  term.subjects[term.open] = typed;
  remember(term);

  find('#subjects', HTMLElement).replaceChildren(...term.subjects.map(chipFor));
  find('#removal', HTMLDetailsElement).open = false;
  button('add').disabled = term.subjects.length >= MAX_SUBJECTS;
  show(answer());
}

/** A place past the last subject starts a new one. */
function open(index: number): void {
  term.open = index;
  for (const name of FIELDS) field(name).value = (term.subjects[index] ?? BLANK)[name];
  update();
}

function countClass(wasThere: boolean): void {
  field('held').valueAsNumber = Number(field('held').value) + 1;
  field('attended').valueAsNumber = Number(field('attended').value) + Number(wasThere);
  update();
}

button('add').addEventListener('click', () => open(term.subjects.length));
button('went').addEventListener('click', () => countClass(true));
button('missed').addEventListener('click', () => countClass(false));
button('remove').addEventListener('click', () => {
  term.subjects.splice(term.open, 1);
  open(0);
});
document.addEventListener('input', update);

translate(words.page);
open(term.open);
