import { brokenRule, find, language, show, translate } from '../shared/page';
import { averageOf, creditsIn, isHalfFilled, type Result } from './grades';
import { WORDS } from './words';

const SUBJECTS_AT_START = 4;

const words = WORDS[language];
const subjects = find('#subjects', HTMLElement);

function addSubject(): void {
  const copy = document.importNode(find('#subject', HTMLTemplateElement).content, true);
  const row = find('.row', HTMLElement, copy);

  find('.remove', HTMLButtonElement, row).addEventListener('click', () => {
    row.remove();
    show(answer());
  });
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

for (let count = 0; count < SUBJECTS_AT_START; count++) addSubject();

find('#add', HTMLButtonElement).addEventListener('click', addSubject);
document.addEventListener('input', () => show(answer()));
show(answer());
