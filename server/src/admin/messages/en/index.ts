import { errors } from './errors.js';
import { pages } from './pages.js';
import { vocabulary } from './vocabulary.js';

export const en = { ...vocabulary, ...pages, ...errors };

export type Messages = typeof en;
