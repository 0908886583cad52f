export const errors = {
  fieldErrors: {
    required: 'Fill this in.',
    tooLong: (limit: string) => `Use at most ${limit} characters.`,
    tooFew: (limit: string) => `Fill in at least ${limit} for this language.`,
    tooMany: (limit: string) => `List at most ${limit} answers in all.`,
    invalidCharacter: 'This text has a hidden or broken character. Type it again.',
    languageRequired: 'Write it in English, in Korean or in both.',
    oneBlankRequired: 'Mark exactly one blank with four underscores: ____',
    duplicateOption: 'Make this option different from the others.',
    answerNotAccepted:
      'This differs from the correct option. Leave it empty, or check correct_option.',
    invalidId:
      'Use up to 80 lower-case letters, digits and single hyphens, not starting with “own-”.',
    invalidType: 'Use theory, flash, mcq, blank or compare.',
    invalidSubject:
      'Use psychology, curriculum, evaluation, administration, sociology, philosophy, history, methods, research or counseling.',
    invalidLevel: 'Use 1, 2 or 3.',
    invalidSortIndex: 'Use a whole number from 0 to 1000000, without commas.',
    invalidCorrectOption: 'Choose the correct answer: 1 to 4, or 1 or 2 for a comparison.',
    invalidBoolean: 'Use yes or no.',
    invalidTheoryTitle: 'First correct the title of the theory that answers this card.',
    notApplicable: 'This type of row does not use this column. Leave it empty.',
    unknownTheory: 'No theory has this ID.',
    sameTheory: 'Choose a theory other than the card’s own.',
    subjectMismatch: 'The card’s theory is in another subject. Leave this empty.',
    immutable: 'An existing card keeps its type and theory. Leave id empty to add a new card.',
    idTaken: 'This ID is already in use. Choose another.',
    promptTaken: 'A card of this theory was already created with this question.',
    duplicateRow: (row: string) => `Row ${row} is the same theory or card. Keep one of them.`,
  },
  fileErrors: {
    fileRequired: 'Choose one file.',
    fileTooLarge: 'The file is larger than 10 MB. Split it into smaller files.',
    workbookTooLarge:
      'The workbook holds too much data. Delete unused sheets, rows and columns, or split it.',
    tooManyRows: 'The file has more than 20,000 rows. Split it into smaller files.',
    unsupportedFormat: 'Save the file as CSV, TSV or XLSX.',
    notUtf8:
      'The file is not valid UTF-8. If Excel saved it as plain CSV, choose CP949 below. Otherwise save it as “CSV UTF-8”.',
    notCp949: 'The file is not valid CP949. Choose UTF-8 below, or save it as “CSV UTF-8”.',
    invalidQuotes: (row: string) => `Row ${row} has a quotation mark that is not closed properly.`,
    invalidWorkbook: 'The workbook could not be opened. Save it again as XLSX, without a password.',
    errorCell: (address: string) =>
      `Cell ${address} holds a formula error, such as #REF! or #NAME?. Correct or clear it.`,
    dateCell: (row: string) =>
      `Row ${row} has a cell that Excel turned into a date. Format it as text and type it again.`,
    headerMissing: 'No header row was found. It needs a “type” column, as in the template.',
    duplicateColumn: (column: string) => `The column ${column} appears twice. Keep one.`,
    cellWithoutHeader: (row: string) =>
      `Row ${row} has more cells than the header. Put text that contains a comma in quotation marks.`,
    noRows: 'The file has no rows below its header.',
  },
  productErrors: {
    id: 'Use up to 40 lower-case letters, digits and hyphens.',
    name_en: 'Enter an English name of up to 40 characters.',
    name_ko: 'Enter a Korean name of up to 40 characters.',
    duration_days: 'Enter a whole number from 1 to 3,650.',
    price: 'Enter an amount such as 39,000 for KRW or 4.99 for USD.',
    currency: 'Enter a three-letter currency code, such as KRW.',
    purchase_url: 'Enter a full address that starts with https://',
    status: 'Choose a status.',
  },
  errorPages: {
    notFound: {
      title: 'Page not found',
      text: 'The link may be wrong, or it led to a draft or preview that no longer exists.',
    },
    expiredForm: {
      title: 'This form has expired',
      text: 'Nothing was saved. Go back, copy your text, then reload the page and try again.',
    },
    tooLarge: {
      title: 'That is too much text',
      text: 'Nothing was saved. Go back and shorten it.',
    },
    invalidRequest: {
      title: 'The request could not be read',
      text: 'Check the address, or go back and try again.',
    },
    server: {
      title: 'Something went wrong',
      text: 'Wait a moment, then reload this page to try again.',
    },
  },
};
