package auth

import (
	"context"
	"fmt"
	"math"
	"net/http"
	"net/netip"
	"time"

	"gorm.io/gorm"

	"turnout/server/internal/apperror"
	"turnout/server/internal/database"
	"turnout/server/internal/model"
)

const (
	rateLimitWindow  = time.Hour
	maxCodesPerEmail = 5
	// Verified codes are not counted, so any number of people behind one IP address can sign in.
	maxUnverifiedCodesPerNetwork = 200
	// ipv6PrefixBits is the size of the block that one IPv6 subscriber controls.
	ipv6PrefixBits = 64
)

// rateLimit bounds the number of challenges within rateLimitWindow that match condition.
type rateLimit struct {
	condition string
	value     string
	maxCount  int
}

func getClientNetwork(clientIP string) string {
	if address, err := netip.ParseAddr(clientIP); err == nil && address.Unmap().Is6() {
		return netip.PrefixFrom(address, ipv6PrefixBits).Masked().String()
	}
	return clientIP
}

func (s *Service) insertChallengeWithinLimits(ctx context.Context, challenge model.SignInChallenge) error {
	return s.store.DB.WithContext(ctx).Transaction(func(db *gorm.DB) error {
		for _, limit := range []rateLimit{
			{"email = ?", challenge.Email, maxCodesPerEmail},
			{"client_network = ? AND verified_at IS NULL", challenge.ClientNetwork, maxUnverifiedCodesPerNetwork},
		} {
			if err := enforceRateLimit(db, limit, challenge.CreatedAt); err != nil {
				return err
			}
		}
		if err := db.Create(&challenge).Error; err != nil {
			return fmt.Errorf("insert sign-in challenge: %w", err)
		}
		return nil
	})
}

// enforceRateLimit fails with 429 when the limit is reached. Its lock makes the requests of all servers
// for one value wait until the transaction ends.
func enforceRateLimit(db *gorm.DB, limit rateLimit, now time.Time) error {
	if err := db.Exec("SELECT pg_advisory_xact_lock(hashtext(?), hashtext(?))", limit.condition, limit.value).Error; err != nil {
		return fmt.Errorf("lock rate limit %q: %w", limit.condition, err)
	}
	windowStart := now.Add(-rateLimitWindow)
	oldestCounted, err := database.FindFirst[model.SignInChallenge](db.Select("created_at").
		Where(limit.condition, limit.value).Where("created_at > ?", windowStart).Order("created_at DESC").Offset(limit.maxCount - 1))
	if err != nil || oldestCounted == nil {
		return err
	}
	return apperror.New(http.StatusTooManyRequests, "too_many_codes", "limit of %d codes in %s is reached", limit.maxCount, rateLimitWindow).
		WithParams(apperror.Params{"retryAfterMinutes": math.Ceil(oldestCounted.CreatedAt.Sub(windowStart).Minutes())})
}
