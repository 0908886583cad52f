export const errors = {
  fieldErrors: {
    required: '내용을 입력하세요.',
    tooLong: (limit: string) => `${limit}자 이내로 입력하세요.`,
    tooFew: (limit: string) => `이 언어로 ${limit}개 이상 입력하세요.`,
    tooMany: (limit: string) => `답안은 모두 ${limit}개까지 입력할 수 있습니다.`,
    invalidCharacter: '보이지 않거나 깨진 문자가 있습니다. 다시 입력하세요.',
    languageRequired: '영어와 한국어 중 하나 이상으로 입력하세요.',
    oneBlankRequired: '밑줄 네 개(____)로 빈칸을 하나만 표시하세요.',
    duplicateOption: '다른 보기와 겹치지 않게 입력하세요.',
    answerNotAccepted: '정답 보기와 다릅니다. 비워 두거나 correct_option을 확인하세요.',
    invalidId: '영문 소문자, 숫자, 하이픈으로 80자까지 입력하세요. “own-”으로 시작할 수 없습니다.',
    invalidType: 'theory, flash, mcq, blank, compare 중 하나를 입력하세요.',
    invalidSubject:
      'psychology, curriculum, evaluation, administration, sociology, philosophy, history, methods, research, counseling 중 하나를 입력하세요.',
    invalidLevel: '1, 2, 3 중 하나를 입력하세요.',
    invalidSortIndex: '0부터 1000000까지의 정수를 쉼표 없이 입력하세요.',
    invalidCorrectOption: '정답을 고르세요. 객관식은 1~4, 이론 비교는 1 또는 2입니다.',
    invalidBoolean: 'yes 또는 no를 입력하세요.',
    invalidTheoryTitle: '이 카드의 정답인 이론의 제목을 먼저 고치세요.',
    notApplicable: '이 유형의 행에서는 쓰지 않는 열입니다. 비워 두세요.',
    unknownTheory: '이 ID를 가진 이론이 없습니다.',
    sameTheory: '카드가 속한 이론과 다른 이론을 고르세요.',
    subjectMismatch: '카드가 속한 이론의 과목과 다릅니다. 비워 두세요.',
    immutable: '기존 카드의 유형과 이론은 바꿀 수 없습니다. 새 카드로 추가하려면 id를 비우세요.',
    idTaken: '이미 사용 중인 ID입니다. 다른 ID를 입력하세요.',
    promptTaken: '이 이론에는 같은 문제로 만든 카드가 이미 있습니다.',
    duplicateRow: (row: string) => `같은 이론 또는 카드가 행 ${row}에도 있습니다. 하나만 남기세요.`,
  },
  fileErrors: {
    fileRequired: '파일을 하나 선택하세요.',
    fileTooLarge: '파일이 10MB를 넘습니다. 여러 파일로 나누세요.',
    workbookTooLarge:
      '통합 문서의 데이터가 너무 많습니다. 쓰지 않는 시트와 행, 열을 지우거나 나누세요.',
    tooManyRows: '파일이 20,000행을 넘습니다. 여러 파일로 나누세요.',
    unsupportedFormat: 'CSV, TSV, XLSX 중 하나로 저장하세요.',
    notUtf8:
      'UTF-8 파일이 아닙니다. 엑셀에서 일반 CSV로 저장했다면 아래에서 CP949를 고르고, 아니라면 “CSV UTF-8”로 저장하세요.',
    notCp949: 'CP949 파일이 아닙니다. 아래에서 UTF-8을 고르거나 “CSV UTF-8”로 저장하세요.',
    invalidQuotes: (row: string) => `행 ${row}에 제대로 닫히지 않은 큰따옴표가 있습니다.`,
    invalidWorkbook: '통합 문서를 열 수 없습니다. 암호 없이 XLSX로 다시 저장하세요.',
    errorCell: (address: string) =>
      `${address} 셀에 #REF!, #NAME? 같은 수식 오류가 있습니다. 값을 고치거나 지우세요.`,
    dateCell: (row: string) =>
      `행 ${row}에 엑셀이 날짜로 바꾼 셀이 있습니다. 서식을 텍스트로 바꾸고 다시 입력하세요.`,
    headerMissing: '머리글 행을 찾지 못했습니다. 양식처럼 “type” 열이 있어야 합니다.',
    duplicateColumn: (column: string) => `${column} 열이 두 번 나옵니다. 하나만 남기세요.`,
    cellWithoutHeader: (row: string) =>
      `행 ${row}의 셀이 머리글보다 많습니다. 쉼표가 든 내용은 큰따옴표로 묶으세요.`,
    noRows: '머리글 아래에 행이 없습니다.',
  },
  productErrors: {
    id: '영문 소문자, 숫자, 하이픈으로 40자까지 입력하세요.',
    name_en: '영어 이름을 40자 이내로 입력하세요.',
    name_ko: '한국어 이름을 40자 이내로 입력하세요.',
    duration_days: '1부터 3,650까지의 정수를 입력하세요.',
    price: 'KRW는 39,000, USD는 4.99처럼 입력하세요.',
    currency: 'KRW처럼 세 글자 통화 코드를 입력하세요.',
    purchase_url: 'https://로 시작하는 전체 주소를 입력하세요.',
    status: '상태를 고르세요.',
  },
  errorPages: {
    notFound: {
      title: '페이지를 찾을 수 없습니다',
      text: '주소가 잘못되었거나, 이미 없어진 초안 또는 미리 보기입니다.',
    },
    expiredForm: {
      title: '입력 화면이 만료되었습니다',
      text: '저장되지 않았습니다. 뒤로 가서 내용을 복사한 뒤 새로 고침하고 다시 시도하세요.',
    },
    tooLarge: {
      title: '내용이 너무 깁니다',
      text: '저장되지 않았습니다. 뒤로 가서 내용을 줄이세요.',
    },
    invalidRequest: {
      title: '요청을 읽을 수 없습니다',
      text: '주소를 확인하거나 뒤로 가서 다시 시도하세요.',
    },
    server: {
      title: '문제가 생겼습니다',
      text: '잠시 후 이 페이지를 새로 고침해 다시 시도하세요.',
    },
  },
};
