package web

import (
	"encoding/json"
	"maps"
	"os"
	"path/filepath"
	"regexp"
	"slices"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"bohni/server/api"
)

var keyLiteralPattern = regexp.MustCompile(`"([a-z][A-Za-z]+\.[a-z][A-Za-z]+)"`)

func TestEveryLanguageHasExactlyTheKeysInUse(t *testing.T) {
	expected := listUsedKeys(t)
	for _, tag := range languages {
		content, err := localeFiles.ReadFile("locales/" + tag.String() + ".json")
		require.NoError(t, err)
		var messages map[string]any
		require.NoError(t, json.Unmarshal(content, &messages))

		assert.ElementsMatch(t, expected, slices.Collect(maps.Keys(messages)), "language %s", tag)
	}
}

// listUsedKeys returns the keys written in the sources, and those built from an enum.
func listUsedKeys(t *testing.T) []string {
	templatePaths, err := filepath.Glob("templates/*.gohtml")
	require.NoError(t, err)
	var sources strings.Builder
	for _, path := range append(templatePaths, "locale.go", "refusal.go") {
		content, err := os.ReadFile(path)
		require.NoError(t, err)
		sources.Write(content)
	}
	var keys []string
	for _, match := range keyLiteralPattern.FindAllStringSubmatch(sources.String(), -1) {
		keys = append(keys, match[1])
	}
	for month := time.January; month <= time.December; month++ {
		keys = append(keys, "month."+month.String())
	}
	spec, err := api.LoadSpec()
	require.NoError(t, err)
	for _, transactionType := range spec.Components.Schemas["TransactionType"].Value.Enum {
		keys = append(keys, "transactionType."+transactionType.(string))
	}
	slices.Sort(keys)
	return slices.Compact(keys)
}
