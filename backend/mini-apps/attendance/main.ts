import { brokenRule, find, show } from '../shared/page';
import { judgeAttendance, type Judgement } from './attendance';

function answer(): Judgement {
  const rule = brokenRule();
  if (rule) return { verdict: 'Check your numbers', detail: rule };

  const record = {
    held: find('#held', HTMLInputElement).valueAsNumber,
    attended: find('#attended', HTMLInputElement).valueAsNumber,
    needed: find('#needed', HTMLInputElement).valueAsNumber,
  };
  if (Object.values(record).some(Number.isNaN)) {
    return { verdict: 'Can you skip it?', detail: 'Fill in your classes so far to find out.' };
  }

  return judgeAttendance(record);
}

document.addEventListener('input', () => show(answer()));
show(answer());
