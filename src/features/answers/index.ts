export { Faces } from './components/Faces';
export { OpenCardRow } from './components/OpenCardRow';
export { createAnswerEngine } from './engine/answerEngine';
export { useAnswersSheet } from './hooks/useAnswersSheet';
export { useIsClosed, useOpenCards, useShowMessage } from './hooks/useOpenCards';
export { idsChoosing, OPEN_CARDS_KEY, type WithCard } from './store/openCards';
