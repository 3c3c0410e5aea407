package input_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"bohni/server/api"
	"bohni/server/internal/input"
)

func assertAccepts(t *testing.T, parse input.Parser, expected string, rawValues ...string) {
	t.Helper()
	for _, raw := range rawValues {
		actual, code := parse(raw)
		assert.Empty(t, code, "input %q", raw)
		assert.Equal(t, expected, actual, "input %q", raw)
	}
}

func assertRefuses(t *testing.T, parse input.Parser, expected api.FieldErrorCode, rawValues ...string) {
	t.Helper()
	for _, raw := range rawValues {
		_, actual := parse(raw)
		assert.Equal(t, expected, actual, "input %q", raw)
	}
}

func TestMobileDropsPrefixesAndSeparators(t *testing.T) {
	assertAccepts(t, input.ParseMobile, "9876543210",
		"+91 98765 43210", "919876543210", "09876543210", "98765-43210", "0091 98765 43210",
		"+91 (0) 98765.43210", "98765\u00a043210", "98765\u201343210", "\u202a+91 98765 43210\u202c")
}

func TestMobileAcceptsDigitsOfAnyScript(t *testing.T) {
	assertAccepts(t, input.ParseMobile, "9876543210", "९८७६५४३२१०", "৯৮৭৬৫৪৩২১০", "௯௮௭௬௫௪௩௨௧௦", "＋９１９８７６５４３２１０")
}

func TestMobileKeepsTenDigitsThatStartWithTheCountryCode(t *testing.T) {
	assertAccepts(t, input.ParseMobile, "9198765432", "9198765432", "+919198765432")
}

func TestMobileRefusesAnythingButTenDigits(t *testing.T) {
	assertRefuses(t, input.ParseMobile, api.FieldErrorCodeMobileInvalid,
		"987654321", "98765432101", "+9198765432", "+1 4155550100", "98765x43210", "9876543210\x00")
}

func FuzzParseMobile(f *testing.F) {
	for _, seed := range []string{"+91 98765 43210", "०९८७६५४३२१०", "9198765432", "\xff", ""} {
		f.Add(seed)
	}
	f.Fuzz(func(t *testing.T, raw string) {
		mobile, code := input.ParseMobile(raw)
		if code != "" {
			require.Empty(t, mobile)
			return
		}
		require.Regexp(t, `^[0-9]{10}$`, mobile)
		assertAccepts(t, input.ParseMobile, mobile, mobile, "+91 "+mobile, "0"+mobile)
	})
}

func TestBlankValuesAreReportedAsRequired(t *testing.T) {
	for _, parse := range []input.Parser{
		input.ParseMobile, input.ParseVPA, input.ParseIFSC, input.ParseAccountNumber, input.ParseUsername,
		input.ParseNewUsername, input.ParsePIN, input.ParseNewPIN, input.ParseOTP, input.RequiredLine(5), input.RequiredText(5),
	} {
		assertRefuses(t, parse, api.FieldErrorCodeRequired, "", "  ", "\u200b\n", "\u200d")
	}
}

func TestVPAIgnoresCaseAndSurroundingSpace(t *testing.T) {
	assertAccepts(t, input.ParseVPA, "shop.one@okbank", " Shop.One@OKBank ", "\ufeffshop.one\u200b@okbank\n")
}

func TestVPANamesAnEmailAddressAsTheCause(t *testing.T) {
	assertRefuses(t, input.ParseVPA, api.FieldErrorCodeVPALooksLikeEmail, "shop@mail.example.com", "a+b@example.in")
}

func TestVPAMustMatchThePattern(t *testing.T) {
	assertRefuses(t, input.ParseVPA, api.FieldErrorCodeVPAInvalid,
		"shop", "s@okbank", "shop@b", "shop@bank1", "shop one@okbank", "दुकान@okbank", strings.Repeat("a", 257)+"@okbank")
}

func TestIFSCIgnoresCaseAndSpaces(t *testing.T) {
	assertAccepts(t, input.ParseIFSC, "HDFC0000053", " hdfc0000053 ", "HDFC 0000053")
	assertAccepts(t, input.ParseIFSC, "BARB0AAMBUR", "BARB0AAMBUR")
}

func TestIFSCNamesAWrongFifthCharacter(t *testing.T) {
	assertRefuses(t, input.ParseIFSC, api.FieldErrorCodeIFSCFifthCharacter, "ABCD1234567", "HDFCO000053")
}

func TestIFSCMustHaveFourLettersAndElevenCharacters(t *testing.T) {
	assertRefuses(t, input.ParseIFSC, api.FieldErrorCodeIFSCInvalid, "HDFC000005", "HDFC00000533", "1DFC0000053", "HD")
}

func TestAccountNumberKeepsLeadingZeros(t *testing.T) {
	assertAccepts(t, input.ParseAccountNumber, "001234567890", "0012 3456 7890", "0012-3456-7890")
}

func TestAccountNumberHasFiveToThirtyFiveAlphanumerics(t *testing.T) {
	assertRefuses(t, input.ParseAccountNumber, api.FieldErrorCodeAccountNumberInvalid, "1234", strings.Repeat("1", 36), "12345#")
}

