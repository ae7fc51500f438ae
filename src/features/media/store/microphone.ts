import { createStore } from 'zustand';

/** The phone has one microphone, and every player in the app gives way to it. */
export const microphone = createStore(() => ({ isInUse: false }));
