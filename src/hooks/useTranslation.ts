import type { i18n as I18n, TFunction } from 'i18next';
import { createContext, useContext } from 'react';

interface Translation {
  t: TFunction;
  i18n: I18n;
}

export const TranslationContext = createContext<Translation | null>(null);

/** Shares one call of react-i18next's hook, which copies the i18n instance for each caller. */
export function useTranslation(): Translation {
  const translation = useContext(TranslationContext);
  if (translation === null) {
    throw new Error('useTranslation requires a TranslationContext provider');
  }
  return translation;
}
