import { brokenRule, find, language, show, translate } from '../shared/page';
import { judgeAttendance, type Judgement } from './attendance';
import { WORDS } from './words';

const words = WORDS[language];

function answer(): Judgement {
  const rule = brokenRule();
  if (rule) return { verdict: words.check, detail: rule };

  const record = {
    held: find('#held', HTMLInputElement).valueAsNumber,
    attended: find('#attended', HTMLInputElement).valueAsNumber,
    needed: find('#needed', HTMLInputElement).valueAsNumber,
  };
  if (Object.values(record).some(Number.isNaN)) {
    return { verdict: words.ask, detail: words.fillIn };
  }

  return judgeAttendance(record, words);
}

translate(words.page);
document.addEventListener('input', () => show(answer()));
show(answer());
