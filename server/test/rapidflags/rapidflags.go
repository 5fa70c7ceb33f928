// Package rapidflags makes property tests repeatable.
package rapidflags

import (
	"flag"
	"strconv"

	"github.com/samber/lo"
)

// SetDefaults fixes rapid's seed and number of checks. Call it from TestMain.
// To explore further, pass -rapid.seed=0 -rapid.checks=500 -timeout=0.
func SetDefaults(checkCount int) {
	for name, value := range map[string]string{"rapid.seed": "1", "rapid.checks": strconv.Itoa(checkCount), "rapid.nofailfile": "true"} {
		lo.Must0(flag.Set(name, value))
	}
}
