package main

import (
	"crypto/rand"
	"errors"
	"net/http"
	"net/url"
	"path/filepath"
	"time"

	"github.com/gin-contrib/cors"
	"github.com/gin-gonic/gin"

	"turnout/server/dev/demo"
	"turnout/server/internal/api"
	"turnout/server/internal/apperror"
	"turnout/server/internal/auth"
	"turnout/server/test/fake"
)

type devRoutes struct {
	auth       *auth.Service
	clock      *fake.Clock
	mailer     *fake.Mailer
	pushSender *fake.PushSender
}

// wrapHandler puts the dev routes, CORS for the browser preview and an optional exported preview in front of the API.
func (d devRoutes) wrapHandler(apiHandler http.Handler, previewDirectory string) http.Handler {
	router := gin.New()
	router.Use(cors.New(cors.Config{
		AllowOriginFunc: isLoopbackOrigin,
		AllowMethods:    []string{"GET", "POST", "PUT", "PATCH", "DELETE"},
		AllowHeaders:    []string{"Authorization", "Content-Type"},
		ExposeHeaders:   []string{"Content-Disposition"},
		MaxAge:          time.Hour,
	}))
	router.POST("/dev/organizations", d.createOrganization)
	router.POST("/dev/tokens", d.createToken)
	router.PUT("/dev/clock", d.setClock)
	router.GET("/dev/accounts", func(c *gin.Context) { c.JSON(http.StatusOK, gin.H{"items": demo.Accounts}) })
	router.GET("/dev/mail", func(c *gin.Context) { c.JSON(http.StatusOK, gin.H{"items": d.mailer.ListMessages()}) })
	router.GET("/dev/pushes", func(c *gin.Context) { c.JSON(http.StatusOK, gin.H{"items": d.pushSender.ListMessages()}) })
	if previewDirectory != "" {
		router.StaticFile("/", filepath.Join(previewDirectory, "index.html"))
		router.Static("/_expo", filepath.Join(previewDirectory, "_expo"))
		router.Static("/assets", filepath.Join(previewDirectory, "assets"))
	}
	router.NoRoute(gin.WrapH(apiHandler))
	return router
}

// isLoopbackOrigin keeps other websites that the developer has open away from the test logins.
func isLoopbackOrigin(origin string) bool {
	address, err := url.Parse(origin)
	return err == nil && (address.Hostname() == "localhost" || address.Hostname() == "127.0.0.1")
}

func (d devRoutes) createOrganization(c *gin.Context) {
	var body struct {
		AdminEmail string `json:"adminEmail" binding:"required"`
	}
	if c.BindJSON(&body) != nil {
		return
	}
	organization, err := d.auth.CreateOrganization(c.Request.Context(), "ORG-"+rand.Text()[:10], body.AdminEmail)
	if err != nil {
		respondWithError(c, err)
		return
	}
	d.respondWithSession(c, organization.Code, body.AdminEmail)
}

func (d devRoutes) createToken(c *gin.Context) {
	var body struct {
		OrganizationCode string `json:"organizationCode" binding:"required"`
		Email            string `json:"email" binding:"required"`
	}
	if c.BindJSON(&body) == nil {
		d.respondWithSession(c, body.OrganizationCode, body.Email)
	}
}

func (d devRoutes) setClock(c *gin.Context) {
	var body struct {
		Now time.Time `json:"now" binding:"required"`
	}
	if c.BindJSON(&body) == nil {
		d.clock.RunFrom(body.Now)
		c.JSON(http.StatusOK, body)
	}
}

func (d devRoutes) respondWithSession(c *gin.Context, organizationCode, email string) {
	session, err := d.auth.CreateSession(c.Request.Context(), organizationCode, email)
	if err != nil {
		respondWithError(c, err)
		return
	}
	c.JSON(http.StatusOK, session)
}

func respondWithError(c *gin.Context, err error) {
	refusal, ok := errors.AsType[*apperror.Error](err)
	if !ok {
		refusal = apperror.New(http.StatusInternalServerError, "internal", "%s", err)
	}
	c.JSON(refusal.Status, api.Error{Code: refusal.Code, Reason: refusal.Reason, Params: refusal.Params})
}
