package auth

import (
	"bytes"
	"cmp"
	"context"
	"crypto/rand"
	"embed"
	"encoding/base64"
	"errors"
	"fmt"
	"html/template"
	"net/http"

	"turnout/server/internal/api"
	"turnout/server/internal/apperror"
	"turnout/server/internal/localization"
)

const contentSecurityPolicyFormat = "default-src 'none'; script-src 'nonce-%[1]s'; style-src 'nonce-%[1]s'; " +
	"font-src data:; connect-src 'self'; base-uri 'none'; form-action 'none'; frame-ancestors 'none'"

//go:embed page
var pageFiles embed.FS

var pageTemplate = template.Must(template.New("signin.html").
	Funcs(template.FuncMap{"buildFontURL": buildFontURL}).ParseFS(pageFiles, "page/signin.*"))

// pageErrorCodes are the codes that the page's script has a sentence for.
var pageErrorCodes = []string{
	"invalid_email", "email_rejected", "mail_unavailable", "too_many_codes",
	"invalid_organization_code", "organization_code_taken", "creator_not_allowed",
	"incomplete_code", "incorrect_code", "code_expired", "too_many_attempts", "unreachable", "unexpected",
}

// PageParams are the query parameters that the server needs to render the sign-in page. Its script reads the others.
type PageParams struct {
	// OrganizationCode is empty on the page that creates an organization.
	OrganizationCode string       `form:"organizationCode"`
	RedirectURI      string       `form:"redirectUri"`
	Language         api.Language `form:"language"`
	Appearance       string       `form:"appearance"`
}

// Page is a rendered HTTP response.
type Page struct {
	Status                int
	ContentSecurityPolicy string
	HTML                  []byte
}

type pageView struct {
	PageParams
	Nonce            string
	OrganizationName string
	// ErrorCode replaces the forms with its sentence.
	ErrorCode string
}

// RenderSignInPage returns the sign-in page, or a page that says why params are refused.
func (s *Service) RenderSignInPage(ctx context.Context, params PageParams) (Page, error) {
	params.Language = cmp.Or(params.Language, api.LanguageEn)
	organizationName, err := s.resolveOrganizationName(ctx, params)
	view := pageView{PageParams: params, Nonce: rand.Text(), OrganizationName: organizationName}
	status := http.StatusOK
	if refusal, ok := errors.AsType[*apperror.Error](err); ok {
		status, view.ErrorCode = refusal.Status, refusal.Code
	} else if err != nil {
		return Page{}, err
	}

	var html bytes.Buffer
	if err := pageTemplate.Execute(&html, view); err != nil {
		return Page{}, fmt.Errorf("render sign-in page: %w", err)
	}
	return Page{Status: status, ContentSecurityPolicy: fmt.Sprintf(contentSecurityPolicyFormat, view.Nonce), HTML: html.Bytes()}, nil
}

func (s *Service) resolveOrganizationName(ctx context.Context, params PageParams) (string, error) {
	if err := s.validateRedirectURI(params.RedirectURI); err != nil || params.OrganizationCode == "" {
		return "", err
	}
	organization, err := s.getOrganizationByCode(ctx, params.OrganizationCode)
	return organization.Name, err
}

// GetText returns one of the page's messages in its language.
func (v pageView) GetText(name string) (string, error) {
	return localization.Translate(v.Language, "sign_in_page."+name, nil)
}

// GetErrorTexts returns the sentence of each of pageErrorCodes.
func (v pageView) GetErrorTexts() (map[string]string, error) {
	texts := map[string]string{}
	for _, code := range pageErrorCodes {
		text, err := v.GetText("errors." + code)
		if err != nil {
			return nil, err
		}
		texts[code] = text
	}
	return texts, nil
}

func buildFontURL(fileName string) (template.URL, error) {
	content, err := pageFiles.ReadFile("page/" + fileName)
	return template.URL("data:font/woff2;base64," + base64.StdEncoding.EncodeToString(content)), err
}
