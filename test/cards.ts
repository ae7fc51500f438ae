export * from '../backend/tests/support/cards';
