import { displayNameSchema, emailSchema, extractSignInCode } from '@/forms/accountSchemas';

describe('emailSchema', () => {
  it.each([
    ' Name@Example.com\n',
    'First Last <name@example.com>',
    'mailto:name@example.com',
    'ｎａｍｅ＠ｅｘａｍｐｌｅ．ｃｏｍ',
    '\u200ename@example.com\u200f',
  ])('normalizes %j', (email) => {
    expect(emailSchema.parse({ email })).toEqual({ email: 'name@example.com' });
  });

  it('accepts an internationalized address', () => {
    expect(emailSchema.parse({ email: 'praxis@süd.example.com' })).toEqual({ email: 'praxis@süd.example.com' });
  });

  it.each(['', 'name', 'name@example', 'name@example,com', 'first last@example.com'])('rejects %j', (email) => {
    expect(emailSchema.safeParse({ email }).error.issues[0].message).toBe('account:welcome.emailInvalid');
  });
});

describe('extractSignInCode', () => {
  it.each([
    ' 048151\n',
    '048 151',
    '048-151',
    '0 4 8 1 5 1',
    '０４８１５１',
    '٠٤٨١٥١',
    'Valid for 10 minutes: 048151. Evenside, 2027',
  ])('finds the code in %j', (text) => {
    expect(extractSignInCode(text)).toBe('048151');
  });

  it('keeps a partly typed code', () => {
    expect(extractSignInCode('048')).toBe('048');
  });
});

describe('displayNameSchema', () => {
  it('converts a blank name to null', () => {
    expect(displayNameSchema.parse({ displayName: '  ' })).toEqual({ displayName: null });
  });

  it('replaces pasted tabs and line breaks with a space', () => {
    expect(displayNameSchema.parse({ displayName: 'Praxis\tSüd\n' })).toEqual({ displayName: 'Praxis Süd' });
  });

  it.each([
    [100, true],
    [101, false],
  ])('for %i code points, success is %s', (length, expectedSuccess) => {
    expect(displayNameSchema.safeParse({ displayName: '🌿'.repeat(length) }).success).toBe(expectedSuccess);
  });
});
