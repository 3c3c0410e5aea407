package upi_test

import (
	"net/url"
	"strconv"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"bohni/server/internal/upi"
)

var (
	payee     = upi.Payee{VPA: "shop.one@okbank", DisplayName: "A&B Stores"}
	requestID = uuid.MustParse("0f8fad5b-d9cb-469f-a165-70867728950e")
)

func TestDynamicURIHasParametersInSpecifiedOrder(t *testing.T) {
	expected := "upi://pay?pa=shop.one@okbank&pn=A%26B%20Stores&am=250.00&cu=INR" +
		"&tn=Bill%20%234%20%2B%20tip&tr=0f8fad5bd9cb469fa16570867728950e"

	assert.Equal(t, expected, upi.BuildDynamicURI(payee, "Bill #4 + tip", 25000, requestID))
}

func TestAmountHasTwoDecimalsAndNoGrouping(t *testing.T) {
	for amountPaise, expected := range map[int64]string{100: "1.00", 207: "2.07", 1999: "19.99", 125050: "1250.50", 10000000: "100000.00"} {
		assert.Contains(t, upi.BuildDynamicURI(payee, "", amountPaise, requestID), "&am="+expected+"&")
	}
}

func TestStaticURIHasOnlyPayeeCurrencyAndNote(t *testing.T) {
	for note, expectedSuffix := range map[string]string{
		"":           "",
		"( )":        "",
		"<b>x</b>":   "&tn=bx%2Fb",
		"Table [4]":  "&tn=Table%204",
		"चाय":        "&tn=%E0%A4%9A%E0%A4%BE%E0%A4%AF",
		"a&am=1@b=%": "&tn=a%26am%3D1%40b%3D%25",
	} {
		assert.Equal(t, "upi://pay?pa=shop.one@okbank&pn=A%26B%20Stores&cu=INR"+expectedSuffix, upi.BuildStaticURI(payee, note))
	}
}

func TestMaskPayerVPA(t *testing.T) {
	for address, expected := range map[string]string{
		"ravi.kumar@okbank":               "ra•••@okbank",
		"9876543210@ybl":                  "98•••@ybl",
		"123456789@ABCD0000001.ifsc.npci": "12•••@ABCD0000001.ifsc.npci",
		"ab@upi":                          "a•••@upi",
		"a@upi":                           "•••@upi",
		"ravi@home@upi":                   "ra•••@upi",
		"9876543210":                      "98•••",
		"रविकुमार@upi":                    "रव•••@upi",
	} {
		assert.Equal(t, expected, upi.MaskPayerVPA(address))
	}
}

func FuzzDynamicURIRoundTrips(f *testing.F) {
	f.Add("shop@okbank", "A&B Stores", "Bill #4 + tip", uint32(25000))
	f.Add("a%40&am=1@b", "दुकान 100%", "x&tr=1 (y)\n", uint32(5))
	f.Fuzz(func(t *testing.T, vpa, displayName, note string, amountPaise uint32) {
		uri := upi.BuildDynamicURI(upi.Payee{VPA: vpa, DisplayName: displayName}, note, int64(amountPaise), requestID)

		require.Regexp(t, `^upi://pay\?pa=[\w.~%@-]*&pn=[\w.~%-]*&am=\d+\.\d\d&cu=INR(&tn=[\w.~%-]+)?&tr=[0-9a-f]{32}$`, uri)
		parsed, err := url.Parse(uri)
		require.NoError(t, err)
		actual := parsed.Query()
		assert.Equal(t, vpa, actual.Get("pa"))
		assert.Equal(t, displayName, actual.Get("pn"))
		assert.False(t, strings.ContainsAny(actual.Get("tn"), "(){}[]<>"))
		actualPaise, err := strconv.ParseUint(strings.Replace(actual.Get("am"), ".", "", 1), 10, 32)
		require.NoError(t, err)
		assert.EqualValues(t, amountPaise, actualPaise)
	})
}
