import type { Language } from '../domain/catalog';
import { useTranslation } from './useTranslation';

export function useLanguage(): Language {
  return useTranslation().i18n.language as Language;
}
