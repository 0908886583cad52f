import { flattenObject } from 'es-toolkit/object';
import { en } from '../../src/locales/en';
import { ko } from '../../src/locales/ko';

const removePluralSuffix = key => key.replace(/(_ordinal)?_(zero|one|two|few|other)$/, '');
const listKeys = resources =>
  [...new Set(Object.keys(flattenObject(resources)).map(removePluralSuffix))].sort();

describe('the locales', () => {
  it('have the same keys in English and Korean', () => {
    expect(listKeys(ko)).toEqual(listKeys(en));
  });

  it('have no untranslated sentence in Korean', () => {
    const untranslated = Object.entries(flattenObject(ko)).filter(
      ([, text]) => /[a-z]{2} [a-z]{2}/.test(text.replace(/{{.*?}}/g, '')) && !/[가-힣]/.test(text),
    );

    expect(untranslated).toEqual([]);
  });
});
