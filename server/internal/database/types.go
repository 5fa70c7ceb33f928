package database

import (
	"context"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgtype"
	"github.com/samber/lo"

	"turnout/server/internal/model"
	"turnout/server/internal/orgtime"
)

// ToArray returns values as one array parameter. GORM would expand a slice into a parameter for each element.
func ToArray[T any](values []T) pgtype.Array[T] {
	return pgtype.Array[T]{Elements: values, Dims: []pgtype.ArrayDimension{{Length: int32(len(values)), LowerBound: 1}}, Valid: true}
}

// MapToArray returns one column of rows as an array parameter.
func MapToArray[Row, T any](rows []Row, getValue func(Row) T) pgtype.Array[T] {
	return ToArray(lo.Map(rows, func(row Row, _ int) T { return getValue(row) }))
}

// registerTypes makes a connection scan timestamps as UTC and send ids in binary. Without a conversion,
// pgx takes the text of a driver.Valuer, fails to encode it, parses it and encodes it again.
func registerTypes(_ context.Context, connection *pgx.Conn) error {
	typeMap := connection.TypeMap()
	typeMap.RegisterType(&pgtype.Type{Name: "timestamptz", OID: pgtype.TimestamptzOID, Codec: &pgtype.TimestamptzCodec{ScanLocation: time.UTC}})
	typeMap.TryWrapEncodePlanFuncs = append([]pgtype.TryWrapEncodePlanFunc{
		convertParameter(func(id uuid.UUID) any { return pgtype.UUID{Bytes: id, Valid: true} }),
		convertParameter(func(id *uuid.UUID) any { return pgtype.UUID{Bytes: lo.FromPtr(id), Valid: id != nil} }),
		convertParameter(func(ids model.IDList) any { return ToArray(ids) }),
		convertParameter(func(date orgtime.Date) any { return pgtype.Date{Time: date.UTCMidnight(), Valid: date != ""} }),
	}, typeMap.TryWrapEncodePlanFuncs...)
	return nil
}

func convertParameter[T any](convert func(T) any) pgtype.TryWrapEncodePlanFunc {
	return func(value any) (pgtype.WrappedEncodePlanNextSetter, any, bool) {
		parameter, ok := value.(T)
		if !ok {
			return nil, nil, false
		}
		return &conversionPlan[T]{convert: convert}, convert(parameter), true
	}
}

type conversionPlan[T any] struct {
	convert func(T) any
	next    pgtype.EncodePlan
}

func (p *conversionPlan[T]) SetNext(next pgtype.EncodePlan) { p.next = next }

func (p *conversionPlan[T]) Encode(value any, buffer []byte) ([]byte, error) {
	return p.next.Encode(p.convert(value.(T)), buffer)
}
