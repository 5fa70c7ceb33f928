package mail

import (
	_ "embed" // For go:embed.
	"fmt"
	"html/template"
	"strings"

	"turnout/server/internal/api"
	"turnout/server/internal/localization"
)

//go:embed template.html
var templateSource string

var htmlTemplate = template.Must(template.New("mail").Parse(templateSource))

// Content describes a branded mail that presents one code.
type Content struct {
	To       string
	Language api.Language
	// Kind selects the messages mail.<Kind>.subject, .heading, .introduction and .footnote.
	Kind             string
	OrganizationName string
	Code             string
}

// BuildMessage renders content as text and as HTML.
func BuildMessage(content Content) (Message, error) {
	params := map[string]any{"Email": content.To, "OrganizationName": content.OrganizationName, "Code": content.Code}
	parts := map[string]string{"language": string(content.Language), "code": content.Code}
	for _, name := range []string{"subject", "heading", "introduction", "footnote"} {
		text, err := localization.Translate(content.Language, "mail."+content.Kind+"."+name, params)
		if err != nil {
			return Message{}, err
		}
		parts[name] = text
	}

	var html strings.Builder
	if err := htmlTemplate.Execute(&html, parts); err != nil {
		return Message{}, fmt.Errorf("render mail kind=%s: %w", content.Kind, err)
	}
	text := strings.Join([]string{parts["heading"], parts["introduction"], content.Code, parts["footnote"]}, "\n\n")
	return Message{To: content.To, Subject: parts["subject"], Text: text, HTML: html.String()}, nil
}
