package testserver

import (
	"sync/atomic"

	"github.com/stretchr/testify/require"
	"gorm.io/gorm"
)

// CountQueries returns the number of SELECT statements that action causes.
func (s *Server) CountQueries(action func()) int {
	const callbackName = "test:count_queries"
	var queryCount atomic.Int64
	countQuery := func(*gorm.DB) { queryCount.Add(1) }

	callbacks := s.App.Store.DB.Callback()
	require.NoError(s.t, callbacks.Query().Replace(callbackName, countQuery))
	require.NoError(s.t, callbacks.Row().Replace(callbackName, countQuery))
	action()
	return int(queryCount.Load())
}
