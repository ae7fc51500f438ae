import { exitWithReason } from '../exit';
import { createProgram } from './program';

createProgram().parseAsync().catch(exitWithReason);
