import { parseEmailAddress } from '../../src/domain/emailAddress';

test('removes the spaces that a keyboard suggestion or a paste leaves', () => {
  expect(parseEmailAddress(' Owl.27+exam@mail.example.com \n')).toBe(
    'Owl.27+exam@mail.example.com',
  );
});

test.each(['', 'owl', 'owl@example', 'owl @example.com', 'owl@example,com', '부엉이@example.com'])(
  'refuses "%s"',
  input => {
    expect(parseEmailAddress(input)).toBeNull();
  },
);
