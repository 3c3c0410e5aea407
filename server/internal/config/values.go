package config

import (
	"encoding/base64"
	"errors"
	"fmt"
	"net/netip"
	"net/url"
	"slices"
	"strings"
)

const keyLength = 32

// Key is a 32-byte key, written in base64.
type Key []byte

// UnmarshalText implements encoding.TextUnmarshaler.
func (k *Key) UnmarshalText(text []byte) error {
	decoded, err := base64.StdEncoding.DecodeString(string(text))
	if err != nil || len(decoded) != keyLength {
		return errors.New("must be 32 bytes in base64, as printed by `openssl rand -base64 32`")
	}
	*k = decoded
	return nil
}

// BaseURL is an https URL, or an http URL on loopback, with no trailing slash.
type BaseURL string

// UnmarshalText implements encoding.TextUnmarshaler.
func (b *BaseURL) UnmarshalText(text []byte) error {
	parsed, err := url.Parse(string(text))
	if err != nil || parsed.Hostname() == "" || parsed.RawQuery != "" || parsed.Fragment != "" {
		return errors.New("must be an absolute URL with no query or fragment")
	}
	isLocalHTTP := parsed.Scheme == "http" && IsLoopbackHost(parsed.Hostname())
	if parsed.Scheme != "https" && !isLocalHTTP {
		return errors.New("must use https unless its host is loopback")
	}
	*b = BaseURL(strings.TrimRight(parsed.String(), "/"))
	return nil
}

// Networks is a comma-separated list of IP addresses and CIDR ranges.
type Networks []netip.Prefix

// UnmarshalText implements encoding.TextUnmarshaler.
func (n *Networks) UnmarshalText(text []byte) error {
	for _, entry := range splitList(text) {
		prefix, err := netip.ParsePrefix(entry)
		if err != nil {
			address, err := netip.ParseAddr(entry)
			if err != nil {
				return fmt.Errorf("%q is not an IP address or CIDR range", entry)
			}
			prefix = netip.PrefixFrom(address, address.BitLen())
		}
		*n = append(*n, prefix)
	}
	return nil
}

// Contains reports whether address is in one of the networks.
func (n Networks) Contains(address netip.Addr) bool {
	return slices.ContainsFunc(n, func(prefix netip.Prefix) bool { return prefix.Contains(address) })
}

// Origins is a comma-separated list of web origins.
type Origins []string

// UnmarshalText implements encoding.TextUnmarshaler.
func (o *Origins) UnmarshalText(text []byte) error {
	for _, entry := range splitList(text) {
		origin := strings.TrimRight(entry, "/")
		parsed, err := url.Parse(origin)
		if err != nil || (parsed.Scheme != "http" && parsed.Scheme != "https") || parsed.Host == "" || parsed.Path != "" {
			return fmt.Errorf("%q is not an origin such as https://app.example.com", entry)
		}
		*o = append(*o, origin)
	}
	return nil
}

// IsLoopbackHost reports whether host is localhost or a loopback IP address.
func IsLoopbackHost(host string) bool {
	address, err := netip.ParseAddr(host)
	return strings.EqualFold(host, "localhost") || (err == nil && address.IsLoopback())
}

func splitList(text []byte) []string {
	return strings.Fields(strings.ReplaceAll(string(text), ",", " "))
}
