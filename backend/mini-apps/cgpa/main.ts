import { recall, remember } from '../shared/memory';
import { brokenRule, find, language, show, translate } from '../shared/page';
import { averageOf, creditsIn, isHalfFilled, type Result } from './grades';
import { WORDS } from './words';

const SUBJECTS_AT_START = 4;
const MAX_SUBJECTS = 40;

/** The values of a row's fields, in order. */
type Typed = string[];

const words = WORDS[language];
const subjects = find('#subjects', HTMLElement);
const earlierRow = find('#earlier', HTMLElement);
const addButton = find('#add', HTMLButtonElement);

function addSubject(typed: Typed): void {
  const copy = document.importNode(find('#subject', HTMLTemplateElement).content, true);
  const row = find('.row', HTMLElement, copy);

  find('.remove', HTMLButtonElement, row).addEventListener('click', () => {
    row.remove();
    update();
  });
  fill(row, typed);
  subjects.append(row);
  translate(words.page);
}

function answer(): Record<'cgpa' | 'sgpa' | 'detail', string> {
  const rule = brokenRule();
  if (rule) return { cgpa: '–', sgpa: '–', detail: rule };

  const semester = [...subjects.children].map(row => ({
    credits: find('input', HTMLInputElement, row).valueAsNumber,
    points: Number.parseInt(find('select', HTMLSelectElement, row).value),
  }));
  const earlier = {
    credits: find('#earlier [name=credits]', HTMLInputElement).valueAsNumber,
    points: find('#earlier [name=points]', HTMLInputElement).valueAsNumber,
  };
  const all = [earlier, ...semester];

  return { cgpa: averageOf(all), sgpa: averageOf(semester), detail: describe(all) };
}

function describe(results: Result[]): string {
  if (results.some(isHalfFilled)) return words.halfFilled;

  const credits = creditsIn(results);
  return credits > 0 ? words.counted(credits) : words.fillIn;
}

function fieldsIn(row: Element): (HTMLInputElement | HTMLSelectElement)[] {
  return [...row.querySelectorAll<HTMLInputElement | HTMLSelectElement>('input, select')];
}

function fill(row: Element, typed: Typed): void {
  fieldsIn(row).forEach((field, index) => (field.value = typed[index] ?? ''));
}

function update(): void {
  // A number field takes any number of digits, and what a page may save is bounded.
  const typedIn = (row: Element): Typed => fieldsIn(row).map(field => field.value.slice(0, 12));

  remember({ earlier: typedIn(earlierRow), semester: [...subjects.children].map(typedIn) });
  addButton.disabled = subjects.children.length >= MAX_SUBJECTS;
  show(answer());
}

const saved = recall<{ earlier: Typed; semester: Typed[] }>({
  earlier: [],
  semester: Array.from({ length: SUBJECTS_AT_START }, () => []),
});

translate(words.page);
fill(earlierRow, saved.earlier);
for (const typed of saved.semester) addSubject(typed);

addButton.addEventListener('click', () => {
  addSubject([]);
  update();
});
document.addEventListener('input', update);
update();
