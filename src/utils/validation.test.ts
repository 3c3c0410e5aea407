import {
  createTextValidator,
  validateAccountNumber,
  validateCollectionAmount,
  validateIfsc,
  validateMobile,
  validateOtp,
  validatePassword,
  validatePin,
  validateUsername,
  validateVpa,
} from './validation';

test.each([
  ['+91 98765 43210', validateMobile],
  [' Shop.One@OKBank ', validateVpa],
  ['BARB0AAMBUR', validateIfsc],
  ['0012 3456 7890', validateAccountNumber],
  ['Anita.Shop ', validateUsername],
  ['चायवाला1234', validatePassword],
  ['0482', validatePin],
  ['004821', validateOtp],
  ['1', validateCollectionAmount],
  ['1,00,000', validateCollectionAmount],
  ['🙂🙂🙂', createTextValidator(3)],
])('accepts "%s"', (text, validate) => {
  expect(validate(text)).toBeUndefined();
});

test.each([
  [' ', 'required', validateMobile],
  ['98765 4321', 'mobile_invalid', validateMobile],
  ['shop@mail.example.com', 'vpa_looks_like_email', validateVpa],
  ['shop', 'vpa_invalid', validateVpa],
  ['ABCD1234567', 'ifsc_fifth_character', validateIfsc],
  ['HDFCO000053', 'ifsc_fifth_character', validateIfsc],
  ['HDFC053', 'ifsc_invalid', validateIfsc],
  ['1234', 'account_number_invalid', validateAccountNumber],
  ['ani', 'username_length', validateUsername],
  ['anita shop', 'username_characters', validateUsername],
  ['chai123', 'password_too_short', validatePassword],
  [`${'क'.repeat(30)}1`, 'password_too_long', validatePassword],
  ['masalachai', 'password_needs_letter_and_digit', validatePassword],
  ['1111', 'pin_same_digits', validatePin],
  ['482', 'pin_format', validatePin],
  ['4821', 'otp_format', validateOtp],
  ['0.99', 'collection_amount_too_small', validateCollectionAmount],
  ['100000.01', 'collection_amount_too_large', validateCollectionAmount],
  ['chai', 'too_long', createTextValidator(3)],
])('refuses "%s" with %s', (text, expected, validate) => {
  expect(validate(text)).toBe(expected);
});
