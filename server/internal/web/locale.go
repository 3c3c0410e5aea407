package web

import (
	"embed"
	"fmt"
	"net/http"
	"time"

	"github.com/nicksnyder/go-i18n/v2/i18n"
	"golang.org/x/text/language"

	"bohni/server/internal/clock"
)

//go:embed locales/*.json
var localeFiles embed.FS

var (
	// The first language is the default.
	languages       = []language.Tag{language.English, language.Hindi}
	languageMatcher = language.NewMatcher(languages)
	messageBundle   = loadMessageBundle()
)

// locale translates for one request.
type locale struct {
	Language  string
	localizer *i18n.Localizer
}

func loadMessageBundle() *i18n.Bundle {
	bundle := i18n.NewBundle(languages[0])
	for _, tag := range languages {
		if _, err := bundle.LoadMessageFileFS(localeFiles, "locales/"+tag.String()+".json"); err != nil {
			panic(fmt.Errorf("load messages of language %s: %w", tag, err))
		}
	}
	return bundle
}

// selectLocale prefers the lang parameter to the browser's language.
func selectLocale(request *http.Request) locale {
	_, index := language.MatchStrings(languageMatcher, request.URL.Query().Get("lang"), request.Header.Get("Accept-Language"))
	code := languages[index].String()
	return locale{Language: code, localizer: i18n.NewLocalizer(messageBundle, code)}
}

// Translate returns the message with key.
func (l locale) Translate(key string) (string, error) {
	return l.TranslateWith(key, nil)
}

// TranslateWith returns the message with key, in which {{.}} stands for value.
func (l locale) TranslateWith(key string, value any) (string, error) {
	return l.localizer.Localize(&i18n.LocalizeConfig{MessageID: key, TemplateData: value})
}

// TranslateCount returns the plural form of the message with key, in which {{.}}
// stands for count.
func (l locale) TranslateCount(key string, count any) (string, error) {
	return l.localizer.Localize(&i18n.LocalizeConfig{MessageID: key, TemplateData: count, PluralCount: count})
}

// FormatTime returns the Asia/Kolkata time of day of instant.
func (l locale) FormatTime(instant time.Time) (string, error) {
	local := instant.In(clock.Kolkata)
	return l.TranslateWith(getDayPeriodKey(local.Hour()), local.Format("3:04"))
}

// FormatDate returns the Asia/Kolkata date of instant.
func (l locale) FormatDate(instant time.Time) (string, error) {
	year, month, day := instant.In(clock.Kolkata).Date()
	monthName, err := l.Translate("month." + month.String())
	return fmt.Sprintf("%d %s %d", day, monthName, year), err
}

// getDayPeriodKey divides the day as Hindi does, which is finer than am and pm.
func getDayPeriodKey(hour int) string {
	switch {
	case hour < 4:
		return "time.earlyHours"
	case hour < 12:
		return "time.morning"
	case hour < 16:
		return "time.afternoon"
	case hour < 20:
		return "time.evening"
	default:
		return "time.night"
	}
}
