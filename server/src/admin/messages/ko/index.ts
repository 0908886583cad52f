import type { Messages } from '../en/index.js';
import { errors } from './errors.js';
import { pages } from './pages.js';
import { vocabulary } from './vocabulary.js';

export const ko: Messages = { ...vocabulary, ...pages, ...errors };
