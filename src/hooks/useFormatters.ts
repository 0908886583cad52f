import { FORMATTERS, type Formatters } from '../i18n/formatters';
import { useLanguage } from './useLanguage';

export function useFormatters(): Formatters {
  return FORMATTERS[useLanguage()];
}
