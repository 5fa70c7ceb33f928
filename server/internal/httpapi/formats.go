package httpapi

import (
	"errors"
	"strings"
	"time"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/google/uuid"

	"turnout/server/internal/orgtime"
)

// inputFormats narrows the string formats of a request to the values that the server can store.
var inputFormats = openapi3.WithStringFormatValidators(map[string]openapi3.StringFormatValidator{
	"uuid":      openapi3.NewCallbackValidator(validateUUID),
	"date":      openapi3.NewCallbackValidator(validateDate),
	"date-time": openapi3.NewCallbackValidator(validateInstant),
	"non-blank": openapi3.NewCallbackValidator(validateNonBlank),
})

// validateUUID refuses the nil UUID, because GORM leaves a zero primary key out of an UPDATE's or DELETE's condition.
func validateUUID(text string) error {
	id, err := uuid.Parse(text)
	if err == nil && id == uuid.Nil {
		return errors.New("value is the nil UUID")
	}
	return err
}

func validateDate(text string) error {
	_, err := orgtime.ParseDate(text)
	return err
}

func validateInstant(text string) error {
	instant, err := time.Parse(time.RFC3339, text)
	if err != nil {
		return err
	}
	// time.Parse accepts an offset of 24 hours, which cannot be written as JSON again.
	if _, err := instant.MarshalText(); err != nil {
		return err
	}
	return orgtime.ValidateYear(instant)
}

// validateNonBlank refuses Unicode spaces such as U+00A0, which the pattern \S matches in Go and strings.TrimSpace removes.
func validateNonBlank(text string) error {
	if strings.TrimSpace(text) == "" {
		return errors.New("value has only white space")
	}
	return nil
}
