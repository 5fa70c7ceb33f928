package config

import (
	"fmt"
	"regexp"

	"github.com/samber/lo"
)

const (
	minSecretBytes = 32
	// 32 random hexadecimal digits have about 14 distinct bytes and 28 distinct step pairs.
	minDistinctBytes     = 8
	minDistinctStepPairs = 20
)

var placeholderPattern = regexp.MustCompile(`(?i)change.?(me|this)|replace|password|secret|example|default`)

func validateSecret(secret string) error {
	const instruction = "generate one with: openssl rand -base64 48"
	switch {
	case len(secret) < minSecretBytes:
		return fmt.Errorf("JWT_SECRET has %d bytes, minimum is %d; %s", len(secret), minSecretBytes, instruction)
	case placeholderPattern.MatchString(secret):
		return fmt.Errorf("JWT_SECRET is a placeholder; %s", instruction)
	case len(lo.Uniq([]byte(secret))) < minDistinctBytes || countDistinctStepPairs(secret) < minDistinctStepPairs:
		return fmt.Errorf("JWT_SECRET is repetitive or sequential; %s", instruction)
	default:
		return nil
	}
}

// countDistinctStepPairs counts the distinct pairs of differences between three adjacent bytes.
// The count is low both for repeated text and for runs such as "abcdef".
func countDistinctStepPairs(text string) int {
	stepPairs := map[[2]byte]bool{}
	for index := 2; index < len(text); index++ {
		stepPairs[[2]byte{text[index-1] - text[index-2], text[index] - text[index-1]}] = true
	}
	return len(stepPairs)
}