func TestRequestIDSpellingsAreOneID(t *testing.T) {
	const expected = "0f8fad5bd9cb469fa16570867728950e"
	for _, raw := range []string{expected, "0F8FAD5B-D9CB-469F-A165-70867728950E"} {
		id, code := input.ParseRequestID(raw)
		assert.Empty(t, code)
		assert.Equal(t, expected, input.FormatRequestID(id))
	}
}

func TestRequestIDMustHaveThirtyTwoHexDigits(t *testing.T) {
	for _, raw := range []string{"0f8fad5b", strings.Repeat("g", 32), strings.Repeat("a", 34)} {
		_, actual := input.ParseRequestID(raw)
		assert.Equal(t, api.FieldErrorCodeInvalid, actual, "input %q", raw)
	}
}

func TestUsernameIgnoresCaseAndSurroundingSpace(t *testing.T) {
	assertAccepts(t, input.ParseUsername, "anita.shop", "Anita.Shop ")
	assertAccepts(t, input.ParseNewUsername, "anita.shop", "Anita.Shop ")
}

func TestNewUsernameHasFourToThirtyCharacters(t *testing.T) {
	assertRefuses(t, input.ParseNewUsername, api.FieldErrorCodeUsernameLength, "abc", strings.Repeat("a", 31))
}

func TestNewUsernameRefusesOtherCharacters(t *testing.T) {
	assertRefuses(t, input.ParseNewUsername, api.FieldErrorCodeUsernameCharacters, "anita shop", "anita@shop", "अनीता")
}

func TestNewPasswordNamesTheRuleThatItBreaks(t *testing.T) {
	assertRefuses(t, input.ParseNewPassword, api.FieldErrorCodePasswordTooShort, "abcdef1", "कखग1")
	assertRefuses(t, input.ParseNewPassword, api.FieldErrorCodePasswordTooLong, strings.Repeat("क", 30)+"1", strings.Repeat("a", 72)+"1")
	assertRefuses(t, input.ParseNewPassword, api.FieldErrorCodePasswordNeedsLetterAndDigit, "abcdefgh", "12345678")
}

func TestPasswordKeepsSpacesAndUnifiesEncodings(t *testing.T) {
	assertAccepts(t, input.ParsePassword, " caf\u00e9 123 ", " caf\u00e9 123 ", " cafe\u0301 123 ")
}

func TestPINAndOTPKeepLeadingZeros(t *testing.T) {
	assertAccepts(t, input.ParseNewPIN, "0482", "0482", "०४८२")
	assertAccepts(t, input.ParseOTP, "004821", "004821", "004 821")
}

func TestPINAndOTPHaveAFixedDigitCount(t *testing.T) {
	assertRefuses(t, input.ParsePIN, api.FieldErrorCodePINFormat, "482", "48210", "48a1")
	assertRefuses(t, input.ParseOTP, api.FieldErrorCodeOTPFormat, "04821", "0048210", "00482a")
}

func TestNewPINRefusesOneRepeatedDigit(t *testing.T) {
	assertRefuses(t, input.ParseNewPIN, api.FieldErrorCodePINSameDigits, "1111", "०000")
}

func TestLineKeepsMarkupAndJoiners(t *testing.T) {
	for _, text := range []string{"=1+1", "<b>x</b>", "Bill #4 + tip", "क्\u200dष", "बिल ४"} {
		assertAccepts(t, input.OptionalLine(50), text, text)
	}
}

func TestLineDropsPastedBreaksAndInvisibleCharacters(t *testing.T) {
	assertAccepts(t, input.RequiredLine(10), "A&B Stores", " A&B\r\nStores\n", "\u202eA&B\tSto\u200bres\x1b")
}

func TestLineLengthCountsCharacters(t *testing.T) {
	longest := strings.Repeat("क", 50)
	assertAccepts(t, input.OptionalLine(50), longest, " "+longest+" ")
	assertRefuses(t, input.OptionalLine(50), api.FieldErrorCodeTooLong, longest+"क")
}

func TestLineUnifiesTheEncodingsOfANuktaLetter(t *testing.T) {
	assertAccepts(t, input.OptionalLine(2), "\u091c\u093c", "\u095b", "\u091c\u093c")
}

func TestTextKeepsLineBreaks(t *testing.T) {
	assertAccepts(t, input.RequiredText(20), "one\n\ntwo", "one\r\n\r\ntwo\n")
}

func TestTextThatPostgreSQLCannotStoreIsInvalid(t *testing.T) {
	for _, parse := range []input.Parser{input.OptionalLine(50), input.RequiredText(50), input.ParsePassword} {
		assertRefuses(t, parse, api.FieldErrorCodeInvalid, "a\x00b", "a\xffb")
	}
}

func TestNilRequestIDIsInvalid(t *testing.T) {
	_, actual := input.ParseRequestID(strings.Repeat("0", 32))

	assert.Equal(t, api.FieldErrorCodeInvalid, actual)
}
