import { uniq } from 'es-toolkit';

export const COMMON_SYMPTOMS = [
  'cramps',
  'headache',
  'bloating',
  'tiredness',
  'backache',
  'acne',
  'nausea',
  'cravings',
  'irritability',
] as const;

/** Adds a typed symptom. One that is already on offer keeps the spelling that it has there. */
export function withTypedSymptom(symptoms: string[], typed: string): string[] {
  const symptom = typed.trim();
  if (symptom === '') return symptoms;

  const onOffer = [...COMMON_SYMPTOMS, ...symptoms];
  const same = onOffer.find(other => other.toLowerCase() === symptom.toLowerCase());

  return uniq([...symptoms, same ?? symptom]);
}
